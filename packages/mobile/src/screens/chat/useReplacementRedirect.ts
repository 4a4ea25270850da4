import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootScreenProps } from '../../navigation/types';
import type { Chat } from '../../services/api';
import {
  markMessageFailed,
  selectDraft,
  selectOutbox,
  setDraft,
  useAppDispatch,
  type AppThunk,
} from '../../store';

/** Moves a chat's draft and outbox messages from `sourceId` to `targetId`. */
function moveUnsentText(sourceId: string, targetId: string): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const text = [sourceId, targetId]
      .map(id => selectDraft(state, id))
      .filter(Boolean)
      .join('\n');
    dispatch(setDraft({ requestId: sourceId, text: '' }));
    dispatch(setDraft({ requestId: targetId, text }));
    selectOutbox(state)
      .filter(({ requestId }) => requestId === sourceId)
      .forEach(message => dispatch(markMessageFailed({ ...message, requestId: targetId })));
  };
}

/** The server answers a replaced `requestId` with its replacement's chat; the route follows it. */
export function useReplacementRedirect(requestId: string, chat: Chat | undefined): void {
  const navigation = useNavigation<RootScreenProps<'Chat'>['navigation']>();
  const dispatch = useAppDispatch();
  const currentRequestId = chat?.requestId ?? requestId;

  useEffect(() => {
    if (currentRequestId === requestId) return;
    dispatch(moveUnsentText(requestId, currentRequestId));
    navigation.setParams({ requestId: currentRequestId });
  }, [currentRequestId, dispatch, navigation, requestId]);
}
