import { useToast } from '../../../components';
import { getServiceDate } from '../../../i18n';
import { usePlatform } from '../../../platform';
import type { Ride } from '../../../services/api';
import type { Occurrence } from '../occurrences';
import { useRideText } from '../useRideText';

/** Returns a function that shares who, when, where and which car as text, without a link. */
export function useSharePlan(rides: Occurrence): () => Promise<void> {
  const { t, ...text } = useRideText();
  const { sharing } = usePlatform();
  const { showErrorToast } = useToast();

  function describeMeeting(ride: Ride): string {
    const { role, neighbor, licensePlate, dropOffLabel } = ride;
    const car = role === 'rider' && neighbor && text.formatCar(neighbor);
    const lines = [
      t('plan.meeting', {
        name: text.getUserName(neighbor),
        intersection: text.formatIntersection(ride.meetLabel),
        atTime: text.formatAtTime(ride.meetAt),
      }),
      dropOffLabel && t('ride.dropOffAt', { intersection: text.formatIntersection(dropOffLabel) }),
      car && t('plan.car', { car }),
      licensePlate && t('ride.plate', { plate: licensePlate }),
    ];
    return lines.filter(Boolean).join('\n');
  }

  return () => {
    const [ride] = rides;
    const introduction = t(`plan.${ride.role}`, {
      name: text.formatNames(rides),
      date: text.formatLongDate(getServiceDate(ride.meetAt)),
      origin: ride.originArea,
      destination: ride.destArea,
    });
    const plan = [introduction, ...rides.map(describeMeeting), t('plan.signature')].join('\n\n');
    return sharing.shareText(plan).catch(() => showErrorToast(t('plan.error')));
  };
}
