// From two new phones to an agreed ride and its cost split, through the UI alone.
import type { Page } from '@playwright/test';

import { getNextWeekDate } from './support/arrange';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { choosePlace } from './support/places';
import { signUp, type ProfileInput } from './support/signUp';

const ENGLISH_LABELS = {
  postTrip: 'Post trip',
  roles: { driver: 'I drive', rider: 'I need a ride' },
  destination: /^To: /,
  requestRide: 'Request to ride with Marisol',
  extraWeekdays: ['Tuesday', 'Thursday'],
  sendRequest: 'Send request for 3 days',
  requestsTab: /^Requests/,
  accept: 'Accept 3 days',
  acceptedRow: /Marisol.*Accepted/,
  shareRows: { driver: /^Jordan’s share/, rider: /^Your share/ },
  breakdown: 'How it adds up',
};

type Labels = typeof ENGLISH_LABELS;

const SPANISH_LABELS: Labels = {
  postTrip: 'Publicar ruta',
  roles: { driver: 'Yo manejo', rider: 'Busco aventón' },
  destination: /^Hasta: /,
  requestRide: 'Pedirle aventón a Marisol',
  extraWeekdays: ['martes', 'jueves'],
  sendRequest: 'Pedir aventón para 3 días',
  requestsTab: /^Solicitudes/,
  accept: 'Aceptar 3 días',
  acceptedRow: /Marisol.*Aceptada/,
  shareRows: { driver: /^A Jordan le toca/, rider: /^Tu parte/ },
  breakdown: 'Así sale la cuenta',
};

interface Commuter extends ProfileInput {
  role: 'driver' | 'rider';
  destination: { query: string; resultName: RegExp };
}

const MEETING_POINT = /York Blvd.*Figueroa St|Figueroa St.*York Blvd/;

const DRIVER: Commuter = {
  firstName: 'Marisol',
  role: 'driver',
  home: { query: 'Highland Park', resultName: /^Highland Park/ },
  destination: { query: 'Santa Monica', resultName: /^Santa Monica/ },
};

const RIDER: Commuter = {
  firstName: 'Jordan',
  role: 'rider',
  home: { query: 'York and Figueroa', resultName: MEETING_POINT },
  destination: { query: '26th & Colorado', resultName: /Colorado Ave/ },
};

/** Keeps the form's defaults: from home, on weekdays, 07:00–07:30. */
async function postCommute(page: Page, labels: Labels, commuter: Commuter): Promise<void> {
  await getButton(page, labels.postTrip).click();
  await page.getByRole('radio', { name: labels.roles[commuter.role] }).click();
  await getButton(page, labels.destination).first().click();
  await choosePlace(page, commuter.destination.query, commuter.destination.resultName);
  await getButton(page, labels.postTrip).click();
}

for (const [language, labels] of [
  ['en', ENGLISH_LABELS],
  ['es', SPANISH_LABELS],
] as const) {
  test(`two new users agree on three rides and see the same split (${language})`, async ({
    api,
    createDevice,
    setClock,
  }) => {
    test.slow();
    const driverDevice = await createDevice({ language });
    const riderDevice = await createDevice({ language });
    // On a Sunday, the form opens on a whole working week with Monday selected.
    await setClock(`${getNextWeekDate(0)}T12:00`);
    const driverPage = await driverDevice.openApp();
    const riderPage = await riderDevice.openApp();
    const sessions = [
      [driverPage, DRIVER],
      [riderPage, RIDER],
    ] as const;

    for (const [page, commuter] of sessions) {
      await signUp(page, api, commuter, language);
      await postCommute(page, labels, commuter);
    }

    await expect(getButton(driverPage, /Jordan.*Highland Park.*Santa Monica/)).toBeVisible();
    const matchCard = getButton(riderPage, /Marisol.*Highland Park.*Santa Monica/);
    const expectedShare = await matchCard.getByText(/^\$\d+\.\d\d$/).innerText();
    await matchCard.click();
    await getButton(riderPage, labels.requestRide).click();
    await expect(riderPage.getByRole('radio', { name: MEETING_POINT })).toBeChecked();
    for (const name of labels.extraWeekdays) {
      await riderPage.getByRole('checkbox', { name }).click();
    }
    await getButton(riderPage, labels.sendRequest).click();

    await driverPage.getByRole('tab', { name: labels.requestsTab }).click();
    await getButton(driverPage, labels.accept).click();
    await getButton(riderPage, labels.acceptedRow).click();

    for (const [page, { role }] of sessions) {
      await expect(page.getByRole('img', { name: MEETING_POINT }).first()).toBeVisible();
      const shareRow = getButton(page, labels.shareRows[role]);
      await expect(shareRow).toContainText(expectedShare);
      await shareRow.click();
      await expect(page.getByRole('heading', { name: labels.breakdown })).toBeVisible();
    }
  });
}
