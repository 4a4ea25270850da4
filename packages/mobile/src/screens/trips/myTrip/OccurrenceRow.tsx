import { useTranslation } from 'react-i18next';

import { Button, DateTile, ListRow } from '../../../components';
import { useFormatters } from '../../../i18n';
import type { TripOccurrence } from '../../../services/api';
import { useOccurrenceActions } from './useOccurrenceActions';

interface OccurrenceRowProps {
  tripId: string;
  occurrence: TripOccurrence;
}

/** One date of a driver's trip, with its riders and the button that skips or restores it. */
export function OccurrenceRow({ tripId, occurrence }: OccurrenceRowProps) {
  const { rideDate, riderNames, seatsAvailable, isCancelled } = occurrence;
  const { t } = useTranslation(['trips', 'common']);
  const { formatList, formatLongDate } = useFormatters();
  const { cancelOccurrence, restoreOccurrence } = useOccurrenceActions(tripId, occurrence);
  const date = formatLongDate(rideDate);
  const isBooked = riderNames.length > 0;
  const riders = isBooked ? formatList(riderNames) : t('occurrences.nobodyBooked');
  const seats =
    seatsAvailable > 0 ? t('match.seatsFree', { count: seatsAvailable }) : t('occurrences.noSeats');

  return (
    <ListRow
      leading={<DateTile date={rideDate} isSelected={isBooked} />}
      title={isCancelled ? t('occurrences.skipped') : riders}
      titleVariant="smallStrong"
      color={isCancelled ? 'warning' : 'text'}
      subtitle={isCancelled ? undefined : seats}
      trailing={
        <Button
          isCompact
          requiresNetwork
          variant={isCancelled ? 'tinted' : 'muted'}
          label={isCancelled ? t('common:actions.undo') : t('occurrences.skip')}
          accessibilityLabel={t(isCancelled ? 'occurrences.undoLabel' : 'occurrences.skipLabel', {
            date,
          })}
          onPress={isCancelled ? restoreOccurrence : cancelOccurrence}
        />
      }
    />
  );
}
