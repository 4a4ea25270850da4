import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../../hooks';
import { usePlatform, type Unsubscribe } from '../../platform';
import { api } from '../../services/api';
import { getChatAlertId } from '../../services/notifications';
import { hideBanner, useAppDispatch } from '../../store';

function subscribeToAppState(onChange: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** While the chat is on screen, marks messages up to `sequence` as read and removes their alerts. */
export function useMarkChatRead(requestId: string, sequence: number | undefined): void {
  const dispatch = useAppDispatch();
  const { notifications } = usePlatform();
  const isOnline = useIsOnline();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isOnScreen = useIsFocused() && appState !== 'background';

  useEffect(() => {
    if (!isOnScreen || sequence === undefined) return;
    const alertId = getChatAlertId(requestId);
    void notifications.dismissNotification(alertId);
    dispatch(hideBanner(alertId));
    if (!isOnline) return;
    const chatReadMarker = { sequence };
    void dispatch(
      api.endpoints.markChatRead.initiate({ requestId, chatReadMarker }, { track: false }),
    );
  }, [dispatch, isOnline, isOnScreen, notifications, requestId, sequence]);
}
