// Runs every *.test.ts in Node. With TEST_DATABASE_URL the server's tests run again, on PostgreSQL.
import { configDefaults, defineConfig } from 'vitest/config';

// Generous, because a busy two-core machine is slow and no test measures time.
const patience = { testTimeout: 120_000, hookTimeout: 120_000 };

const onSqlite = {
  name: 'sqlite',
  include: ['{core,server,app,admin,check,e2e}/**/*.test.ts'],
  exclude: [...configDefaults.exclude, '**/*.postgres.test.ts'],
  env: { TEST_DATABASE_URL: '' },
};

const onPostgres = {
  name: 'postgres',
  include: ['server/**/*.test.ts', 'e2e/headless/server*.test.ts', 'e2e/**/*.postgres.test.ts'],
};

const projects = process.env.TEST_DATABASE_URL ? [onSqlite, onPostgres] : [onSqlite];

export default defineConfig({
  test: { maxWorkers: '100%', projects: projects.map((test) => ({ test: { ...patience, ...test } })) },
});
