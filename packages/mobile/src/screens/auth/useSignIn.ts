import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';
import { getErrorMessage, isApiError } from '../../services/api';
import { selectIsSessionExpired, signIn, useAppDispatch, useAppSelector } from '../../store';

interface SignInState {
  startSignIn: () => Promise<void>;
  /** Why the last sign-in failed or the last session ended. */
  errorMessage: string | undefined;
}

export function useSignIn(): SignInState {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [error, setError] = useState<unknown>();

  const startSignIn = async (): Promise<void> => {
    setError(undefined);
    await dispatch(signIn(language)).catch(setError);
  };

  const getSignInMessage = (): string | undefined => {
    if (error === undefined) return isSessionExpired ? t('sessionExpired') : undefined;
    return isApiError(error) ? getErrorMessage(error) : t('signInFailed');
  };

  return { startSignIn, errorMessage: getSignInMessage() };
}
