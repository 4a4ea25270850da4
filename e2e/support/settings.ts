import type { Page } from '@playwright/test';

import type { Account } from '../../packages/mobile/src/services/api/generated';
import type { User } from './fixtures';

export async function openSettings(user: User): Promise<Page> {
  const page = await user.openApp();
  await page.getByRole('tab', { name: /^(Settings|Ajustes)/ }).click();
  return page;
}

export function getAccount(user: User): Promise<Account> {
  return user.api.get('/me');
}
