// Buys and ends Pro through the demo's local store.
import { randomUUID } from 'node:crypto';

import { verifyAnswerSchema } from '@deaf-quran/core/api/billing';

import type { TestServer } from './testServer';

/** Given a session token, the subscription is linked to that account too. */
export async function buyPro(server: TestServer, token?: string) {
  const receipt = randomUUID();
  const { body } = await server.call('POST', '/api/billing/verify', {
    token,
    body: { store: 'local', receipt },
  });
  return { pass: verifyAnswerSchema.parse(body).pass, receipt };
}

export async function refundPro(server: TestServer, receipt: string): Promise<void> {
  const { status } = await server.call('POST', '/api/billing/local/end', {
    body: { receipt, state: 'refunded' },
  });
  if (status !== 200) throw new Error(`The refund was answered with ${status}`);
}
