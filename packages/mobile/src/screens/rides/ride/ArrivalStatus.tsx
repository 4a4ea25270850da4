import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, useState } from 'react';

import { Notice, ProgressBar } from '../../../components';
import type { Ride } from '../../../services/api';
import { selectDriverLocation, useAppSelector } from '../../../store';
import { useRideText } from '../useRideText';
import { getArrivalState } from './arrivalState';
import { Headline } from './Headline';

const CLOCK_INTERVAL_MS = 5_000;

function useCurrentTime(): number {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);
  return now;
}

/** The rider's headline during a live ride. In the sheet, only this reads the driver's location. */
export function ArrivalStatus({ ride }: { ride: Ride }) {
  const { t, formatIntersection, getTimeOptions, getUserName } = useRideText();
  const location = useAppSelector(state => selectDriverLocation(state, ride.id));
  const arrival = getArrivalState(ride, location, useCurrentTime());
  const name = getUserName(ride.neighbor);
  const intersection = formatIntersection(ride.meetLabel);

  function getTexts(): { title: string; subtitle: string } {
    const subtitle = t('arrival.beThere', { intersection, ...getTimeOptions(ride.meetAt) });
    switch (arrival.kind) {
      case 'eta':
      case 'lastSeen':
        return { title: t(`arrival.${arrival.kind}`, { minutes: arrival.minutes }), subtitle };
      case 'onTheWay':
      case 'notShared':
        return { title: t('arrival.onTheWay', { name }), subtitle };
      case 'arrived':
        return { title: t('arrival.arrived', { name }), subtitle: intersection };
      case 'departed':
        return {
          title: t('arrival.departed', { area: ride.destArea }),
          subtitle: t('route', { origin: intersection, destination: ride.destArea }),
        };
    }
  }

  return (
    <>
      <Headline {...getTexts()} rides={[ride]} />
      {location && (
        <ProgressBar progress={location.progress} label={t('arrival.progress', { name })} />
      )}
      {arrival.kind === 'notShared' && (
        <Notice
          isAlert
          tone="warning"
          icon={MapPinOff}
          title={t('location.notShared')}
          message={t('location.notSharedRider', { name })}
        />
      )}
    </>
  );
}
