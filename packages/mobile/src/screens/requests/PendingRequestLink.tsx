import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import type { RootNavigation } from '../../navigation/types';
import type { PendingRequest } from '../../services/api';

interface PendingRequestLinkProps {
  request: PendingRequest;
  neighborName: string;
}

/** Replaces a button that would create a second pending request for a pair of trips. */
export function PendingRequestLink({ request, neighborName: name }: PendingRequestLinkProps) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation<RootNavigation>();
  const direction = request.isIncoming ? 'incoming' : 'outgoing';
  return (
    <>
      <Notice
        tone="neutral"
        icon={Hourglass}
        message={t(`pending.${direction}Message`, { name })}
      />
      <Button
        variant={request.isIncoming ? 'primary' : 'tinted'}
        label={t(`pending.${direction}Action`, { name })}
        onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
      />
    </>
  );
}
