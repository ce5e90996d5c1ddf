// A port for a listener that a test stops and starts again.
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Free, and below the range that the system hands out, so that no other test is given it in between. */
export async function steadyPort(): Promise<number> {
  for (;;) {
    const port = randomInt(10_000, 32_768);
    const probe = createServer().listen(port, '127.0.0.1');
    const isFree = await once(probe, 'listening').then(
      () => true,
      (error: NodeJS.ErrnoException) => (error.code === 'EADDRINUSE' ? false : Promise.reject(error)),
    );
    if (!isFree) continue;
    await once(probe.close(), 'close');
    return port;
  }
}
