import { selectAccountQuery, type Account } from '../services/api';
import { useAppSelector } from '../store';

/** Returns the cached `GET /me` response without a request; undefined while signed out. */
export function useCurrentUser(): Account | undefined {
  return useAppSelector(state => selectAccountQuery(state).data);
}
