// Operates the Trips tab and the trip form, in English.
import type { Page } from '@playwright/test';

import type { Trip, TripPage } from '../../packages/mobile/src/services/api/generated';
import type { User } from './fixtures';
import { choosePlace } from './places';

export async function listTrips(user: User): Promise<Trip[]> {
  return (await user.api.get<TripPage>('/trips')).items;
}

/** Opens the form from the Trips tab and selects a destination in Santa Monica. */
export async function fillTripForm(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Post trip' }).click();
  await page.getByRole('button', { name: /^To: / }).click();
  await choosePlace(page, '26th & Colorado', /Colorado Ave/);
}

/** Opens the first trip under My trips, and expands the sheet so that its actions are reachable. */
export async function openMyTrip(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'My trips' }).click();
  await page
    .getByRole('button', { name: /^\d+:\d\d/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Delete trip' }).waitFor();
  await page.getByRole('button', { name: 'Show more or less' }).click();
}
