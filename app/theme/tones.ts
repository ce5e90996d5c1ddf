// The grounds that content can stand on, each with the colours that stay readable on it.
import type { Palette } from '@deaf-quran/core/theme/palette';

export type Tone = 'colour' | 'paper' | 'gold' | 'danger';

export interface Inks {
  text: string;
  soft: string;
  line: string;
  /** A chosen or main control, and the text on it. */
  strong: string;
  onStrong: string;
  /** An idle control or a track. */
  well: string;
}

function twoColours(ground: string, text: string): Inks {
  return { text, soft: text, line: text, strong: text, onStrong: ground, well: `${text}14` };
}

export function inksOf(palette: Palette, tone: Tone): Inks {
  switch (tone) {
    case 'colour':
      return {
        text: palette.onColour,
        soft: palette.onColourSoft,
        line: palette.ornament,
        strong: palette.onColour,
        onStrong: palette.sheet,
        well: palette.well,
      };
    case 'paper':
      return {
        text: palette.ink,
        soft: palette.inkSoft,
        line: palette.frame,
        strong: palette.accent,
        onStrong: palette.paper,
        well: palette.tint,
      };
    case 'gold':
      return twoColours(palette.gold, palette.onGold);
    case 'danger':
      return twoColours(palette.danger, palette.onDanger);
  }
}
