// JSON.stringify for immutable state: the text of each part is remembered, so a save costs only what changed.
import { isRecord } from './sameJson';

/** Deep enough to reach one surah's favorites. Below that, remembering costs more than it saves. */
const DEPTH = 5;
const texts = new WeakMap<object, string>();

export function toJson(value: unknown, depth = DEPTH): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (depth > 0 && isRecord(value)) {
    // Not join(), which would copy the whole text again at every level.
    let fields = '';
    for (const [name, field] of Object.entries(value)) {
      if (field !== undefined)
        fields += `${fields && ','}${JSON.stringify(name)}:${toJson(field, depth - 1)}`;
    }
    return `{${fields}}`;
  }
  const text = texts.get(value) ?? JSON.stringify(value);
  texts.set(value, text);
  return text;
}
