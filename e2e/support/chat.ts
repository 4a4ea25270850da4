// Sends messages through the API and operates the chat screen.
import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Message } from '../../packages/mobile/src/services/api/generated';
import type { User } from './fixtures';

export function postMessage(sender: User, requestId: string, body: string): Promise<Message> {
  return sender.api.post('/messages', { id: randomUUID(), requestId, body });
}

/** Opens the chat with `neighborName` through the next ride. */
export async function openChat(page: Page, neighborName: string): Promise<void> {
  await page.getByRole('tab', { name: /^Rides/ }).click();
  await page.getByRole('button', { name: /Next ride/ }).click();
  await page.getByRole('button', { name: `Message ${neighborName}` }).click();
  await getComposer(page).waitFor();
}

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message' });
}

export async function sendMessage(page: Page, body: string): Promise<void> {
  await getComposer(page).fill(body);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** `label` is the sender and the body, such as "Marisol: Hi". */
export function getMessageBubble(page: Page, label: string): Locator {
  return page.getByRole('article', { name: label, exact: true });
}
