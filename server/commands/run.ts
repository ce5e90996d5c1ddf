// `demo` and `serve`: runs the server until it is told to stop.
import { join } from 'node:path';

import { createServer, seedDemo } from '../server';
import type { Mode } from '../settings';

export async function run(mode: Mode, distDir: string): Promise<void> {
  const { app, context } = await createServer({
    mode,
    env: process.env,
    distDir,
    clipsDir: join(distDir, 'clips'),
  });
  if (mode === 'demo') await seedDemo(context);
  const url = await app.listen({ port: context.settings.PORT, host: context.settings.HOST });
  context.jobs.start();
  console.log(`App: ${url}/`);
}
