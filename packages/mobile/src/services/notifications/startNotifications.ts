// Connects the inbox and the reminders to their sources: the socket, app resume and background fetch.

import { AppState } from 'react-native';

import { i18n } from '../../i18n';
import type { Platform, Unsubscribe } from '../../platform';
import {
  addAppListener,
  receiveFrame,
  runWhileSignedIn,
  selectSessionToken,
  type AppStore,
} from '../../store';
import { api, getPagedItems, selectUpcomingRidesQuery } from '../api';
import { NotificationInbox } from './NotificationInbox';
import { startPermissionPrompt } from './permission';
import { registerDevice } from './registration';
import { createReminderScheduler } from './reminders';

const { listRidePages } = api.endpoints;
const UPCOMING_RIDES_ARG = { scope: 'upcoming' } as const;

export interface NotificationTasks {
  /** Displays new notifications and updates the reminders. */
  runBackgroundFetch: () => Promise<void>;
}

export function startNotifications(store: AppStore, platform: Platform): NotificationTasks {
  const { dispatch, getState } = store;
  const { backgroundFetch, cacheStorage, crashReporter, notifications } = platform;
  const inbox = new NotificationInbox(store, cacheStorage);
  const scheduleReminders = createReminderScheduler(notifications);
  const reportError = (error: unknown): void => crashReporter.captureException(error);

  async function updateReminders(): Promise<void> {
    if ((await notifications.getPermissionStatus()) !== 'granted') return;
    const { data } = selectUpcomingRidesQuery(getState());
    if (data) await scheduleReminders(getPagedItems(data));
  }

  async function runBackgroundFetch(): Promise<void> {
    if (selectSessionToken(getState()) === null) return;
    await Promise.all([
      inbox.fetchNotifications(),
      // Always refetched, because a cancellation has no notification when its type is muted.
      dispatch(
        listRidePages.initiate(UPCOMING_RIDES_ARG, { subscribe: false, forceRefetch: true }),
      ),
    ]);
    await updateReminders();
  }

  function localizeNotifications(): void {
    const channelNames = {
      ...i18n.t('notifications.types', { ns: 'settings', returnObjects: true }),
      reminder: i18n.t('reminder.channelName', { ns: 'notifications' }),
    };
    notifications.configureChannels(channelNames).then(updateReminders).catch(reportError);
  }

  function subscribeToSocket(): Unsubscribe {
    let isDeviceRegistered = false;
    return dispatch(
      addAppListener({
        actionCreator: receiveFrame,
        effect: async ({ payload: frame }) => {
          if (frame.type === 'notification') {
            await inbox.addNotifications([frame.notification]);
          } else if (frame.type === 'ready') {
            inbox.fetchNotifications().catch(reportError);
            isDeviceRegistered ||= await dispatch(registerDevice());
          }
        },
      }),
    );
  }

  runWhileSignedIn(store, () => {
    localizeNotifications();
    i18n.on('languageChanged', localizeNotifications);
    void backgroundFetch.start(runBackgroundFetch);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') inbox.fetchNotifications().catch(reportError);
    });
    const unsubscribeFunctions = [
      subscribeToSocket(),
      startPermissionPrompt(store, platform),
      dispatch(addAppListener({ matcher: listRidePages.matchFulfilled, effect: updateReminders })),
      // Without a subscription, a ride event would not refetch the list while no screen is mounted.
      dispatch(listRidePages.initiate(UPCOMING_RIDES_ARG)).unsubscribe,
    ];
    return () => {
      i18n.off('languageChanged', localizeNotifications);
      appStateSubscription.remove();
      unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
      inbox.resetState().catch(reportError);
      scheduleReminders([]).catch(reportError);
    };
  });

  return { runBackgroundFetch };
}
