// Lists an MP4's top-level boxes. A demuxer hides a cut: it plays the file as a shorter one.
export interface ByteSource {
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
// Two boxes a fragment: more than a day of one-second fragments.
const MAX_BOXES = 200_000;

/** The box types in file order, or why the file does not divide into whole boxes. */
export async function listBoxes(file: ByteSource): Promise<string[] | 'cutShort' | 'damaged'> {
  const types: string[] = [];
  let at = 0;
  while (at + HEADER_BYTES <= file.size) {
    const header = new Uint8Array(LONG_HEADER_BYTES);
    header.set(await file.read(at, Math.min(at + LONG_HEADER_BYTES, file.size)));
    const view = new DataView(header.buffer);
    const type = String.fromCharCode(...header.subarray(4, HEADER_BYTES));
    // Some cameras append their own data, which is no box, after a whole movie.
    if (!/^[\w ]{4}$/.test(type)) return types.includes('moov') && types.includes('mdat') ? types : 'damaged';

    // A size of 1 means that a 64-bit size follows, and 0 that the box runs to the end.
    const stated = view.getUint32(0);
    const size = stated === 1 ? Number(view.getBigUint64(HEADER_BYTES)) : stated || file.size - at;
    if (size < HEADER_BYTES || types.length === MAX_BOXES) return 'damaged';
    if (at + size > file.size) return 'cutShort';
    types.push(type);
    at += size;
  }
  return types;
}
