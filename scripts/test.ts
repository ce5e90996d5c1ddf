// `npm test`: format, lint and types, unit tests, the phones' component trees, then the browser tests.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ensureBrowser } from './browser';

/** The steps of one stage run side by side. Each test runner uses every core by itself. */
const STAGES: Record<string, string>[] = [
  { Build: 'npm run -s build' },
  { Format: 'npx prettier --check --log-level warn .', Lint: 'npm run -s lint', Types: 'npm run -s types' },
  { 'Unit tests': 'npx vitest run' },
  { 'Android and iOS trees': 'npm exec -w app -- jest' },
  { 'Browser tests': 'npx playwright test' },
];

const failed: string[] = [];

async function run([name, command]: [string, string]): Promise<void> {
  console.log(`=== ${name}`);
  const started = Date.now();
  const [code] = await once(spawn(command, { shell: true, stdio: 'inherit' }), 'exit');
  console.log(
    `=== ${name} ${code === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - started) / 1000)} s`,
  );
  if (code !== 0) failed.push(name);
}

ensureBrowser();
for (const stage of STAGES) await Promise.all(Object.entries(stage).map(run));

if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
