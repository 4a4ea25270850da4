// Every test starts with no accounts and the real time, and fails on any console error.
import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import type { Account, ProfileUpdate } from '../../packages/mobile/src/services/api/generated';
import { ApiClient } from './ApiClient';
import { launchDevice, type Device, type DeviceOptions } from './Device';
import { clearStack, getStack, type Stack } from './stack';

const HOME = { homeLabel: '5420 York Blvd', homeLat: 34.119, homeLng: -118.197 };

export type User = Device & { id: string; email: string; api: ApiClient };

interface UserOptions extends DeviceOptions {
  profile?: Partial<ProfileUpdate>;
}

interface Fixtures {
  stack: Stack;
  /** A client without a session, for the `/dev` routes. */
  api: ApiClient;
  /** Returns a phone on which nobody is signed in. */
  createDevice: (options?: DeviceOptions) => Promise<Device>;
  /** Returns a new account with a profile, signed in on a phone of its own. */
  createUser: (firstName: string, options?: UserOptions) => Promise<User>;
  /** Moves the server and the existing phones to a Los Angeles time, as YYYY-MM-DDTHH:mm. */
  setClock: (localTime: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  stack: async ({ request }, use, { parallelIndex }) => {
    const stack = getStack(parallelIndex);
    clearStack(stack);
    await request.delete(`${stack.apiUrl}/dev/clock`, { failOnStatusCode: true });
    await use(stack);
  },

  api: ({ request, stack }, use) => use(new ApiClient(request, stack.apiUrl)),

  createDevice: async ({ browser, stack }, use) => {
    const devices: Device[] = [];
    await use(async (options = {}) => {
      const device = await launchDevice(browser, stack.previewUrl, options);
      devices.push(device);
      return device;
    });
    const errors = devices.flatMap(device => device.listUnexpectedErrors());
    await Promise.all(devices.map(device => device.close()));
    expect(errors, 'console errors').toEqual([]);
  },

  createUser: ({ api, createDevice }, use) =>
    use(async (firstName, { profile, ...options } = {}) => {
      const email = `${randomUUID()}@example.org`;
      const userApi = await api.signIn(email);
      const locale = options.language ?? 'en';
      const { id } = await userApi.put<Account>('/me', { firstName, locale, ...HOME, ...profile });
      const device = await createDevice({ ...options, sessionToken: userApi.token });
      return Object.assign(device, { id, email, api: userApi });
    }),

  setClock: ({ api, browser }, use) =>
    use(async localTime => {
      const { now } = await api.post<{ now: string }>('/dev/clock', { now: localTime });
      await Promise.all(browser.contexts().map(context => context.clock.setSystemTime(now)));
    }),
});

export { expect };
