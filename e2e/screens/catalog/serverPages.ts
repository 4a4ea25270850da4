// What the server renders: the sign-in pages, the public pages and the mails.
import { randomInt, randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { OAUTH_CLIENT_ID, OAUTH_SCOPE } from '../../../packages/mobile/src/platform/auth';
import { bookRide } from '../../support/arrange';
import { TEN_MILE_TRIP } from '../../support/rides';
import { queryDatabase } from '../../support/stack';
import { HOME } from '../sampleData';
import type { ScreenDriver } from '../ScreenDriver';
import type { CatalogEntry } from '../types';

const PUBLIC_PATHS = ['privacy', 'terms', 'contact', 'delete-account'];

function openSignInPage(driver: ScreenDriver): Promise<void> {
  const query = new URLSearchParams({
    response_type: 'code',
    client_id: OAUTH_CLIENT_ID,
    scope: OAUTH_SCOPE,
    redirect_uri: `${driver.data.stack.previewUrl}/auth-callback.html`,
    code_challenge: 'a'.repeat(43),
    code_challenge_method: 'S256',
    state: randomUUID(),
    nonce: randomUUID(),
    ui_locales: driver.display.language,
  });
  return driver.openServerPage(`/oauth/authorize?${query}`);
}

async function submitField({ page }: ScreenDriver, value: string): Promise<void> {
  await page.getByRole('textbox').fill(value);
  await Promise.all([page.waitForEvent('load'), page.keyboard.press('Enter')]);
}

/** Each call defaults to a new address, because the codes for one address are rate limited. */
async function submitEmail(driver: ScreenDriver, email = createEmail()): Promise<string> {
  await openSignInPage(driver);
  await submitField(driver, email);
  return email;
}

function createEmail(): string {
  return `sam${randomInt(1_000_000)}@example.org`;
}

async function openLatestMail(driver: ScreenDriver, email: string): Promise<void> {
  const listMails = () => driver.api.get<{ id: string }[]>(`/dev/mails?email=${email}`);
  await expect.poll(listMails).not.toEqual([]);
  const [mail] = await listMails();
  await driver.openServerPage(`/dev/mail/${mail?.id}`);
}

/** Of all notifications, a set-off is mailed soonest. The trips match no seeded neighbor. */
async function openNotificationMail(driver: ScreenDriver): Promise<void> {
  const createAccount = async (firstName: string) => {
    const email = createEmail();
    const api = await driver.api.signIn(email);
    await api.put('/me', { firstName, locale: driver.display.language, ...HOME });
    return { email, api };
  };
  const [owner, rider] = await Promise.all([createAccount('Elena'), createAccount('Sam')]);
  const { ride } = await bookRide(owner, rider, {
    trip: TEN_MILE_TRIP,
    request: { rideDates: [driver.data.rides.scheduled.rideDate] },
  });
  await owner.api.post(`/rides/${ride.id}/start`);
  await driver.api.post('/dev/clock', { advanceSeconds: 5 });
  await openLatestMail(driver, rider.email);
}

const PAGES: Record<string, CatalogEntry['open']> = {
  'SignIn-email': openSignInPage,
  'SignIn-invalidEmail': driver => submitEmail(driver, 'sam@'),
  'SignIn-code': driver => submitEmail(driver),
  'SignIn-wrongCode': async driver => {
    await submitEmail(driver);
    await submitField(driver, '12345');
  },
  'SignIn-suspended': async driver => {
    const email = createEmail();
    await driver.api.signIn(email);
    const sql = `UPDATE users SET suspended_at = now() WHERE email = '${email}'`;
    queryDatabase(driver.data.stack, sql);
    await submitEmail(driver, email);
    const [mail] = await driver.api.get<{ subject: string }[]>(`/dev/mails?email=${email}`);
    await submitField(driver, mail!.subject.slice(0, 6));
  },
  'SignIn-invalidRequest': driver =>
    driver.openServerPage(`/oauth/authorize?ui_locales=${driver.display.language}`),
  ...Object.fromEntries(
    PUBLIC_PATHS.map(path => [
      `Page-${path}`,
      (driver: ScreenDriver) => driver.openServerPage(`/${path}?lang=${driver.display.language}`),
    ]),
  ),
  'Mail-signInCode': async driver => openLatestMail(driver, await submitEmail(driver)),
  'Mail-notification': openNotificationMail,
};

export const SERVER_PAGES: CatalogEntry[] = Object.entries(PAGES).map(([name, openPage]) => ({
  name,
  isGeneric: false,
  open: async driver => {
    await openPage(driver);
    await expect(driver.page.getByRole('heading', { level: 1 })).toBeVisible();
    const fontSize = `${driver.display.fontScale * 100}%`;
    await driver.page.evaluate(size => (document.documentElement.style.fontSize = size), fontSize);
  },
}));
