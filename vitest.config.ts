// Unit and headless tests: every *.test.ts runs in Node. Phone component trees (*.test.tsx) run in Jest.
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app,admin,check,e2e}/**/*.test.ts'],
    // Generous, because a busy two-core machine is slow and no test measures time.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
