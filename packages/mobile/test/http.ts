// Replaces axios's transport. A request without a handler gets a 404 response.

import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { buildBadges, buildAccount } from './factories';

export const http = new MockAdapter(axios);

beforeEach(() => {
  http.reset();
  http.onGet('/me').reply(200, buildAccount());
  http.onGet('/badges').reply(200, buildBadges());
});

/** Returns the parsed JSON bodies of the requests sent to `url`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string) {
  return http.history[method]
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data ?? 'null'));
}
