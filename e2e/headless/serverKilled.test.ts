// A write that the server has acknowledged survives its sudden death.
import { expect, test } from 'vitest';

import { ALL_REFS, favorite, refsOf } from '../../server/testing/favorites';
import { callAt, signUpAt } from '../../server/testing/http';
import { scratchInstallation } from '../../server/testing/scratch';
import { runServer } from '../support/command';

const KILLS = 20;
const WRITERS = 8;

test('killing the server 20 times under writes loses no acknowledged write', async () => {
  const env = await scratchInstallation();
  const unsent = [...ALL_REFS];
  const acknowledged: string[] = [];
  let server = await runServer('serve', env);
  const token = await signUpAt(server.url);

  for (let kill = 0; kill < KILLS; kill++) {
    const { url, stop } = server;
    const killAt = acknowledged.length + 3 + kill;
    const writeUntilCut = async () => {
      for (;;) {
        const refs = unsent.splice(0, 2);
        const body = { favorites: refs.map((ref) => favorite(ref)) };
        const answer = await callAt(url, 'PUT', '/api/favorites', { token, body }).catch(() => undefined);
        if (!answer) return;
        expect(answer.status).toBe(200);
        if (acknowledged.push(...refs) >= killAt) await stop('SIGKILL');
      }
    };
    await Promise.all(Array.from({ length: WRITERS }, writeUntilCut));
    expect(acknowledged.length).toBeGreaterThanOrEqual(killAt);
    server = await runServer('serve', env);
  }

  const stored = new Set(refsOf((await callAt(server.url, 'GET', '/api/changes', { token })).body.favorites));
  expect(acknowledged.filter((ref) => !stored.has(ref))).toEqual([]);
}, 300_000);
