// A neighbor's trip, requests and chat.
import { randomUUID } from 'node:crypto';

import type { SampleData } from '../sampleData';
import type { TextKey } from '../texts';
import type { Catalog, ScreenState } from '../types';
import {
  buildMutationStates,
  buildNotFoundState,
  buildPressedState,
  buildQueryStates,
} from './states';

const MATCH_REQUEST = /^GET \/matches/;
const LONG_BEACH = { meetLat: 33.775, meetLng: -118.185 };

function buildMatchState(
  name: keyof SampleData['matches'],
  expectedText: TextKey,
): ScreenState<{ myTripId: string; tripId: string }> {
  return {
    getParams: ({ matches }) => ({
      myTripId: matches[name].myTripId,
      tripId: matches[name].trip.id,
    }),
    expectedText,
  };
}

function buildRequestState(
  name: keyof SampleData['requests'],
  expectedText: TextKey,
): ScreenState<{ requestId: string }> {
  return { getParams: ({ requests }) => ({ requestId: requests[name].id }), expectedText };
}

const tripDetail = buildMatchState('driver', 'requests.tripDetail.actions.driver');
const form = buildMatchState('driver', 'requests.form.walkingTime');
const list: ScreenState<undefined> = { expectedText: 'requests.request.titles.incoming.driver' };
const incoming = buildRequestState('incoming', 'requests.decline.action');
const chat = buildRequestState('accepted', 'chat.composer.label');
const draft: typeof chat = {
  ...chat,
  runSteps: driver => driver.fillField('chat.composer.label', 'Ok, 7:10'),
};

export const REQUEST_SCREENS = {
  TripDetail: {
    driver: tripDetail,
    rider: { ...buildMatchState('rider', 'requests.tripDetail.actions.rider'), login: 'marisol' },
    longName: {
      ...buildMatchState('longName', 'requests.tripDetail.shareTitles.driver'),
      login: 'lupe',
    },
    menu: buildPressedState(tripDetail, 'common.actions.more', 'safety.block.action'),
    notFound: buildNotFoundState(tripDetail, MATCH_REQUEST, 'requests.tripDetail.notFoundTitle'),
    ...buildQueryStates(tripDetail, MATCH_REQUEST),
  },
  RequestForm: {
    default: form,
    offer: { ...buildMatchState('rider', 'requests.form.consent'), login: 'marisol' },
    offRoute: {
      ...form,
      runSteps: async driver => {
        await driver.page.route(
          '/api/requests',
          route =>
            route.continue({ postData: { ...route.request().postDataJSON(), ...LONG_BEACH } }),
          { times: 1 },
        );
        await driver.press('requests.form.submit.rider.oneDate');
      },
      expectedText: 'requests.form.errors.summaries.meetingPoint',
    },
    notificationRationale: {
      ...form,
      permission: 'undetermined',
      runSteps: async driver => {
        // The dialog follows a successful write, so the response is a seeded request.
        const json = driver.data.requests.outgoing;
        await driver.page.route('/api/requests', route => route.fulfill({ json }), { times: 1 });
        await driver.press('requests.form.submit.rider.oneDate');
      },
      expectedText: 'notifications.permission.title',
    },
    notFound: buildNotFoundState(form, MATCH_REQUEST, 'requests.tripDetail.notFoundTitle'),
    ...buildQueryStates(form, MATCH_REQUEST),
    ...buildMutationStates(form, /^POST \/requests/, 'requests.form.submit.rider.oneDate'),
  },
  Requests: {
    incoming: list,
    outgoing: {
      getParams: () => ({ direction: 'outgoing' }),
      expectedText: 'requests.list.earlier',
    },
    longName: { ...list, login: 'lupe' },
    empty: { login: 'sam', expectedText: 'requests.list.emptyTitles.incoming' },
    banner: {
      runSteps: ({ data: { clients, requests } }) =>
        clients.marisol.post('/messages', {
          id: randomUUID(),
          requestId: requests.accepted.id,
          body: 'Ok',
        }),
      expectedText: 'notifications.banner.dismiss',
    },
    confirmDecline: buildPressedState(list, 'requests.decline.action', 'requests.decline.message'),
    ...buildQueryStates(list, /^GET \/requests$/),
  },
  RequestDetail: {
    incoming,
    outgoing: buildRequestState('outgoing', 'requests.detail.expiry'),
    accepted: buildRequestState('accepted', 'requests.detail.outcomes.accepted'),
    partlyAccepted: {
      getParams: ({ rides }) => ({ requestId: rides.settled.requestId }),
      expectedText: 'requests.detail.acceptedDates',
    },
    expired: buildRequestState('expired', 'requests.detail.outcomes.expired'),
    notFound: buildNotFoundState(incoming, /^GET \/requests\//, 'requests.detail.notFoundTitle'),
    ...buildQueryStates(incoming, /^GET \/requests/),
    ...buildMutationStates(incoming, /accept$/, 'requests.request.accept'),
  },
  Chat: {
    default: chat,
    longName: { ...buildRequestState('longName', 'chat.composer.label'), login: 'lupe' },
    empty: {
      getParams: ({ rides }) => ({ requestId: rides.live.requestId }),
      expectedText: 'chat.status.live',
    },
    settled: {
      getParams: ({ rides }) => ({ requestId: rides.settled.requestId }),
      expectedText: 'chat.events.settled.me',
    },
    formerMember: {
      ...buildRequestState('formerMember', 'chat.readOnly.formerMember'),
      login: 'marisol',
    },
    sendError: {
      ...buildPressedState(draft, 'chat.composer.send', 'chat.message.failed'),
      stub: { request: /^(POST \/messages|SEND message.send)/, result: 500 },
    },
    notFound: buildNotFoundState(chat, /^GET \/(chats|messages)/, 'chat.notFound.title'),
    ...buildQueryStates(chat, /^GET \/(chats|messages)/),
  },
} satisfies Partial<Catalog>;
