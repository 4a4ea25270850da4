import { getServiceTime } from '../../../i18n';
import { getRidePhase, type Occurrence } from '../occurrences';
import { joinParts, useRideText } from '../useRideText';
import { Headline } from './Headline';

/** The headline of every phase except a rider's live ride, which ArrivalStatus describes. */
export function RideHeadline({ rides }: { rides: Occurrence }) {
  const { t, ...text } = useRideText();
  const [ride] = rides;
  const name = text.getUserName(ride.neighbor);
  const intersection = text.formatIntersection(ride.meetLabel);
  const date = text.formatRelativeDay(ride.meetAt);
  const time = text.formatTimestampTime(ride.meetAt);
  const atTime = text.formatAtTime(ride.meetAt);
  const clockTimeOptions = {
    ...text.getTimeOptions(ride.meetAt),
    time: text.formatClockTime(getServiceTime(ride.meetAt)),
  };
  const route = t('route', { origin: ride.originArea, destination: ride.destArea });

  function getCancellationTitle(): string {
    if (ride.cancelledByRole === ride.role) return t('headline.cancelledByYou');
    if (ride.cancelledByRole && ride.neighbor) return t('headline.cancelledByNeighbor', { name });
    return t('headline.cancelled');
  }

  function getTexts(): { title: string; subtitle: string } {
    const groupTexts = rides.length > 1 && {
      title: t('headline.riderCount', { riderCount: rides.length }),
      subtitle: joinParts(date, route),
    };
    switch (getRidePhase(ride)) {
      case 'scheduled':
        return (
          groupTexts || {
            title: t('headline.scheduled', { date, atTime }),
            subtitle: t('headline.meetAtIntersection', { name, intersection }),
          }
        );
      case 'live':
        return (
          groupTexts || {
            title: t('headline.meetRider', { name, ...clockTimeOptions }),
            subtitle: intersection,
          }
        );
      case 'unconfirmed':
        return {
          title: t('confirmation.title'),
          subtitle: joinParts(name, date, time, intersection),
        };
      case 'ended':
        return { title: t('headline.ended'), subtitle: joinParts(date, time, route) };
      case 'cancelled':
        return { title: getCancellationTitle(), subtitle: joinParts(date, time, route) };
    }
  }

  return <Headline {...getTexts()} rides={rides} />;
}
