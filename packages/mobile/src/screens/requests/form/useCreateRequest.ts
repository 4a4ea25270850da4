import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import { api, isApiError, type RideRequest, type RideRequestCreate } from '../../../services/api';

type RequestIds = Pick<RideRequestCreate, 'id' | 'replacesRequestId'>;

export type RequestDraft = Omit<RideRequestCreate, keyof RequestIds>;

/** Posts a form's request, in place of the offer `offerId` if there is one. Retries reuse its ID. */
export function useCreateRequest(offerId: string | undefined) {
  const [createRequestMutation] = api.useCreateRequestMutation();
  const [requestIds, setRequestIds] = useState<RequestIds>(() => ({
    id: generateUuid(),
    replacesRequestId: offerId,
  }));

  const createRequest = async (draft: RequestDraft): Promise<RideRequest> => {
    const postDraft = (ids: RequestIds): Promise<RideRequest> =>
      createRequestMutation({ rideRequestCreate: { ...draft, ...ids } }).unwrap();
    try {
      return await postDraft(requestIds);
    } catch (error) {
      if (!isApiError(error) || error.code !== 'id_conflict') throw error;
    }
    // An attempt whose response was lost stored other terms, so `draft` replaces that request.
    const replacementIds = { id: generateUuid(), replacesRequestId: requestIds.id };
    setRequestIds(replacementIds);
    return postDraft(replacementIds);
  };

  return { createRequest, requestIds };
}
