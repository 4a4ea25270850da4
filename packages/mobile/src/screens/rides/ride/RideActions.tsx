import Flag from 'lucide-react-native/icons/flag';
import SteeringWheel from 'lucide-react-native/icons/steering-wheel';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ErrorNotice } from '../../../components';
import { spacing } from '../../../theme';
import type { Occurrence } from '../occurrences';
import type { LocationPermission } from './useLocationPermission';
import { useRideActions } from './useRideActions';

interface RideActionsProps {
  rides: Occurrence;
  permission: LocationPermission;
}

/** The footer of a scheduled or live ride. */
export function RideActions({ rides, permission }: RideActionsProps) {
  const { t } = useTranslation('rides');
  const actions = useRideActions(rides, permission);
  const [{ role, state }] = rides;

  return (
    <>
      <ErrorNotice message={actions.errorMessage} onRetry={actions.retryRequest} />
      {role === 'driver' && state === 'scheduled' && (
        <Button
          requiresNetwork
          icon={SteeringWheel}
          label={t('start.action')}
          isLoading={actions.isStarting}
          onPress={actions.startRide}
        />
      )}
      {role === 'driver' && state === 'live' && (
        <Button
          requiresNetwork
          icon={Flag}
          label={t('end.action')}
          isLoading={actions.isEnding}
          onPress={actions.endRide}
        />
      )}
      <Button
        requiresNetwork
        variant="danger"
        label={t('cancel.action')}
        isLoading={actions.isCancelling}
        onPress={actions.cancelRide}
        style={styles.cancelButton}
      />
    </>
  );
}

const styles = StyleSheet.create({ cancelButton: { marginVertical: -spacing.xs } });
