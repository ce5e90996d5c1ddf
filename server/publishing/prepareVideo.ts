// Makes the file that users get from an upload: checked, with its index first, measured and on disk.
import { createHash } from 'node:crypto';
import { constants, createReadStream } from 'node:fs';
import { copyFile, type FileHandle, open } from 'node:fs/promises';

import {
  Conversion,
  FilePathSource,
  Input,
  type InputTrack,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type StreamTargetChunk,
} from 'mediabunny';

import { inspectVideo, type VideoFacts } from '@deaf-quran/core/publishing/inspectVideo';
import type { VideoFault } from '@deaf-quran/core/publishing/videoFaults';

export interface PreparedVideo extends Pick<VideoFacts, 'durationMs' | 'width' | 'height'> {
  sizeBytes: number;
  checksum: string;
}

async function inspectFile(path: string): Promise<VideoFacts | VideoFault> {
  const file = await open(path);
  try {
    return await inspectVideo({
      size: (await file.stat()).size,
      read: async (start, end) => (await file.read(Buffer.alloc(end - start), 0, end - start, start)).buffer,
    });
  } finally {
    await file.close();
  }
}

/** The library's own file target ignores a short write, which is how a filling disk first shows. */
function targetOf(file: FileHandle): StreamTarget {
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      for (let done = 0; done < data.length;) {
        done += (await file.write(data, done, data.length - done, position + done)).bytesWritten;
      }
    },
  });
  return new StreamTarget(stream, { chunked: true });
}

/** Copies the packets, without encoding, behind room reserved for the index. False if they will not copy. */
async function moveIndexFirst(from: string, to: string): Promise<boolean> {
  const file = await open(to, 'w');
  // A read ahead that fails is tried again when its bytes are needed.
  const source = new FilePathSource(from, { handleUnhandledError: () => undefined });
  const input = new Input({ source, formats: [MP4, QTFF] });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: targetOf(file),
  });
  // The library's own estimate is generous, and viewers would download the unused room.
  const exactRoom = async (track: InputTrack) => ({
    maximumPacketCount: (await track.computePacketStats()).packetCount,
  });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      tracks: 'primary',
      copy: { mode: 'forced' },
      video: exactRoom,
      audio: exactRoom,
      tags: {},
      showWarnings: false,
    });
    if (!conversion.isValid) return false;
    await conversion.execute();
    return true;
  } catch (error) {
    // A full or failing disk is the server's fault, and the upload is kept for another try.
    if (error instanceof Error && 'syscall' in error) throw error;
    return false;
  } finally {
    input.dispose();
    await file.close();
  }
}

async function flushAndDigest(path: string): Promise<Pick<PreparedVideo, 'sizeBytes' | 'checksum'>> {
  const hash = createHash('md5');
  for await (const chunk of createReadStream(path)) hash.update(chunk as Buffer);
  const file = await open(path, 'r+');
  try {
    await file.sync();
    return { sizeBytes: (await file.stat()).size, checksum: hash.digest('hex') };
  } finally {
    await file.close();
  }
}

/** Leaves the upload as it was, so that a failure after this loses nothing. */
export async function prepareVideo(upload: string, to: string): Promise<PreparedVideo | VideoFault> {
  const uploaded = await inspectFile(upload);
  if (typeof uploaded === 'string') return uploaded;
  if (uploaded.streamable) await copyFile(upload, to, constants.COPYFILE_FICLONE);
  else if (!(await moveIndexFirst(upload, to))) return 'video_damaged';

  const facts = uploaded.streamable ? uploaded : await inspectFile(to);
  if (typeof facts === 'string') return facts;
  const { durationMs, width, height } = facts;
  return { durationMs, width, height, ...(await flushAndDigest(to)) };
}
