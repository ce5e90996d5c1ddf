// Every pair of text and ground that the app draws has a contrast of 4.5, in every colour, light and dark.
import { expect, test } from 'vitest';

import { contrast, paletteOf, THEME_COLOURS } from '@deaf-quran/core/theme/palette';

import { inksOf } from './tones';

test('contrast follows WCAG', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
  expect(contrast('#767676', '#ffffff')).toBeCloseTo(4.54, 2);
});

test.each(
  Object.keys(THEME_COLOURS).flatMap((name) => [
    [name, 'light'],
    [name, 'dark'],
  ]),
)('%s, %s', (name, scheme) => {
  const palette = paletteOf(name, scheme);
  const grounds = {
    colour: ['card', 'sheet', 'well'],
    paper: ['paper', 'tint'],
    gold: ['gold'],
    danger: ['danger'],
  };
  const pairs = [[palette.onColour, palette.base]];
  for (const [tone, names] of Object.entries(grounds)) {
    const { text, soft, strong, onStrong } = inksOf(palette, tone);
    pairs.push(
      [onStrong, strong],
      ...names.flatMap((ground) => [text, soft, strong].map((ink) => [ink, palette[ground]])),
    );
  }
  expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < 4.5)).toEqual([]);
});
