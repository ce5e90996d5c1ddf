// JSON.stringify for immutable state: the text of each part is remembered, so a save costs only what changed.
import { isRecord } from './sameJson';

/** Deep enough to reach one surah's favorites. Below that, remembering costs more than it saves. */
const DEPTH = 5;
const texts = new WeakMap<object, string>();

export function toJson(value: unknown, depth = DEPTH): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (depth > 0 && isRecord(value)) {
    const fields = Object.entries(value).filter(([, field]) => field !== undefined);
    return `{${fields.map(([name, field]) => `${JSON.stringify(name)}:${toJson(field, depth - 1)}`).join(',')}}`;
  }
  const text = texts.get(value) ?? JSON.stringify(value);
  texts.set(value, text);
  return text;
}
