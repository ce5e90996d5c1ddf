// The rule for free text that a person types and the server keeps.
import { z } from 'zod';

/** Trimmed, and without U+0000, which PostgreSQL cannot store. */
export function typedText(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replaceAll('\u0000', ''))
    .trim()
    .max(maxLength);
}
