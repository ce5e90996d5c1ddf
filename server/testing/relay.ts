// A TCP relay in front of the test database, which a test can take down and bring back.
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { onTestFinished } from 'vitest';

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
  const listen = (port: number) => new Promise<void>((resolve) => relay.listen(port, '127.0.0.1', resolve));
  function stop(): void {
    relay.close();
    for (const socket of sockets) socket.destroy();
  }

  await listen(0);
  onTestFinished(stop);
  const { port } = relay.address() as AddressInfo;
  url.host = `127.0.0.1:${port}`;
  return { url: url.href, stop, start: () => listen(port) };
}
