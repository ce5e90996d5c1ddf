// How each phone fills a part file with expo-file-system. Either way, its length is where the next try starts.
import { DownloadTask, File, FileMode } from 'expo-file-system';

import type { Transfer } from './types';

/** `piece` is a scratch file beside the part. */
export type FillPart = (transfer: Transfer, files: { part: File; piece: File }) => Promise<void>;

export const lengthOf = (file: File) => (file.exists ? file.size : null);

export function erase(file: File): void {
  if (file.exists) file.delete();
}

/** Android writes straight into the part, and its resume data is the part's length. */
export const fillDirectly: FillPart = async ({ url, signal, onProgress }, { part }) => {
  const held = lengthOf(part);
  const options = {
    onProgress({ bytesWritten }: { bytesWritten: number }) {
      onProgress(bytesWritten);
      // The task starts on another thread, and forgets a pause that came before that.
      if (signal.aborted) pause();
    },
  };
  const task = held
    ? DownloadTask.fromSavable(
        { url, fileUri: part.uri, isDirectory: false, resumeData: String(held) },
        options,
      )
    : File.createDownloadTask(url, part, options);
  // Always a pause: a task that is cancelled between two reads never settles its promise.
  const pause = () => {
    if (task.state === 'active') task.pause();
  };
  signal.addEventListener('abort', pause);
  try {
    await (held ? task.resumeAsync() : task.downloadAsync());
  } finally {
    signal.removeEventListener('abort', pause);
    task.release();
  }
};

async function fetchRange(transfer: Transfer, piece: File, from: number, length: number): Promise<void> {
  const { url, signal, onProgress, needsWifi } = transfer;
  const task = File.createDownloadTask(url, piece, {
    headers: { Range: `bytes=${from}-${from + length - 1}` },
    // A background session goes on while the app sleeps, and the library cannot keep it off mobile data.
    sessionType: needsWifi() ? 'foreground' : 'background',
    signal,
    onProgress: ({ bytesWritten }) => onProgress(from + bytesWritten),
  });
  try {
    await task.downloadAsync();
  } finally {
    task.release();
  }
}

/** Through a handle, because on a full disk the library's `write` with `append` would crash the app. */
function append(part: File, bytes: Uint8Array): void {
  const handle = part.open(FileMode.Append);
  try {
    handle.writeBytes(bytes);
  } finally {
    handle.close();
  }
}

/**
 * iOS hides a transfer's bytes until it ends, and the library loses them when it breaks or the app is killed.
 * So the file is fetched a range at a time, and at most one range is ever lost.
 */
export const fillInPieces =
  (pieceBytes: () => number): FillPart =>
  async (transfer, { part, piece }) => {
    const { sizeBytes, signal } = transfer;
    try {
      for (let held = lengthOf(part) ?? 0; held < sizeBytes; held = part.size) {
        const asked = Math.min(pieceBytes(), sizeBytes - held);
        await fetchRange(transfer, piece, held, asked);
        // The library does not give the status, so the length tells what the answer was.
        const got = piece.size;
        if (held === 0 || got === sizeBytes) {
          erase(part);
          // On a copy of the object, since renaming changes what it points at.
          new File(piece.uri).rename(part.name);
          if (got !== asked) return;
        } else if (got === asked) {
          append(part, await piece.bytes());
        } else {
          throw new Error(`Asked for ${asked} bytes and got ${got}`);
        }
      }
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      erase(piece);
    }
  };
