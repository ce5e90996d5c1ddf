// Removes from a crash report what could identify a person or unlock their account.
const PRIVATE = [
  /[^\s@"'<>]{1,64}@[^\s@"'<>]+\.[a-z]{2,}/gi, // email addresses
  /(?<=https?:\/\/[^\s/]{1,255})\/\S*/gi, // everything after an address's host, which may be signed
  /\b(?:file|blob):\S+/gi,
  /[\w-]{32,}/g, // tokens, passes and ids
  /-?\d{1,3}\.\d{2,}/g, // coordinates
];

export function redact(text: string): string {
  return PRIVATE.reduce((clean, pattern) => clean.replace(pattern, '[removed]'), text);
}
