// Scratch folders and servers that go away when the test that made them ends.
import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { scratchDatabase } from './database';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'deaf-quran-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** The settings of an installation that outlives its servers, on whichever database the tests use. */
export async function scratchInstallation(): Promise<{ DATA_DIR: string; DATABASE_URL: string }> {
  const database = await scratchDatabase();
  onTestFinished(() => database?.drop());
  return { DATA_DIR: scratchFolder(), DATABASE_URL: database?.url ?? '' };
}

export async function serverForTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
