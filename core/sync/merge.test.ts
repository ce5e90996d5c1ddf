// The merge rule gives every device the same winner, in whatever order the versions arrive.
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { replaces, type Version } from './merge';

const winner = (versions: Version[]) => versions.reduce((held, next) => (replaces(next, held) ? next : held));

test('the later stamp wins; a tie goes to the deletion, then to the greater value', () => {
  expect(replaces({ updatedAt: 2, value: 'a' }, { updatedAt: 1, value: 'b', deleted: true })).toBe(true);
  expect(replaces({ updatedAt: 1, value: 'a', deleted: true }, { updatedAt: 1, value: 'b' })).toBe(true);
  expect(replaces({ updatedAt: 1, value: 'b' }, { updatedAt: 1, value: 'a' })).toBe(true);
});

test('a version does not replace itself, even with its keys in another order', () => {
  const [a, b] = [
    { surah: 2, ayah: 1 },
    { ayah: 1, surah: 2 },
  ].map((value) => ({ updatedAt: 1, value }));
  expect([replaces(a, b), replaces(b, a)]).toEqual([false, false]);
});

test('the order of arrival never matters', () => {
  const version = fc.record({
    updatedAt: fc.nat(2),
    deleted: fc.boolean(),
    value: fc.oneof(fc.nat(12), fc.string()),
  });
  fc.assert(
    fc.property(fc.array(version, { minLength: 1 }), (versions) => {
      expect(winner([...versions].reverse())).toEqual(winner(versions));
    }),
    { seed: 1 },
  );
});
