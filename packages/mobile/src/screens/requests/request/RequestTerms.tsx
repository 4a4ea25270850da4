// The parts of a request that its card and its detail screen share.

import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateTile, ListRow, Notice, Row, Stack, Text } from '../../../components';
import { addDays, getServiceDate, parseDate, useFormatters } from '../../../i18n';
import type { RideRequest } from '../../../services/api';
import { createThemedStyles, radius, spacing } from '../../../theme';
import type { RequestActions } from './useRequestActions';

export type StopKind = 'meeting' | 'dropOff';

export function RequestNote({ note }: { note: string }) {
  const styles = useStyles();
  if (note === '') return null;
  return (
    <View style={styles.note}>
      <Text variant="small">{note}</Text>
    </View>
  );
}

interface RequestStopsProps {
  request: RideRequest;
  /** The stop that a map already shows; its row is not a button. */
  visibleStop?: StopKind;
  onShowStop: (stop: StopKind) => void;
}

export function RequestStops({ request, visibleStop, onShowStop }: RequestStopsProps) {
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const { formatIntersection, formatTime } = useFormatters();
  const intersection = formatIntersection(request.meetLabel);
  const time = formatTime(request.meetTime);
  const getPressHandler = (stop: StopKind) =>
    stop === visibleStop ? undefined : () => onShowStop(stop);

  return (
    <View style={styles.stops}>
      <ListRow
        icon={Milestone}
        title={intersection}
        titleVariant="smallStrong"
        value={<Text variant="smallStrong">{time}</Text>}
        accessibilityLabel={t('request.showMeetingPoint', { intersection, time })}
        onPress={getPressHandler('meeting')}
      />
      {request.dropOffLabel !== null && (
        <ListRow
          icon={MapPin}
          title={t('request.dropOff', { intersection: formatIntersection(request.dropOffLabel) })}
          titleVariant="small"
          onPress={getPressHandler('dropOff')}
        />
      )}
    </View>
  );
}

interface RequestDatesProps {
  request: RideRequest;
  actions: RequestActions;
}

/** The meeting dates and the share. The recipient of a pending request can toggle each date. */
export function RequestDates({ request, actions }: RequestDatesProps) {
  const { rideDates, fullDates, bookedDates, meetDayOffset, maxShare } = request;
  const { t } = useTranslation('requests');
  const styles = useStyles();
  const { formatDate, formatDateRange, formatList, formatMoney } = useFormatters();
  const isSelectable = request.direction === 'incoming' && request.status === 'pending';
  const getMeetDate = (rideDate: string): string => addDays(rideDate, meetDayOffset);
  const formatMeetDates = (dates: string[]): string =>
    formatList(dates.map(date => formatDate(getMeetDate(date))));
  const getUnavailableLabel = (date: string): string | undefined => {
    if (bookedDates.includes(date)) return t('form.availability.booked');
    return fullDates.includes(date) ? t('form.availability.full') : undefined;
  };
  const [firstDate, lastDate] = [rideDates[0], rideDates.at(-1)];
  // A tile has no month, so dates outside the current month get a caption.
  const hasCaption =
    firstDate &&
    lastDate &&
    !parseDate(getMeetDate(lastDate)).isSame(parseDate(getServiceDate()), 'month');

  return (
    <Stack gap="s">
      {hasCaption && (
        <Text variant="section" color="textMuted">
          {formatDateRange(getMeetDate(firstDate), getMeetDate(lastDate))}
        </Text>
      )}
      <Row isWrapping gap="s">
        {rideDates.map(date => (
          <DateTile
            key={date}
            date={getMeetDate(date)}
            isSelected={isSelectable && actions.selectedDates.includes(date)}
            unavailableLabel={getUnavailableLabel(date)}
            onPress={isSelectable ? () => actions.toggleSelectedDate(date) : undefined}
            style={styles.tile}
          />
        ))}
        {maxShare !== null && (
          <Stack accessible align="flex-end" style={styles.share}>
            <Text variant="bodyStrong">
              {t('request.maxShare', { amount: formatMoney(maxShare) })}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('request.perRide')}
            </Text>
          </Stack>
        )}
      </Row>
      {fullDates.length > 0 && (
        <Notice
          tone="warning"
          icon={CalendarX}
          message={t('request.fullDates', {
            count: fullDates.length,
            dates: formatMeetDates(fullDates),
          })}
        />
      )}
      {bookedDates.length > 0 && (
        <Notice
          tone="warning"
          icon={CalendarX}
          message={t('request.bookedDates', { dates: formatMeetDates(bookedDates) })}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.control,
  },
  // The rows' touch targets already provide the spacing.
  stops: { marginVertical: -spacing.s },
  tile: { minWidth: 54 },
  share: { flexGrow: 1 },
}));
