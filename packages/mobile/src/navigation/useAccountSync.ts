// Background synchronization that runs while an account with a profile is signed in.

import { useEffect } from 'react';

import { useCurrentUser, useIsOnline } from '../hooks';
import { api } from '../services/api';
import {
  adoptAccountLanguage,
  selectIsLanguageSelected,
  selectLanguagePreference,
  useAppDispatch,
  useAppSelector,
} from '../store';

/** Keeps the main lists cached and fresh, so that a tab that was never opened works offline. */
export function useListSubscriptions(): void {
  const { listTrips, listMatchPages, listRequestPages, listRidePages } = api.endpoints;
  listTrips.useQuerySubscription();
  listMatchPages.useInfiniteQuerySubscription({});
  listRequestPages.useInfiniteQuerySubscription({ direction: 'incoming' });
  listRequestPages.useInfiniteQuerySubscription({ direction: 'outgoing' });
  listRidePages.useInfiniteQuerySubscription({ scope: 'upcoming' });
}

/**
 * Saves the language selected on this device to the account, for notifications and mail. Without a
 * selection since the last sign-out, the device adopts the account's language.
 */
export function useLanguageSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const language = useAppSelector(selectLanguagePreference);
  const isSelected = useAppSelector(selectIsLanguageSelected);
  const accountLanguage = useCurrentUser()?.locale;

  useEffect(() => {
    if (accountLanguage === undefined || language === accountLanguage) return;
    if (language === null || !isSelected) {
      dispatch(adoptAccountLanguage(accountLanguage));
    } else if (isOnline) {
      const accountUpdate = { locale: language };
      void dispatch(api.endpoints.updateAccount.initiate({ accountUpdate }, { track: false }));
    }
  }, [accountLanguage, dispatch, isOnline, isSelected, language]);
}
