// Creates an account through the UI, from Welcome to the end of Profile setup.
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ApiClient } from './ApiClient';
import { getButton } from './locators';
import { choosePlace } from './places';
import { getSignInFrame } from './systemUi';

const LABELS_BY_LANGUAGE = {
  en: {
    signIn: 'Sign in',
    email: 'Email',
    sendCode: 'Send code',
    code: 'Code',
    continue: 'Continue',
    firstName: 'First name',
    home: /^Home/,
  },
  es: {
    signIn: 'Iniciar sesión',
    email: 'Correo electrónico',
    sendCode: 'Enviar código',
    code: 'Código',
    continue: 'Continuar',
    firstName: 'Nombre',
    home: /^Casa/,
  },
};

export interface ProfileInput {
  firstName: string;
  home: { query: string; resultName: RegExp };
}

export async function signUp(
  page: Page,
  api: ApiClient,
  { firstName, home }: ProfileInput,
  language: keyof typeof LABELS_BY_LANGUAGE = 'en',
): Promise<void> {
  const labels = LABELS_BY_LANGUAGE[language];
  const email = `${randomUUID()}@example.org`;
  const frame = getSignInFrame(page);
  await getButton(page, labels.signIn).click();
  await frame.getByLabel(labels.email).fill(email);
  await frame.getByRole('button', { name: labels.sendCode }).click();
  const codeField = frame.getByLabel(labels.code, { exact: true });
  await codeField.waitFor();
  const [mail] = await api.get<{ subject: string }[]>(`/dev/mails?email=${email}`);
  await codeField.fill(mail?.subject.slice(0, 6) ?? '');
  await frame.getByRole('button', { name: labels.continue }).click();

  await page.getByLabel(labels.firstName, { exact: true }).fill(firstName);
  await getButton(page, labels.home).click();
  await choosePlace(page, home.query, home.resultName);
  await getButton(page, labels.continue).click();
}
