// Android will write an entry too large for its 2 MB cursor window, and then never read it again.
const MAX_ENTRY_BYTES = 2_000_000;

export function fitsAndroidEntry(text: string): boolean {
  if (text.length * 3 <= MAX_ENTRY_BYTES) return true;
  let utf8Bytes = 0;
  for (let at = 0; at < text.length; at++) {
    const unit = text.charCodeAt(at);
    utf8Bytes += unit < 0x80 ? 1 : unit < 0x800 ? 2 : 3;
  }
  return utf8Bytes <= MAX_ENTRY_BYTES;
}
