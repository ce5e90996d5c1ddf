// `npm run check` as a command: its last line, its exit code, and what it says of bad input.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import uthmani from '@deaf-quran/core/quran/data/uthmani.json';

let dir: string;
beforeEach(() => void (dir = mkdtempSync(join(tmpdir(), 'deaf-quran-'))));
afterEach(() => rmSync(dir, { recursive: true }));

const write = (file: string, content: unknown) => writeFileSync(join(dir, file), JSON.stringify(content));
function check(folder = dir) {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'check/main.ts', folder],
    { encoding: 'utf8' },
  );
  return { status, last: stdout.trim().split('\n').at(-1), output: stdout + stderr };
}

it('passes on whichever files the folder holds', () => {
  write('quran.json', { ayahs: [{ ref: '1:2', uthmani: uthmani[0]?.[1], page: 1, juz: 1 }] });
  expect(check()).toMatchObject({ status: 0, last: '1 passed, 0 failed' });
});

it('counts each wrong case, and a file that it cannot read', () => {
  write('quran.json', {
    ayahs: [
      { ref: '1:1', page: 1 },
      { ref: '1:2', page: 2 },
      { ref: '1:3', uthmani: uthmani[0]?.[1] },
    ],
  });
  write('search.json', [{ query: 'الصمد', mustInclude: ['112:2'], count: 2 }]);
  writeFileSync(join(dir, 'adhkar.json'), '{"items": [');
  const result = check();
  expect(result).toMatchObject({ status: 1, last: '1 passed, 4 failed' });
  expect(result.output).toContain(`${join(dir, 'adhkar.json')} cannot be read`);
});

it('fails where nothing ran', () => {
  expect(check()).toMatchObject({ status: 1, last: '0 passed, 0 failed' });
  expect(check(join(dir, 'missing'))).toMatchObject({
    status: 1,
    output: expect.stringContaining('There is no folder'),
  });
});
