import UsersRound from 'lucide-react-native/icons/users-round';

import { Avatar, IconCircle, ListGroup, Section } from '../../../components';
import { useCurrentUser } from '../../../hooks';
import type { Occurrence } from '../occurrences';
import { RideStatusBadge } from '../RideStatusBadge';
import { useRideText } from '../useRideText';
import { AmountRow } from './AmountRow';

const AVATAR_SIZE = 36;

/** Everyone in the car with their part of the total. A rider sees other riders only as a count. */
export function ShareList({ rides }: { rides: Occurrence }) {
  const { t, getUserName } = useRideText();
  const profile = useCurrentUser()?.profile ?? null;
  const [{ role, neighbor, costSplit, shareEach }] = rides;
  const isDriver = role === 'driver';
  // Shares are frozen at the start, so for the driver these riders have cancelled since.
  const unlistedRiderCount = costSplit.riderCount - rides.length;

  return (
    <Section title={t('settle.splitBetween', { personCount: costSplit.riderCount + 1 })}>
      <ListGroup>
        <AmountRow
          leading={<Avatar user={isDriver ? profile : neighbor} size={AVATAR_SIZE} />}
          title={isDriver ? t('common:you') : getUserName(neighbor)}
          subtitle={t('settle.driver')}
          amount={costSplit.driverShare}
        />
        {rides.map(ride => (
          <AmountRow
            key={ride.id}
            leading={<Avatar user={isDriver ? ride.neighbor : profile} size={AVATAR_SIZE} />}
            title={isDriver ? getUserName(ride.neighbor) : t('common:you')}
            value={rides.length > 1 && <RideStatusBadge rides={[ride]} />}
            amount={ride.shareEach}
          />
        ))}
        {unlistedRiderCount > 0 && (
          <AmountRow
            leading={<IconCircle icon={UsersRound} tone="neutral" size={AVATAR_SIZE} />}
            title={t(isDriver ? 'settle.cancelledRiders' : 'settle.otherRiders', {
              count: unlistedRiderCount,
            })}
            subtitle={isDriver ? t('settle.coveredByYou') : undefined}
            amount={shareEach}
          />
        )}
      </ListGroup>
    </Section>
  );
}
