// Arranges rides in each state, and opens their screens.
import type { Page } from '@playwright/test';

import type { Ride, RideRequest, Trip } from '../../packages/mobile/src/services/api/generated';
import { postTrip, sendRequest } from './arrange';
import type { User } from './fixtures';
import { getButton } from './locators';
import { acknowledgeNotifications } from './notifications';

/** A destination 10 road miles from the default origin: $2.92 in total at the default prices. */
export const TEN_MILE_TRIP = { destLabel: '4305 Santa Fe Ave', destLat: 34.003, destLng: -118.197 };

/** Starts the app on the Rides tab, without banners for what the test has arranged. */
export async function openRidesTab(user: User): Promise<Page> {
  await acknowledgeNotifications(user.api);
  const page = await user.openApp();
  await page.getByRole('tab', { name: /^Rides/ }).click();
  return page;
}

export async function openNextRide(user: User): Promise<Page> {
  const page = await openRidesTab(user);
  await getButton(page, /^(Next ride|Happening now)/).click();
  return page;
}

export async function completeRide(driver: User, rideId: string): Promise<void> {
  await driver.api.post(`/rides/${rideId}/start`);
  await driver.api.post(`/rides/${rideId}/end`);
}

/** Books `rider` on tomorrow's occurrence of `driverTrip`, at 07:05 at York Blvd & Avenue 54. */
export async function addRider(driver: User, driverTrip: Trip, rider: User): Promise<Ride> {
  const { destLat, destLng } = driverTrip;
  const riderTrip = await postTrip(rider, 'rider', { destLat, destLng });
  const { id } = await sendRequest(rider, riderTrip, driverTrip, {
    meetLabel: 'York Blvd & Avenue 54',
    meetLat: 34.1196,
    meetLng: -118.1985,
    meetTime: '07:05',
  });
  const { rides } = await driver.api.post<RideRequest>(`/requests/${id}/accept`, {});
  return rider.api.get(`/rides/${rides[0]?.id}`);
}

/** Returns a growing list of each HTTP request and socket frame that `page` sends, as text. */
export function recordSentData(page: Page): string[] {
  const entries: string[] = [];
  page.context().on('request', request => {
    const headers = JSON.stringify(request.headers());
    entries.push([request.method(), request.url(), headers, request.postData()].join(' '));
  });
  page.on('websocket', socket => {
    entries.push(socket.url());
    socket.on('framesent', ({ payload }) => entries.push(String(payload)));
  });
  return entries;
}
