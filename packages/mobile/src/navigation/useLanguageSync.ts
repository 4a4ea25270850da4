import { useEffect } from 'react';

import { useIsOnline } from '../hooks';
import { api, selectAccountQuery } from '../services/api';
import {
  adoptAccountLanguage,
  selectIsLanguageSelected,
  selectLanguagePreference,
  useAppDispatch,
  useAppSelector,
} from '../store';

/**
 * Saves a language selected on this device to the account, for notifications and mail. Otherwise
 * the device adopts the account's language, so the last selection on any device applies to all.
 */
export function useLanguageSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const language = useAppSelector(selectLanguagePreference);
  const isSelected = useAppSelector(selectIsLanguageSelected);
  const accountLanguage = useAppSelector(state => selectAccountQuery(state).data?.locale);
  // Each refetch of the account retries a save that failed.
  const fetchedAt = useAppSelector(state => selectAccountQuery(state).fulfilledTimeStamp);

  useEffect(() => {
    if (accountLanguage !== undefined) dispatch(adoptAccountLanguage(accountLanguage));
  }, [accountLanguage, dispatch, fetchedAt]);

  useEffect(() => {
    if (!isSelected || !isOnline || language === null) return;
    if (accountLanguage === undefined || language === accountLanguage) return;
    const accountUpdate = { locale: language };
    void dispatch(api.endpoints.updateAccount.initiate({ accountUpdate }, { track: false }));
  }, [accountLanguage, dispatch, fetchedAt, isOnline, isSelected, language]);
}
