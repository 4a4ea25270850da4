// The endpoints that the generator cannot express: infinite queries and the multipart upload.

import type { PickedPhoto } from '../../platform';
import type * as Schema from './generated';
import { generatedApi } from './generated';
import type { Cursor, Page } from './pagination';

export const extendedApi = generatedApi.injectEndpoints({
  endpoints: build => {
    const buildPagedQuery = <Result extends Page<unknown>, Params>(url: string) =>
      build.infiniteQuery<Result, Omit<Params, 'cursor'>, Cursor>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: lastPage => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url,
          params: { ...queryArg, ...(pageParam !== null && { cursor: pageParam }) },
        }),
      });

    return {
      listMatchPages: buildPagedQuery<Schema.MatchPage, Schema.ListMatchesApiArg>('/matches'),
      listMessagePages: buildPagedQuery<Schema.MessagePage, Schema.ListMessagesApiArg>('/messages'),
      listRequestPages: buildPagedQuery<Schema.RideRequestPage, Schema.ListRequestsApiArg>(
        '/requests',
      ),
      listRidePages: buildPagedQuery<Schema.RidePage, Schema.ListRidesApiArg>('/rides'),
      uploadPhoto: build.mutation<Schema.Account, PickedPhoto>({
        query: photo => {
          const body = new FormData();
          photo.appendToFormData(body, 'photo');
          return { url: '/me/photo', method: 'PUT', body };
        },
      }),
    };
  },
});
