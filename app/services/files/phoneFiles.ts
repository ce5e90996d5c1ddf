// Keeps videos in the app's documents folder with expo-file-system, and resumes as each platform allows.
import { Directory, DownloadTask, File, Paths } from 'expo-file-system';

import type { Transfer, VideoFiles } from './types';

const ENDINGS = { kept: '.mp4', part: '.part', note: '.resume' };

/** What iOS needs to resume. Its data repeats the first request, so it is of no use with another address. */
interface ResumeNote {
  url: string;
  resumeData: string;
  bytes: number;
}

interface Phone {
  /**
   * Android writes straight into the part, and its resume data is the part's length, so it can go on
   * after any stop. iOS holds the bytes itself, and can go on only from data handed over at a pause.
   */
  resumesFrom: 'partLength' | 'pauseData';
  excludeFromBackup(folderUri: string): void;
  /** MD5, read on another thread. `File.md5` would stop the whole app for as long as it takes. */
  checksumOf(fileUri: string): Promise<string>;
}

export function createPhoneFiles({ resumesFrom, excludeFromBackup, checksumOf }: Phone): VideoFiles {
  // Looked up each time and never stored: iOS moves the documents folder when the app is updated.
  const folder = () => new Directory(Paths.document, 'videos');
  const file = (name: string, role: keyof typeof ENDINGS) => new File(folder(), name + ENDINGS[role]);
  const sizeOf = (target: File) => (target.exists ? target.size : null);

  function erase(target: File): void {
    if (target.exists) target.delete();
  }

  function readNote(name: string): ResumeNote | null {
    try {
      return JSON.parse(file(name, 'note').textSync()) as ResumeNote;
    } catch {
      // Absent, or cut short by a full disk: the transfer starts again.
      return null;
    }
  }

  function resumePoint(name: string, url: string): ResumeNote | null {
    if (resumesFrom === 'pauseData') {
      const note = readNote(name);
      return note?.url === url ? note : null;
    }
    const bytes = sizeOf(file(name, 'part'));
    return bytes ? { url, resumeData: String(bytes), bytes } : null;
  }

  async function transfer({ name, url, signal, onProgress }: Transfer): Promise<void> {
    if (signal.aborted) return;
    folder().create({ idempotent: true, intermediates: true });
    excludeFromBackup(folder().uri);

    const part = file(name, 'part');
    const from = resumePoint(name, url);
    let bytes = from?.bytes ?? 0;
    const options = {
      onProgress: ({ bytesWritten }: { bytesWritten: number }) => onProgress((bytes = bytesWritten)),
    };
    const task = from
      ? DownloadTask.fromSavable(
          { url, fileUri: part.uri, isDirectory: false, resumeData: from.resumeData },
          options,
        )
      : File.createDownloadTask(url, part, options);
    // Always a pause: on Android, a task that is cancelled between two reads never settles its promise.
    const pause = () => {
      if (task.state === 'active') task.pause();
    };
    signal.addEventListener('abort', pause);
    try {
      await (from ? task.resumeAsync() : task.downloadAsync());
    } finally {
      signal.removeEventListener('abort', pause);
      const resumeData = resumesFrom === 'pauseData' && task.state === 'paused' && task.savable().resumeData;
      task.release();
      // Resume data works once, so the old note goes however this transfer ended.
      erase(file(name, 'note'));
      if (resumeData)
        file(name, 'note').write(JSON.stringify({ url, resumeData, bytes } satisfies ResumeNote));
    }
  }

  return {
    transfer,
    freeBytes: async () => Paths.availableDiskSpace,
    async names() {
      const entries = folder().exists ? folder().list() : [];
      return [...new Set(entries.map(({ name }) => name.replace(/\.\w+$/, '')))];
    },
    partBytes: async (name) => sizeOf(file(name, 'part')) ?? readNote(name)?.bytes ?? 0,
    async fingerprint(name) {
      const found = [file(name, 'kept'), file(name, 'part')].find(({ exists }) => exists);
      return found ? { sizeBytes: found.size, checksum: await checksumOf(found.uri) } : null;
    },
    async keep(name) {
      if (!file(name, 'kept').exists) file(name, 'part').rename(name + ENDINGS.kept);
    },
    keptBytes: async (name) => sizeOf(file(name, 'kept')),
    open: async (name) => ({ uri: file(name, 'kept').uri, close: () => undefined }),
    async remove(name) {
      for (const role of ['kept', 'part', 'note'] as const) erase(file(name, role));
    },
  };
}
