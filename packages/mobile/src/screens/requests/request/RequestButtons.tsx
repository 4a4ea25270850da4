import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, ErrorNotice, Row, TextLink } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import type { RideRequest } from '../../../services/api';
import { ChatButton } from '../../rides';
import type { RequestActions } from './useRequestActions';

interface RequestButtonsProps {
  request: RideRequest;
  actions: RequestActions;
}

/** The chat button, with Decline and Accept for the recipient or Cancel for the sender. */
export function RequestButtons({ request, actions }: RequestButtonsProps) {
  const { t } = useTranslation('requests');
  const { pendingAction, selectedDates } = actions;
  const isIncoming = request.direction === 'incoming';
  const closeAction = isIncoming ? 'decline' : 'cancel';
  const count = selectedDates.length;
  const hasDateCount = request.rideDates.length > 1 && count > 0;

  return (
    <>
      <ErrorNotice message={actions.errorMessage} onRetry={actions.retryAction} />
      <Row isWrapping gap="s" style={isIncoming && styles.incoming}>
        {!isIncoming && (
          <Row style={styles.primary}>
            <Badge tone="warning" icon={Hourglass} label={t('statuses.pending')} />
          </Row>
        )}
        <Row gap="s" style={styles.secondary}>
          <ChatButton ride={{ neighbor: request.neighbor, requestId: request.id }} />
          <Button
            isCompact
            requiresNetwork
            variant="muted"
            label={t(`${closeAction}.action`)}
            isLoading={pendingAction === closeAction}
            isDisabled={pendingAction === 'accept'}
            onPress={() => actions.confirmAction(closeAction)}
            style={styles.secondary}
          />
        </Row>
        {isIncoming && (
          <Button
            isCompact
            requiresNetwork
            label={hasDateCount ? t('request.acceptDates', { count }) : t('request.accept')}
            isLoading={pendingAction === 'accept'}
            isDisabled={count === 0 || pendingAction === 'decline'}
            onPress={() => actions.sendAction('accept')}
            style={styles.primary}
          />
        )}
      </Row>
    </>
  );
}

/** Opens the form that replaces a driver's offer; renders nothing for any other request. */
export function CounterRequestLink({ request }: { request: RideRequest }) {
  const { id, direction, fromRole, fromTripId: tripId, toTripId: myTripId } = request;
  const { t } = useTranslation('requests');
  const navigation = useNavigation<RootNavigation>();
  if (direction !== 'incoming' || fromRole !== 'driver' || !tripId || !myTripId) return null;
  return (
    <Row justify="center" style={styles.link}>
      <TextLink
        requiresNetwork
        label={t('request.counter')}
        onPress={() =>
          navigation.navigate('RequestForm', { myTripId, tripId, replacesRequestId: id })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Accept wraps to above Decline, where every other screen has its primary action.
  incoming: { flexWrap: 'wrap-reverse' },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 2 },
  // The link's touch target already provides the spacing.
  link: { marginVertical: -8 },
});
