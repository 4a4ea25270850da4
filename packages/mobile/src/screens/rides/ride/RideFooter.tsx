import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { ConfirmationButtons } from '../ConfirmationButtons';
import { getRidePhase, getUnsettledRides, isRideActive, type Occurrence } from '../occurrences';
import { SettleButton } from '../settle/SettleButton';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { RideActions } from './RideActions';
import type { LocationPermission } from './useLocationPermission';

interface RideFooterProps {
  rides: Occurrence;
  permission: LocationPermission;
}

/** The next step of a ride that is not cancelled. */
export function RideFooter({ rides, permission }: RideFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [ride] = rides;
  const unsettledRides = getUnsettledRides(rides);
  const isNewPhase = useDoubleTapGuard(getRidePhase(ride));

  if (isRideActive(ride)) return <RideActions rides={rides} permission={permission} />;
  if (ride.needsConfirmation) return <ConfirmationButtons ride={ride} />;
  if (unsettledRides) return <SettleButton rides={unsettledRides} isDisabled={isNewPhase} />;
  return <Button variant="tinted" label={t('actions.done')} onPress={() => navigation.goBack()} />;
}
