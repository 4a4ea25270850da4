// One-tap messages for a waiting rider or a driver, who cannot type.

import { useTranslation } from 'react-i18next';

import { Chip, Row, useToast } from '../../components';
import type { RideState, Role } from '../../services/api';
import { useSendQuickReply } from './useSendMessage';

/** Returns the replies that fit a ride in `rideState`; null is a request without a ride. */
export function useQuickReplies(role: Role, rideState: RideState | null): string[] {
  const { t } = useTranslation('chat', { keyPrefix: 'quickReplies' });
  if (rideState === 'scheduled' || rideState === 'live') {
    const driverReplies = role === 'driver' ? [t('inTraffic')] : [];
    return [t('atIntersection'), ...driverReplies, t('runningLate'), t('thanks')];
  }
  if (rideState === 'ended') return [t(`afterRide.${role}`), t('seeYou')];
  return [t('agree'), t('noProblem'), t('thanks')];
}

interface QuickRepliesProps {
  requestId: string;
  role: Role;
}

/** The replies about the meeting, for use outside the chat, where a toast reports the result. */
export function QuickReplies({ requestId, role }: QuickRepliesProps) {
  const { t } = useTranslation('chat');
  const { showToast, showErrorToast } = useToast();
  const sendQuickReply = useSendQuickReply(requestId);
  const replies = useQuickReplies(role, 'live').slice(0, 2);

  async function sendReply(body: string): Promise<void> {
    const result = await sendQuickReply(body);
    if (result.message) showToast(t('quickReplies.sent', { body }));
    else showErrorToast(result.errorMessage ?? t('quickReplies.failed'));
  }

  return (
    <Row gap="s" isWrapping>
      {replies.map(reply => (
        <Chip key={reply} label={reply} requiresNetwork onPress={() => sendReply(reply)} />
      ))}
    </Row>
  );
}
