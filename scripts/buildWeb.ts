// Exports the app for the browser, with the Quran text beside it, a service worker and compressed copies.
import { execSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

import { generateSW } from 'workbox-build';

import { STACK_PATHS, TAB_PATHS } from '@deaf-quran/core/links/paths';

const OUTPUT = 'dist/web';

const SECTIONS = new Set(Object.values({ ...TAB_PATHS, ...STACK_PATHS }).map((path) => path.split('/')[0]));

/** The worker answers only these offline. /api, /admin and /delete-account always reach the server. */
const APP_LINKS = new RegExp(`^/(${[...SECTIONS].join('|')})(/[^.?]*)?([?].*)?$`);

function compressAll(): void {
  const files = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' });
  for (const file of files.filter((name) => /\.(js|json|html|css|ttf|svg)$/.test(name))) {
    const path = join(OUTPUT, file);
    const content = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(content));
    writeFileSync(
      `${path}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
    );
  }
}

export async function buildWeb(): Promise<void> {
  // The browser fetches the text; importing it would put megabytes of script before the first screen.
  cpSync('core/quran/data', 'app/public/quran', { recursive: true });
  execSync(`npx expo export --platform web --output-dir ../${OUTPUT}`, {
    cwd: 'app',
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await generateSW({
    globDirectory: OUTPUT,
    globPatterns: ['**/*'],
    // Workbox's default would skip the fonts, whose exported paths contain node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
    swDest: join(OUTPUT, 'sw.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    disableDevLogs: true,
    importScripts: ['alert-click.js'],
    clientsClaim: true,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [APP_LINKS],
  });
  compressAll();
}
