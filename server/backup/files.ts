// The files of a backup, and copying them so that they are whole and on disk.
import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, open, readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { z } from 'zod';

import { OperatorError } from '../refusal';

const MANIFEST = 'backup.json';

const manifestSchema = z.object({
  takenAt: z.string(),
  /** Where the server kept its log of revocations, for a restore into another folder. */
  revocationsDir: z.string(),
});

type Manifest = z.infer<typeof manifestSchema>;

export async function flushToDisk(path: string): Promise<void> {
  const file = await open(path, 'r+');
  await file.sync().finally(() => file.close());
}

/** Written last, so that a folder without it is a backup that did not finish. */
export async function writeManifest(folder: string, manifest: Manifest): Promise<void> {
  await writeFile(join(folder, MANIFEST), `${JSON.stringify(manifest, null, 2)}\n`);
  await flushToDisk(join(folder, MANIFEST));
}

export async function readManifest(folder: string): Promise<Manifest> {
  try {
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch {
    throw new OperatorError(`${folder} is not a finished backup: it has no readable ${MANIFEST}.`);
  }
}

async function copyWhole(from: string, to: string): Promise<void> {
  await mkdir(dirname(to), { recursive: true });
  await copyFile(from, `${to}.copying`, constants.COPYFILE_FICLONE);
  await flushToDisk(`${to}.copying`);
  await rename(`${to}.copying`, to);
}

/**
 * Media files never change, so one that is already there at the right size is left alone.
 * Subfolders hold only unfinished uploads.
 */
export async function copyMedia(from: string, to: string): Promise<void> {
  if (!existsSync(from)) return;
  for (const name of await readdir(from)) {
    const [source, target] = [join(from, name), join(to, name)];
    try {
      const entry = await stat(source);
      if (!entry.isFile()) continue;
      if (!existsSync(target) || (await stat(target)).size !== entry.size) await copyWhole(source, target);
    } catch (error) {
      // The running server may remove a video at any moment.
      if (existsSync(source)) throw error;
    }
  }
}
