import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DateTile, FieldError, IconButton, Row, Stack, Text, TextLink } from '../../../components';
import { useAnnouncement, useIsNarrowWindow } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import { sizes, spacing } from '../../../theme';
import { toggleDate } from '../toggleDate';
import type { MeetDateOption } from './schedule';

const DEFAULT_COLUMN_COUNT = 5;
// Fits the longest label of an unavailable date.
const MIN_TILE_WIDTH = 49;

/** A week of six or seven dates takes one row if its tiles stay wide enough, otherwise two. */
function calculateGrid(dateCount: number, rowWidth: number): { gap: number; tileWidth: number } {
  const buildGrid = (columnCount: number, gap: number) => ({
    gap,
    // One spare point keeps a rounding error from wrapping the last column.
    tileWidth: (rowWidth - 1 + gap) / columnCount - gap,
  });
  const singleRow = buildGrid(dateCount, spacing.xs);
  const isSingleRow = dateCount > DEFAULT_COLUMN_COUNT && singleRow.tileWidth >= MIN_TILE_WIDTH;
  return isSingleRow ? singleRow : buildGrid(DEFAULT_COLUMN_COUNT, spacing.s);
}

interface DatesFieldProps {
  weeks: readonly MeetDateOption[][];
  /** Dates of the driver's trip. */
  value: readonly string[];
  error?: string;
  onChange: (rideDates: string[]) => void;
}

/** Selects dates one week at a time. The selection is kept across weeks. */
export function DatesField({ weeks, value, error, onChange }: DatesFieldProps) {
  const { t } = useTranslation('requests');
  const { formatDateRange } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const [initialWeekIndex] = useState(() =>
    weeks.findIndex(week => week.some(({ rideDate }) => value.includes(rideDate))),
  );
  const [selectedWeekIndex, setSelectedWeekIndex] = useState<number>();
  const lastWeekIndex = weeks.length - 1;
  const weekIndex = Math.max(Math.min(selectedWeekIndex ?? initialWeekIndex, lastWeekIndex), 0);
  const week = weeks[weekIndex] ?? [];
  const rowWidth = useWindowDimensions().width - 2 * spacing.page;
  const { gap, tileWidth } = calculateGrid(week.length, rowWidth);
  const [firstOption, lastOption] = [week[0], week.at(-1)];
  const title =
    firstOption && lastOption && formatDateRange(firstOption.meetDate, lastOption.meetDate);
  const nextWeekProps = {
    label: t('form.nextWeek'),
    isDisabled: weekIndex === lastWeekIndex,
    onPress: () => setSelectedWeekIndex(weekIndex + 1),
  };
  useAnnouncement(selectedWeekIndex === undefined ? undefined : title);

  return (
    <Stack>
      <Row style={styles.header}>
        <Text role="heading" variant="section" color="textMuted" style={styles.title}>
          {title}
        </Text>
        {weekIndex > 0 && (
          <IconButton
            icon={ChevronLeft}
            label={t('form.previousWeek')}
            onPress={() => setSelectedWeekIndex(weekIndex - 1)}
          />
        )}
        {lastWeekIndex > 0 &&
          (isNarrow ? (
            <IconButton icon={ChevronRight} {...nextWeekProps} />
          ) : (
            <TextLink trailingIcon={ChevronRight} {...nextWeekProps} />
          ))}
      </Row>
      <Stack gap="s">
        <Row isWrapping style={{ gap }}>
          {week.map(({ rideDate, meetDate, availability }) => (
            <DateTile
              key={rideDate}
              date={meetDate}
              isSelected={value.includes(rideDate)}
              unavailableLabel={
                availability === 'available' ? undefined : t(`form.availability.${availability}`)
              }
              onPress={() => onChange(toggleDate(value, rideDate))}
              style={[styles.tile, { width: tileWidth }]}
            />
          ))}
        </Row>
        {week.some(({ availability }) => availability === 'too_early') && (
          <Text variant="caption" color="textMuted">
            {t('form.tooEarly')}
          </Text>
        )}
        <FieldError message={error} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flex: 1 },
  tile: { minWidth: 0, paddingHorizontal: 0 },
});
