// Turns the server's notifications into alerts: the banner in the foreground, else system notifications.

import { AppState } from 'react-native';

import { i18n } from '../../i18n';
import { navigationRef } from '../../navigation/navigationRef';
import type { LocalNotification, NotificationChannel } from '../../platform';
import { enqueueCancellationBanner, showTransientBanner, type AppThunk } from '../../store';
import type { NotificationKind, PushNotification } from '../api';

const MATCH_ALERT_ID = 'matches';
const CANCELLATION_KINDS: readonly NotificationKind[] = ['ride_cancelled', 'request_cancelled'];

/** Of several alerts, the transient banner shows the newest one with the highest priority. */
const BANNER_PRIORITIES: Record<NotificationChannel, number> = {
  match: 0,
  settled: 1,
  message: 2,
  request: 3,
  reminder: 4,
  response: 4,
  setoff: 4,
};

export interface Alert extends LocalNotification {
  isCancellation?: boolean;
}

/** A chat's alerts share an ID, so that each message replaces the previous one. */
export function getChatAlertId(requestId: string): string {
  return `chat:${requestId}`;
}

function getAlertId({ id, subject, requestId }: PushNotification): string {
  if (subject === 'match') return MATCH_ALERT_ID;
  return subject === 'chat' && requestId ? getChatAlertId(requestId) : id;
}

export function buildAlert(notification: PushNotification): Alert {
  const { type, kind, title, body, subject, tripId, myTripId, requestId, rideId } = notification;
  const subjectIds = Object.entries({ tripId, myTripId, requestId, rideId }).filter(
    (entry): entry is [string, string] => entry[1] !== null,
  );
  const data = { subject, ...Object.fromEntries(subjectIds) };
  const alert = { id: getAlertId(notification), channel: type, title, body, data };
  return CANCELLATION_KINDS.includes(kind) ? { ...alert, isCancellation: true } : alert;
}

/** Builds the one alert that stands for `count` matches. */
export function buildMatchSummary(count: number): LocalNotification {
  return {
    id: MATCH_ALERT_ID,
    channel: 'match',
    title: i18n.t('matchSummary.title', { ns: 'notifications', matchCount: count }),
    body: i18n.t('matchSummary.body', { ns: 'notifications' }),
    data: { subject: 'matches' },
  };
}

function isAboutOpenChat(alert: LocalNotification): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  return route?.name === 'Chat' && alert.id === getChatAlertId(route.params.requestId);
}

/** Resolves to false in the background without the notification permission. */
export function canPresentAlerts(): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { notifications }) =>
    AppState.currentState === 'active' || (await notifications.getPermissionStatus()) === 'granted';
}

/** `alerts` is ordered oldest first. */
export function presentAlerts(alerts: readonly Alert[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { notifications }) => {
    if (AppState.currentState !== 'active') {
      const latestAlertsById = new Map(alerts.map(alert => [alert.id, alert]));
      for (const alert of latestAlertsById.values()) await notifications.displayNotification(alert);
      return;
    }
    const cancellations = alerts.filter(alert => alert.isCancellation);
    cancellations.forEach(alert => dispatch(enqueueCancellationBanner(alert)));
    const transientAlert = alerts
      .filter(alert => !alert.isCancellation && !isAboutOpenChat(alert))
      .sort((left, right) => BANNER_PRIORITIES[left.channel] - BANNER_PRIORITIES[right.channel])
      .at(-1);
    if (transientAlert) dispatch(showTransientBanner(transientAlert));
  };
}
