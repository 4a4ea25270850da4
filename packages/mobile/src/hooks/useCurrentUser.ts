import { api, type GetMeApiResponse } from '../services/api';

/** Returns the cached `GET /me` response without a request; undefined only while signed out. */
export function useCurrentUser(): GetMeApiResponse | undefined {
  return api.endpoints.getMe.useQueryState(undefined, {
    selectFromResult: ({ currentData }) => ({ currentData }),
  }).currentData;
}
