// A TCP relay in front of the test database, which a test can take down and bring back.
import { connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

import { steadyPort } from './ports';

export async function relayTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const relay = createServer((near) => {
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ] as const) {
      sockets.add(from.setNoDelay());
      from.on('error', () => {}).on('close', () => to.destroy());
      from.pipe(to);
    }
  });
  const port = await steadyPort();
  const start = () => new Promise<void>((resolve) => relay.listen(port, '127.0.0.1', resolve));
  function stop(): void {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }

  await start();
  onTestFinished(stop);
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, stop, start };
}
