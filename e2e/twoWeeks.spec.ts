// Two weeks of a daily carpool on the moved clock, through the UI of both phones.
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { getNextWeekDate, postTrip } from './support/arrange';
import { expect, test, type User } from './support/fixtures';
import { getButton, getHeading, getVisibleText } from './support/locators';
import { TEN_MILE_TRIP } from './support/rides';
import { pressAlertButton } from './support/systemUi';

const [SUNDAY, MONDAY, THURSDAY, NEXT_MONDAY, NEXT_FRIDAY] = [0, 1, 4, 8, 12].map(getNextWeekDate);

/** A banner would cover the Back button. */
async function muteAlerts(user: User): Promise<void> {
  const types = Object.keys(await user.api.get('/prefs'));
  await user.api.put('/prefs', Object.fromEntries(types.map(type => [type, false])));
}

async function selectTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

async function requestMondayToWednesday(page: Page, matchName: RegExp): Promise<void> {
  await getButton(page, matchName).click();
  await getButton(page, 'Request to ride with Marisol').click();
  await expect(page.getByRole('radio').first()).toBeChecked();
  for (const name of ['Tuesday', 'Wednesday']) await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Send request for 3 days').click();
  await selectTab(page, 'Rides');
}

async function acceptRequest(page: Page): Promise<void> {
  await selectTab(page, 'Requests');
  await getButton(page, 'Accept 3 days').click();
  await getButton(page, 'Back').click();
}

async function driveNextRide(page: Page): Promise<void> {
  await selectTab(page, 'Rides');
  await getButton(page, /^Next ride/).click();
  await getButton(page, 'Set off').click();
  await getButton(page, 'End ride').click();
  await pressAlertButton(page, 'End ride');
  await getHeading(page, 'Ride ended').waitFor();
  await getButton(page, 'Back').click();
}

async function skipTuesday(page: Page): Promise<void> {
  await selectTab(page, 'Trips');
  await selectTab(page, 'My trips');
  await getButton(page, /^7:00/).click();
  await getButton(page, 'Skip a date').click();
  await getButton(page, /^Skip Tuesday/)
    .first()
    .click();
  await pressAlertButton(page, 'Skip');
  await pressAlertButton(page, 'Skip it too');
  await page.getByText('Skipped there and back').waitFor();
  await getButton(page, 'Back').click();
  await getButton(page, 'Skip a date').waitFor();
  await getButton(page, 'Back').click();
}

async function cancelNextRide(page: Page): Promise<void> {
  await getButton(page, /^Next ride/).click();
  await getButton(page, 'Can’t make it').click();
  await pressAlertButton(page, 'Cancel ride');
  await getHeading(page, 'You cancelled this ride').waitFor();
  await getButton(page, 'Back').click();
}

// Each ride costs 10 mi × ($4.80 / 28 mpg + $0.10) = $2.71: $1.35 for Jordan, $1.36 for Marisol.
test('two weeks of rides add up to one correct settlement', async ({ createUser, setClock }) => {
  test.slow();
  const driver = await createUser('Marisol', { profile: { mpg: 28 } });
  const rider = await createUser('Jordan');
  await setClock(`${SUNDAY}T12:00`);
  for (const [user, role] of [
    [driver, 'driver'],
    [rider, 'rider'],
  ] as const) {
    await muteAlerts(user);
    const returnTrip = { id: randomUUID(), windowStart: '17:00', windowEnd: '17:30' };
    await postTrip(user, role, { ...TEN_MILE_TRIP, days: [1, 2, 3, 4, 5], returnTrip });
  }
  const driverPage = await driver.openApp();
  const riderPage = await rider.openApp();
  const expectBalance = async (amount: string) => {
    await expect(getVisibleText(riderPage, `You owe Marisol ${amount}`)).toBeVisible();
    await expect(getVisibleText(driverPage, `Jordan owes you ${amount}`)).toBeVisible();
  };

  await test.step('book Monday to Wednesday, there and back', async () => {
    await requestMondayToWednesday(riderPage, /Marisol.*7:00/);
    await acceptRequest(driverPage);
    await getButton(riderPage, 'Find a ride back').click();
    await requestMondayToWednesday(riderPage, /Marisol.*5:00/);
    await acceptRequest(driverPage);
  });

  await test.step('ride on Monday', async () => {
    for (const [time, amount] of [
      ['07:30', '$1.35'],
      ['17:30', '$2.70'],
    ] as const) {
      await setClock(`${MONDAY}T${time}`);
      await driveNextRide(driverPage);
      await expectBalance(amount);
    }
  });

  await test.step('skip Tuesday and cancel Wednesday morning', async () => {
    await skipTuesday(driverPage);
    await getButton(riderPage, /^Next ride · Wed/).waitFor();
    await cancelNextRide(riderPage);
  });

  await test.step('confirm Wednesday evening, which was never started', async () => {
    await setClock(`${THURSDAY}T09:00`);
    await selectTab(driverPage, 'Rides');
    await getButton(driverPage, 'Yes, we rode').click();
    await expectBalance('$4.05');
  });

  await test.step('book the same next week', async () => {
    for (const time of ['7:15 AM', '5:15 PM']) {
      await getButton(riderPage, `Ask for the same next week · ${time} · Marisol`).click();
      await acceptRequest(driverPage);
    }
  });

  await test.step('ride in the second week', async () => {
    await setClock(`${NEXT_MONDAY}T07:30`);
    await driveNextRide(driverPage);
    await setClock(`${NEXT_FRIDAY}T19:00`);
    for (const [meeting, amount] of [
      ['Mon.*PM', '$6.75'],
      ['Tue.*AM', '$8.10'],
      ['Tue.*PM', '$9.45'],
      ['Wed.*AM', '$10.80'],
      ['Wed.*PM', '$12.15'],
    ] as const) {
      await getButton(riderPage, new RegExp(`^Did you ride.*${meeting}`)).waitFor();
      await getButton(riderPage, 'Yes, we rode').click();
      await expectBalance(amount);
    }
  });

  await test.step('settle', async () => {
    await getButton(riderPage, /^You owe Marisol/).click();
    await getButton(riderPage, 'Mark all 9 settled').click();
    await expect(getButton(driverPage, /^Jordan owes you/)).toBeHidden();
    await getButton(riderPage, 'Done').click();
  });

  for (const [page, savedAmount] of [
    [driverPage, '$12.15'],
    [riderPage, '$12.24'],
  ] as const) {
    await selectTab(page, 'Past');
    await expect(page.getByText(`${savedAmount}90 mi shared · 9 rides`)).toBeVisible();
  }
});
