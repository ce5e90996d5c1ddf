// `npm test`: the build, the static checks and the phones' component trees, then unit tests, then browser tests.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ensureBrowser } from './browser';

/** The steps of one stage run side by side. Vitest and Playwright each use every core by themselves. */
const STAGES: Record<string, string>[] = [
  {
    Build: 'npm run -s build',
    Format: 'npx prettier --check --log-level warn .',
    Lint: 'npm run -s lint',
    Types: 'npm run -s types',
    'Android and iOS trees': 'npm exec -w app -- jest',
  },
  { 'Unit tests': 'npx vitest run' },
  { 'Browser tests': 'npx playwright test' },
];

const failed: string[] = [];

/** A step that is not alone prints when it ends, so that its lines stay together. */
async function run(name: string, command: string, alone: boolean): Promise<void> {
  const started = Date.now();
  const child = spawn(command, { shell: true, stdio: alone ? 'inherit' : ['ignore', 'pipe', 'pipe'] });
  const printed: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => printed.push(chunk));
  const [code] = await once(child, 'close');
  process.stdout.write(Buffer.concat(printed));
  console.log(
    `=== ${name} ${code === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - started) / 1000)} s`,
  );
  if (code !== 0) failed.push(name);
}

ensureBrowser();
for (const stage of STAGES) {
  const steps = Object.entries(stage);
  console.log(`=== ${Object.keys(stage).join(', ')}`);
  await Promise.all(steps.map(([name, command]) => run(name, command, steps.length === 1)));
}

if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exitCode = 1;
}
