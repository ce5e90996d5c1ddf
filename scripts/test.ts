// `npm test`: lint, types, unit tests, the phones' component trees, then the browser tests.
import { spawnSync } from 'node:child_process';

import { ensureBrowser } from './browser';

const STEPS = {
  Build: 'npm run -s build',
  Format: 'npx prettier --check --log-level warn .',
  Lint: 'npm run -s lint',
  Types: 'npm run -s types',
  'Unit tests': 'npx vitest run',
  'Android and iOS trees': 'npm exec -w app -- jest',
  'Browser tests': 'npx playwright test',
};

ensureBrowser();

const failed: string[] = [];
for (const [name, command] of Object.entries(STEPS)) {
  console.log(`\n=== ${name}`);
  const started = Date.now();
  const passed = spawnSync(command, { shell: true, stdio: 'inherit' }).status === 0;
  console.log(
    `=== ${name} ${passed ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - started) / 1000)} s`,
  );
  if (!passed) failed.push(name);
}

if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
