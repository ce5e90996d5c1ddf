// Runs every *.test.ts in Node. With TEST_DATABASE_URL the server's tests run again, on PostgreSQL.
import { configDefaults, defineConfig } from 'vitest/config';

// Generous, because a busy two-core machine is slow and no test measures time.
const patience = { testTimeout: 120_000, hookTimeout: 120_000, expect: { poll: { timeout: 60_000 } } };

const SERVER = 'server/**/*.test.ts';
/** The server's tests that call vi.mock. */
const MOCKING = ['server/accounts/guessing.test.ts'];

/** Loading the server costs more than most of its tests, so those share the modules that a worker has loaded. */
function projectsOn(name: string, url: string, include: string[], skip: string[] = []) {
  const common = { ...patience, env: { TEST_DATABASE_URL: url } };
  const exclude = [...configDefaults.exclude, ...skip];
  return [
    { test: { ...common, name, include: [...include, ...MOCKING], exclude } },
    {
      test: {
        ...common,
        name: `${name} server`,
        include: [SERVER],
        exclude: [...exclude, ...MOCKING],
        isolate: false,
      },
    },
  ];
}

const postgres = process.env.TEST_DATABASE_URL;

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      ...projectsOn('sqlite', '', ['{core,app,admin,check,e2e}/**/*.test.ts'], ['**/*.postgres.test.ts']),
      ...(postgres
        ? projectsOn('postgres', postgres, ['e2e/headless/server*.test.ts', 'e2e/**/*.postgres.test.ts'])
        : []),
    ],
  },
});
