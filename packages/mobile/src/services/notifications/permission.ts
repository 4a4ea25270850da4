// Asks for the notification permission when the user has just done something that gets an answer.

import { isAnyOf } from '@reduxjs/toolkit';

import { i18n } from '../../i18n';
import type { Platform, Unsubscribe } from '../../platform';
import { addAppListener, type AppStore } from '../../store';
import { api } from '../api';

const { createTrip, createRequest, acceptRequest } = api.endpoints;

/** Prompts at most once per call, and explains why before the system's prompt. */
export function startPermissionPrompt(store: AppStore, platform: Platform): Unsubscribe {
  const { dialogs, notifications } = platform;
  const t = i18n.getFixedT(null, 'notifications');
  return store.dispatch(
    addAppListener({
      matcher: isAnyOf(
        createTrip.matchFulfilled,
        createRequest.matchFulfilled,
        acceptRequest.matchFulfilled,
      ),
      effect: async (_action, { dispatch, unsubscribe }) => {
        unsubscribe();
        if ((await notifications.getPermissionStatus()) !== 'undetermined') return;
        const isConfirmed = await dialogs.confirm({
          title: t('permission.title'),
          message: t('permission.message'),
          confirmLabel: i18n.t('actions.continue'),
          cancelLabel: i18n.t('actions.notNow'),
        });
        if (!isConfirmed || (await notifications.requestPermission()) !== 'granted') return;
        // The refetch schedules the reminders, which need the permission.
        dispatch(api.util.invalidateTags(['Rides']));
      },
    }),
  );
}
