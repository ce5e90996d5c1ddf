// Every registered admin route, of every subject, refuses a guest and an ordinary user.
import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import type { FastifyInstance, InjectOptions } from 'fastify';
import { expect, it } from 'vitest';

import { startTestServer } from '../testing/testServer';

/** Hears each route as it is registered, so that one hidden from the API description is found too. */
async function startAndListRoutes() {
  const routes: { method: InjectOptions['method']; url: string }[] = [];
  const listen = (message: unknown) =>
    (message as { fastify: FastifyInstance }).fastify.addHook('onRoute', ({ method, url }) => {
      for (const one of [method].flat()) routes.push({ method: one as InjectOptions['method'], url });
    });
  subscribe('fastify.initialization', listen);
  const server = await startTestServer({ mode: 'serve' });
  unsubscribe('fastify.initialization', listen);
  return { server, routes: routes.filter(({ url }) => /^\/api\/.*admin/.test(url)) };
}

it('refuses a guest and an ordinary user on every admin route, and lets an administrator through', async () => {
  const { server, routes } = await startAndListRoutes();
  const [user, admin] = [await server.signUp(), await server.signUpAdmin()];
  const subjects = new Set(routes.map(({ url }) => url.split('/')[3]));
  expect([...subjects]).toEqual(expect.arrayContaining(['uploads', 'media', 'adhkar', 'tickets']));

  for (const { method, url } of routes) {
    const path = url.replace(/:\w+|\*/g, '1');
    const statusFor = async (token?: string) => (await server.call(method, path, { token })).status;
    expect([await statusFor(), await statusFor(user.token)], `${method} ${url}`).toEqual([401, 403]);
    expect([200, 204, 400, 404], `${method} ${url}`).toContain(await statusFor(admin.token));
  }
  await server.close();
});
