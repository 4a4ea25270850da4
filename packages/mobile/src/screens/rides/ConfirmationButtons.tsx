import { StyleSheet } from 'react-native';

import { Button, Row, useToast } from '../../components';
import { usePlatform } from '../../platform';
import { api, type Ride } from '../../services/api';
import { useDoubleTapGuard } from './useDoubleTapGuard';
import { useRideText } from './useRideText';

/** The answers to "Did you ride?" for a ride that was never started. */
export function ConfirmationButtons({ ride, isCompact }: { ride: Ride; isCompact?: boolean }) {
  const { t, formatDay, getNameInSentence } = useRideText();
  const { dialogs } = usePlatform();
  const { showToast, showErrorToast } = useToast();
  const [confirmRideCompletion] = api.useConfirmRideCompletionMutation();
  // The next ride's question takes the same position, and an answer cannot be undone.
  const isDisabled = useDoubleTapGuard(ride.id);

  async function sendAnswer(didRide: boolean): Promise<void> {
    const rideConfirmation = { didRide };
    const { error } = await confirmRideCompletion({ rideId: ride.id, rideConfirmation });
    if (error) showErrorToast(error);
    else showToast(t(didRide ? 'confirmation.confirmed' : 'ride.nothingOwed'));
  }

  async function denyRide(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t('confirmation.denyTitle', { name: getNameInSentence(ride.neighbor) }),
      message: t('confirmation.denyMessage', { date: formatDay(ride.meetAt) }),
      confirmLabel: t('confirmation.deny'),
      cancelLabel: t('common:actions.goBack'),
      isDestructive: true,
    });
    if (isConfirmed) await sendAnswer(false);
  }

  return (
    <Row isWrapping gap="s">
      <Button
        requiresNetwork
        isCompact={isCompact}
        isDisabled={isDisabled}
        variant="muted"
        label={t('confirmation.no')}
        onPress={denyRide}
        style={styles.secondaryButton}
      />
      <Button
        requiresNetwork
        isCompact={isCompact}
        isDisabled={isDisabled}
        label={t('confirmation.yes')}
        onPress={() => sendAnswer(true)}
        style={styles.primaryButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 3 },
  secondaryButton: { flexGrow: 2 },
});
