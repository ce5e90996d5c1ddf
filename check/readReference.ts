// Reads one reference file, and names it when it cannot be used.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { z } from 'zod';

/** Undefined when the folder has no such file. */
export async function readReference<Content>(
  dir: string,
  file: string,
  schema: z.ZodType<Content>,
): Promise<Content | undefined> {
  const path = join(dir, file);
  try {
    return schema.parse(JSON.parse((await readFile(path, 'utf8')).replace(/^\ufeff/, '')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    const [issue] = error instanceof z.ZodError ? error.issues : [];
    const reason = issue ? `${issue.message} at ${issue.path.join('.') || 'the top'}` : String(error);
    throw new Error(`${path} cannot be read: ${reason}`, { cause: error });
  }
}
