import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { useAnnouncement } from '../../hooks';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { Row } from '../layout/Stack';

/** The validation message under a field; renders nothing without a `message`. */
export function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row accessible role="alert" gap="xs">
      <Icon icon={CircleAlert} size={15} color="danger" strokeWidth={2} />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}
