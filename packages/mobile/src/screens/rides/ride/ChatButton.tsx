import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { IconButton } from '../../../components';
import type { RootNavigation } from '../../../navigation/types';
import type { Ride } from '../../../services/api';
import { useUnreadCount } from '../../chat';
import { joinParts, useRideText } from '../useRideText';

interface ChatButtonProps {
  ride: Pick<Ride, 'neighbor' | 'requestId'>;
}

/** Opens the ride's chat. A former member has none. */
export function ChatButton({ ride: { neighbor, requestId } }: ChatButtonProps) {
  const { t } = useRideText();
  const navigation = useNavigation<RootNavigation>();
  const unreadCount = useUnreadCount(requestId);
  if (neighbor === null) return null;

  return (
    <IconButton
      isIconFilled
      variant="tinted"
      icon={MessageCircle}
      label={joinParts(
        t('ride.message', { name: neighbor.firstName }),
        unreadCount > 0 && t('unread', { count: unreadCount }),
      )}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Chat', { requestId })}
    />
  );
}
