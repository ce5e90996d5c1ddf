// Android will write an entry too large for its 2 MB cursor window, and then never read it again.
const MAX_ENTRY_BYTES = 2_000_000;

export function fitsAndroidEntry(text: string): boolean {
  // In UTF-8, each unit beyond ASCII takes at most three bytes.
  const wide = text.length * 3 > MAX_ENTRY_BYTES ? (text.match(/[\u0080-\uffff]/g)?.length ?? 0) : 0;
  return text.length + 2 * wide <= MAX_ENTRY_BYTES;
}
