import { Badge } from '../../../components';
import { capitalizeText } from '../../../i18n';
import { getCurrentRides, type Occurrence } from '../occurrences';
import { RideStatusBadge } from '../RideStatusBadge';
import { SummaryCard } from '../SummaryCard';
import { joinParts, useRideText } from '../useRideText';
import { useShareText } from '../useShareText';

export function ShareCard({ rides }: { rides: Occurrence }) {
  const { t, formatDay, formatMoney, formatNamesInSentence } = useRideText();
  const { driverLabel, limit } = useShareText(rides);
  const currentRides = getCurrentRides(rides);
  const [ride] = currentRides;
  const isDriver = ride.role === 'driver';

  function getPaymentMessage(): string {
    const unsettledRides = rides.filter(({ settled }) => !settled);
    const names = formatNamesInSentence(unsettledRides);
    if (unsettledRides.length === 0) return t('settle.done');
    if (unsettledRides.every(({ neighbor }) => !neighbor)) return t('settle.formerMember');
    if (isDriver) {
      return capitalizeText(t('settle.collect', { names, count: unsettledRides.length }));
    }
    return t('settle.pay', { name: names });
  }

  return (
    <SummaryCard
      label={joinParts(isDriver ? driverLabel : t('settle.ownShare'), formatDay(ride.meetAt))}
      amount={formatMoney(ride.shareEach)}
      message={limit ?? getPaymentMessage()}
      badge={
        ride.state === 'scheduled' ? (
          <Badge tone="primary" label={t('status.estimate')} />
        ) : (
          <RideStatusBadge rides={currentRides} />
        )
      }
    />
  );
}
