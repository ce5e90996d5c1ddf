// Accounts for browser tests and benchmarks: made through the API, and entered through the sign-in screen.
import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { scratchDatabase } from '../../server/testing/database';

import { type RunningServer, startServer } from './server';

export interface Credentials {
  email: string;
  password: string;
}

export async function newAccount(serverUrl: string): Promise<Credentials & { token: string }> {
  const credentials = { email: `${randomUUID()}@example.org`, password: 'a long test password' };
  const response = await fetch(`${serverUrl}/api/auth/signup`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...credentials, displayName: 'Maryam' }),
  });
  return { ...credentials, token: ((await response.json()) as { token: string }).token };
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Starts on the Account tab, in English, and ends there, synced. */
export async function signIn(page: Page, { email, password }: Credentials): Promise<void> {
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.keyboard.press('Enter');
  await expect(page.getByTestId('sync-status')).toContainText('Synced');
}

/** Two servers on one scratch PostgreSQL database. Gives nothing unless TEST_DATABASE_URL is set. */
export async function startServerPair() {
  const database = await scratchDatabase();
  if (!database) return undefined;
  const first = await startServer('serve', { DATABASE_URL: database.url });
  const second = await startServer('serve', { DATABASE_URL: database.url, DATA_DIR: first.dataDir });
  return {
    servers: [first, second] as [RunningServer, RunningServer],
    async dispose() {
      await second.stop();
      await first.dispose();
      await database.drop();
    },
  };
}
