import { api } from '../services/api';
import { selectSessionToken, useAppSelector } from '../store';

export type AccountStatus = 'signedOut' | 'loading' | 'needsProfile' | 'ready';

/** Subscribes to the current user and returns which part of the app the account can use. */
export function useAccountStatus(): AccountStatus {
  const isSignedIn = useAppSelector(selectSessionToken) !== null;
  const { currentData: user } = api.useGetMeQuery(undefined, { skip: !isSignedIn });
  if (!isSignedIn) return 'signedOut';
  if (user === undefined) return 'loading';
  return user.profile ? 'ready' : 'needsProfile';
}
