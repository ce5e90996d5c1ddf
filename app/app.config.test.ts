// A release build for a phone must know its server; development and plain exports need not.
import { afterEach, expect, it, vi } from 'vitest';

const { argv } = process;

function configure(command: string, mode: string, address?: string) {
  process.argv = ['node', 'expo', command];
  vi.stubEnv('NODE_ENV', mode);
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', address);
  vi.resetModules();
  return import('./app.config');
}

afterEach(() => {
  process.argv = argv;
  vi.unstubAllEnvs();
});

it.each([
  ['export:embed', undefined],
  ['export:embed', ''],
  ['run:android', 'http://192.168.1.5:3000'],
  ['run:ios', 'quran.example'],
])('stops a release by %s whose address is %s', async (command, address) => {
  await expect(configure(command, 'production', address)).rejects.toThrow('EXPO_PUBLIC_SERVER_URL');
});

it.each([
  ['export:embed', 'production', 'https://quran.example/'],
  ['run:android', 'development', undefined],
  ['export', 'production', undefined],
])('lets %s run in %s with the address %s', async (command, mode, address) => {
  await expect(configure(command, mode, address)).resolves.toHaveProperty('default.slug', 'deaf-quran');
});
