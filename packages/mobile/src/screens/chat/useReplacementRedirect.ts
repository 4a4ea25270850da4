import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import type { Chat } from '../../services/api';

/** The server answers a replaced `requestId` with its replacement's chat; the route follows it. */
export function useReplacementRedirect(requestId: string, chat: Chat | undefined): void {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();
  const currentRequestId = chat?.requestId ?? requestId;

  useEffect(() => {
    if (currentRequestId !== requestId) navigation.setParams({ requestId: currentRequestId });
  }, [currentRequestId, navigation, requestId]);
}
