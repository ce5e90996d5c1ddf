// Runs the built `deaf-quran` command from a vitest test, and cleans up when the test ends.
import { execFile } from 'node:child_process';

import { onTestFinished } from 'vitest';

import { CLI, type RunningServer, startServer } from './server';

type Env = Record<string, string>;

/** Runs a command that ends by itself. */
export function runCommand(args: string[], env: Env = {}, input = '') {
  const options = { env: { ...process.env, DATABASE_URL: '', HOST: '127.0.0.1', PORT: '0', ...env } };
  return new Promise<{ code: number | null; stdout: string; stderr: string }>((resolve) => {
    const child = execFile(process.execPath, [CLI, ...args], options, (_error, stdout, stderr) =>
      resolve({ code: child.exitCode, stdout, stderr }),
    );
    child.stdin?.end(input);
    onTestFinished(() => void child.kill());
  });
}

export async function runServer(
  mode: 'demo' | 'serve',
  env: Env & { DATA_DIR: string },
): Promise<RunningServer> {
  const server = await startServer(mode, env);
  onTestFinished(() => server.stop());
  return server;
}
