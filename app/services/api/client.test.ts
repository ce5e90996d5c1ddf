// How the API client reads what comes back, over real HTTP.
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { expect, onTestFinished, test, vi } from 'vitest';

import { createApi } from './client';
import { pullChanges, pushBatch } from './sync';

const OURS = { 'content-type': 'application/json', 'x-server-time': '2027-01-01T00:00:00.000Z' };

async function apiTo(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return createApi(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

const answering = (status: number, body: unknown, headers: object = OURS) =>
  apiTo((_request, response) => response.writeHead(status, { ...headers }).end(JSON.stringify(body)));

test('a request carries the current session and the pass, unless it is bound to another session or to none', async () => {
  const api = await apiTo(({ headers }, response) =>
    response.writeHead(200, OURS).end(JSON.stringify([headers.authorization, headers['x-pro-pass']])),
  );
  api.setTokenSource(async () => 'current');
  api.setPass('pass');
  expect(await api.get('/x')).toEqual(['Bearer current', 'pass']);
  expect(await api.get('/x', { token: 'bound' })).toEqual(['Bearer bound', 'pass']);
  expect(await api.get('/x', { token: null })).toEqual([null, 'pass']);
});

test.each([
  [400, false],
  [403, false],
  [408, true],
  [429, true],
  [503, true],
])('status %i is retryable: %s', async (status, retryable) => {
  const api = await answering(status, { code: 'why', message: 'Why' }, { ...OURS, 'retry-after': '7' });
  await expect(api.get('/x')).rejects.toMatchObject({ status, code: 'why', retryable, retryAfterMs: 7000 });
});

test.each([200, 400, 401])(
  "a Wi-Fi sign-in page's %i counts as offline, and ends no session",
  async (status) => {
    const api = await answering(status, { code: 'signed_out' }, {});
    const signedOut = vi.fn();
    api.onSignedOut(signedOut);
    await expect(api.get('/x', { token: 'mine' })).rejects.toMatchObject({ status: 0, retryable: true });
    expect(signedOut).not.toHaveBeenCalled();
  },
);

test('a server that never answers times out as offline', async () => {
  const api = await apiTo(() => {});
  await expect(api.get('/x', { timeoutMs: 20 })).rejects.toMatchObject({ status: 0, code: 'offline' });
});

test('a refusal that is not about the edits gives no verdict on them', async () => {
  const api = await answering(404, { code: 'not_found' });
  const push = pushBatch(api, 'settings', [['fontSize', { value: 30, updatedAt: 1 }]], {});
  await expect(push).rejects.toMatchObject({ status: 404 });
});

test('a setting that only a newer release understands is left out of a pull', async () => {
  const field = (value: unknown) => ({ value, updatedAt: OURS['x-server-time'] });
  const settings = { fajrPattern: field('from the future'), fajrAlert: field(false) };
  const api = await answering(200, { cursor: 'a.1', favorites: [], settings, profile: {}, touched: [] });
  expect(Object.keys((await pullChanges(api, null, 0, {})).rows.settings)).toEqual(['fajrAlert']);
});
