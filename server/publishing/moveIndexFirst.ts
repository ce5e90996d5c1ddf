// Rewrites an MP4 or MOV with its index first, so that it plays while it loads.
import { type FileHandle, open } from 'node:fs/promises';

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
export async function moveIndexFirst(from: string, to: string): Promise<boolean> {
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
