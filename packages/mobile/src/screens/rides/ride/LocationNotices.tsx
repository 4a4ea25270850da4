// Tell each user who can see their location, and offer the permission where it is missing.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Notice, useToast, type TextLinkProps } from '../../../components';
import { usePlatform } from '../../../platform';
import { selectSharingStatus, useAppSelector } from '../../../store';
import type { Occurrence } from '../occurrences';
import { useRideText } from '../useRideText';
import type { LocationPermission } from './useLocationPermission';

/** Shows the system prompt while that is possible, and the system settings afterwards. */
function usePermissionAction(permission: LocationPermission, promptLabel: string): TextLinkProps {
  const { t } = useRideText();
  const { sharing } = usePlatform();
  const { showErrorToast } = useToast();
  if (permission.status === 'undetermined') {
    return { label: promptLabel, onPress: permission.requestPermission };
  }
  return {
    label: t('common:actions.openSettings'),
    onPress: () => sharing.openSystemSettings().catch(showErrorToast),
  };
}

export function RiderLocationNotice({ permission }: { permission: LocationPermission }) {
  const { t } = useRideText();
  const action = usePermissionAction(permission, t('location.showMe'));
  if (permission.status === undefined || permission.status === 'granted') {
    return <Notice icon={ShieldCheck} message={t('location.riderPrivacy')} />;
  }
  return <Notice icon={ShieldCheck} message={t('location.riderRationale')} action={action} />;
}

export function DriverLocationNotice({ rides }: { rides: Occurrence }) {
  const { t, formatNames } = useRideText();
  const sharingStatus = useAppSelector(selectSharingStatus);
  const riders = { names: formatNames(rides), count: rides.length };

  if (rides[0].state !== 'live') {
    return <Notice icon={ShieldCheck} message={t('location.beforeStart', riders)} />;
  }
  if (sharingStatus === 'unavailable') return null;
  return <Notice icon={Radio} message={t('location.sharing', riders)} />;
}

interface SharingWarningProps {
  rides: Occurrence;
  permission: LocationPermission;
}

/** Tells the driver of a live ride that the device provides no position, and how to change that. */
export function SharingWarning({ rides, permission }: SharingWarningProps) {
  const { t, formatNames } = useRideText();
  const action = usePermissionAction(permission, t('location.share'));
  const sharingStatus = useAppSelector(selectSharingStatus);
  if (sharingStatus !== 'unavailable') return null;

  return (
    <Notice
      isAlert
      tone="warning"
      icon={MapPinOff}
      title={t('location.notShared')}
      message={
        permission.status === 'granted'
          ? t('location.servicesOff')
          : t('location.notSharedDriver', { names: formatNames(rides), count: rides.length })
      }
      action={action}
    />
  );
}
