// Set off, End ride and Can't make it, each with its confirmation.

import { usePlatform } from '../../../platform';
import { api, type EndRideApiArg, type Ride } from '../../../services/api';
import type { Occurrence } from '../occurrences';
import { useRetryableRequest } from '../useRetryableRequest';
import { useRiderMenu } from '../useRiderMenu';
import { useRideText } from '../useRideText';
import type { LocationPermission } from './useLocationPermission';

const MS_PER_MINUTE = 60_000;
const MIN_DRIVE_MINUTES = 5;
const MAX_MILES_PER_MINUTE = 1;

function getEarliestEndTimestamp({ meetAt, startedAt, distanceMiles }: Ride): number {
  const departureTimestamp = Math.max(Date.parse(meetAt), Date.parse(startedAt ?? meetAt));
  const driveMinutes = Math.max(MIN_DRIVE_MINUTES, distanceMiles / MAX_MILES_PER_MINUTE);
  return departureTimestamp + driveMinutes * MS_PER_MINUTE;
}

function getActionTarget(selectedRides: Occurrence): EndRideApiArg {
  return { rideId: selectedRides[0].id, scope: selectedRides.length > 1 ? 'occurrence' : 'ride' };
}

export function useRideActions(rides: Occurrence, permission: LocationPermission) {
  const { t, formatAtTime, formatDay, formatNames } = useRideText();
  const { dialogs } = usePlatform();
  const applyToRiders = useRiderMenu();
  const { sendRequest, retryRequest, errorMessage } = useRetryableRequest();
  const [sendStart, { isLoading: isStarting }] = api.useStartRideMutation();
  const [sendEnd, { isLoading: isEnding }] = api.useEndRideMutation();
  const [sendCancel, { isLoading: isCancelling }] = api.useCancelRideMutation();
  const [ride] = rides;
  const date = formatDay(ride.meetAt);

  function confirmEarlyStart(): Promise<boolean> {
    const atTime = formatAtTime(ride.meetAt);
    return dialogs.confirm({
      title: t('start.earlyTitle'),
      message: t('start.earlyMessage', { date, atTime, names: formatNames(rides) }),
      confirmLabel: t('start.action'),
      cancelLabel: t('common:actions.notNow'),
    });
  }

  async function offerLocationSharing(): Promise<void> {
    const isAccepted = await dialogs.confirm({
      title: t('location.rationaleTitle'),
      message: t('location.rationaleMessage', { names: formatNames(rides) }),
      confirmLabel: t('common:actions.continue'),
      cancelLabel: t('location.decline'),
    });
    if (isAccepted) await permission.requestPermission();
  }

  async function startRide(): Promise<void> {
    const isEarly = Date.now() < Date.parse(ride.earlyStartBefore);
    if (isEarly && !(await confirmEarlyStart())) return;
    if (permission.status === 'undetermined') await offerLocationSharing();
    await sendRequest(() => sendStart({ rideId: ride.id }).unwrap());
  }

  function confirmEarlyEnd(selectedRides: Occurrence): Promise<boolean> {
    const futureRides = selectedRides.filter(({ meetAt }) => Date.now() < Date.parse(meetAt));
    return dialogs.confirm({
      title: t('end.earlyTitle'),
      message:
        futureRides.length > 0
          ? t('end.beforeMeeting', { names: formatNames(futureRides) })
          : t('end.beforeArrival', { area: ride.destArea }),
      confirmLabel: t('end.action'),
      cancelLabel: t('end.keep'),
    });
  }

  async function endRides(selectedRides: Occurrence): Promise<void> {
    // End ride takes the position of Set off, so a second tap must not end a ride just started.
    const isEarly = selectedRides.some(item => Date.now() < getEarliestEndTimestamp(item));
    if (isEarly && !(await confirmEarlyEnd(selectedRides))) return;
    await sendRequest(() => sendEnd(getActionTarget(selectedRides)).unwrap());
  }

  async function cancelRides(selectedRides: Occurrence): Promise<void> {
    const count = selectedRides.length;
    const isConfirmed = await dialogs.confirm({
      title: t('cancel.title', { count }),
      message: t('cancel.message', { date, names: formatNames(selectedRides) }),
      confirmLabel: t('cancel.confirm', { count }),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await sendRequest(() => sendCancel(getActionTarget(selectedRides)).unwrap());
  }

  return {
    startRide,
    endRide: () => applyToRiders(t('end.menuTitle'), rides, endRides),
    cancelRide: () => applyToRiders(t('cancel.menuTitle'), rides, cancelRides),
    isStarting,
    isEnding,
    isCancelling,
    errorMessage,
    retryRequest,
  };
}
