// Exports the Android and iOS bundles, which catches imports that only the web accepts, and has Hermes compile them.
import { execFileSync, execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
/** The package has no build for Linux on Arm. */
const HERMES =
  process.platform === 'linux' && process.arch === 'x64'
    ? 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc'
    : undefined;

const output = mkdtempSync(join(tmpdir(), 'deaf-quran-phones-'));
try {
  const platforms = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  execSync(`npx expo export ${platforms} --no-bytecode --no-minify --output-dir "${output}"`, {
    cwd: 'app',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { fileMetadata } = JSON.parse(readFileSync(join(output, 'metadata.json'), 'utf8'));
  for (const platform of PLATFORMS) {
    const bundle = join(output, fileMetadata[platform].bundle);
    // Expo would also optimise the bytecode, which takes a minute and finds nothing more.
    if (HERMES) execFileSync(HERMES, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
    const megabytes = (statSync(bundle).size / 1e6).toFixed(1);
    console.log(`${platform}: exported ${megabytes} MB of script${HERMES ? ', which Hermes compiles' : ''}.`);
  }
} finally {
  rmSync(output, { recursive: true, force: true });
}
