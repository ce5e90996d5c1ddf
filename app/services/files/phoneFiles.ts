// Keeps videos in the app's documents folder with expo-file-system.
import { Directory, File, Paths } from 'expo-file-system';

import { erase, type FillPart, lengthOf } from './phoneTransfers';
import type { VideoFiles } from './types';

const ENDINGS = { kept: '.mp4', part: '.part', piece: '.piece' };

interface Phone {
  fillPart: FillPart;
  excludeFromBackup(folderUri: string): void;
  /** MD5, read on another thread. `File.md5` would stop the whole app for as long as it takes. */
  checksumOf(fileUri: string): Promise<string>;
}

export function createPhoneFiles({ fillPart, excludeFromBackup, checksumOf }: Phone): VideoFiles {
  // Looked up each time and never stored: iOS moves the documents folder when the app is updated.
  const folder = () => new Directory(Paths.document, 'videos');
  const file = (name: string, role: keyof typeof ENDINGS) => new File(folder(), name + ENDINGS[role]);

  return {
    async transfer(transfer) {
      if (transfer.signal.aborted) return;
      folder().create({ idempotent: true, intermediates: true });
      excludeFromBackup(folder().uri);
      await fillPart(transfer, { part: file(transfer.name, 'part'), piece: file(transfer.name, 'piece') });
    },
    freeBytes: async () => Paths.availableDiskSpace,
    async names() {
      const entries = folder().exists ? folder().list() : [];
      return [...new Set(entries.map(({ name }) => name.replace(/\.\w+$/, '')))];
    },
    partBytes: async (name) => lengthOf(file(name, 'part')) ?? 0,
    async fingerprint(name) {
      const found = [file(name, 'kept'), file(name, 'part')].find(({ exists }) => exists);
      return found ? { sizeBytes: found.size, checksum: await checksumOf(found.uri) } : null;
    },
    async keep(name) {
      erase(file(name, 'piece'));
      if (!file(name, 'kept').exists) file(name, 'part').rename(name + ENDINGS.kept);
    },
    keptBytes: async (name) => lengthOf(file(name, 'kept')),
    open: async (name) => ({ uri: file(name, 'kept').uri, close: () => undefined }),
    async remove(name) {
      for (const role of ['kept', 'part', 'piece'] as const) erase(file(name, role));
    },
  };
}
