// Crash reports carry no email, token, signed address or coordinates.
import { expect, test } from 'vitest';

import { redact } from './redact';

test.each([
  ['No account for reader@example.org', 'No account for [removed]'],
  ['Cannot play https://example.org/api/media/1?sig=abc', 'Cannot play https://example.org[removed]'],
  [`Bearer ${'aB3_'.repeat(11)}`, 'Bearer [removed]'],
  ['No zone at 24.7136, -46.68', 'No zone at [removed], [removed]'],
  ['Surah 2 has no ayah 300', 'Surah 2 has no ayah 300'],
])('%s', (message, sent) => {
  expect(redact(message)).toBe(sent);
});
