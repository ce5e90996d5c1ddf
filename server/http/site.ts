// Serves the built web app at / and the admin screen at /admin, from their precompressed files.
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { refusalOfStatus } from './errors';

/** Expo and Vite put a hash of the content in the name of every file in these folders. */
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;
/** Only a link opens the page. A missing script or picture must not be answered with HTML. */
const NOT_A_LINK = /^\/(api|_expo|assets)(\/|$)|\.\w+$/;

async function serveFolder(scope: FastifyInstance, root: string): Promise<void> {
  if (!existsSync(root)) return;
  await scope.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });
  for (const url of [scope.prefix ? '' : '/', '/*']) {
    scope.get<{ Params: { '*'?: string } }>(url, (request, reply) => {
      const path = `/${request.params['*'] ?? ''}`;
      reply.header(
        'cache-control',
        NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
      return reply.sendFile(NOT_A_LINK.test(path) ? path : '/index.html');
    });
  }
}

export async function registerSite(app: FastifyInstance, distDir: string | undefined): Promise<void> {
  app.setNotFoundHandler(async () => {
    throw refusalOfStatus(404, 'There is nothing at this address.');
  });
  if (!distDir) return;
  await app.register((scope) => serveFolder(scope, join(distDir, 'admin')), { prefix: '/admin' });
  await app.register((scope) => serveFolder(scope, join(distDir, 'web')));
}
