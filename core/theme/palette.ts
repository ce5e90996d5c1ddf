// One theme colour, and every shade that the app and the admin screen derive from it.
export const THEME_COLOURS = {
  teal: '#009193',
  deepTeal: '#036670',
  indigo: '#3d52a0',
  sky: '#2e9cca',
  navy: '#124e66',
  green: '#08895f',
} as const;

export type ThemeName = keyof typeof THEME_COLOURS;

export interface Palette {
  /** Header, tab bar and action bars. Only pure white text goes on it. */
  base: string;
  /** Cards, which sit on the sheet. */
  card: string;
  /** The ground of lists and settings. */
  sheet: string;
  /** Idle pills, tracks and wells inside a card. */
  well: string;
  /** Stars, frames and dividing lines on colour. */
  ornament: string;
  onColour: string;
  /** Second-rank text on a card, sheet or well. */
  onColourSoft: string;
  /** The ground of the reader. */
  tint: string;
  /** Pages, dialogs and inputs. */
  paper: string;
  ink: string;
  inkSoft: string;
  /** The theme colour as text on paper or tint. */
  accent: string;
  /** Frames and dividing lines on paper. */
  frame: string;
  /** Draws the eye: the next prayer, a match, a price. Its text is `onGold`. */
  gold: string;
  onGold: string;
  /** The ground of an error. Its text is `onDanger`. */
  danger: string;
  onDanger: string;
}

const WHITE = '#ffffff';
const BLACK = '#000000';

const channels = (hex: string) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));

function mix(from: string, to: string, amount: number): string {
  const target = channels(to);
  const mixed = channels(from).map((value, at) => Math.round(value + ((target[at] ?? 0) - value) * amount));
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

function luminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex).map((value) =>
    value <= 10 ? value / 255 / 12.92 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two colours. */
export function contrast(one: string, other: string): number {
  const [a, b] = [luminance(one), luminance(other)];
  return (Math.max(a, b) + 0.05) / (Math.min(a, b) + 0.05);
}

function darkenForWhite(colour: string, ratio: number): string {
  let amount = 0;
  while (contrast(mix(colour, BLACK, amount), WHITE) < ratio) amount += 0.01;
  return mix(colour, BLACK, amount);
}

export function paletteOf(name: ThemeName, scheme: 'light' | 'dark' = 'light'): Palette {
  const readable = darkenForWhite(THEME_COLOURS[name], 4.6);
  const dark = scheme === 'dark';
  const base = dark ? mix(readable, BLACK, 0.45) : readable;
  const darker = (amount: number) => mix(base, BLACK, amount);
  const lighter = (amount: number) => mix(readable, WHITE, amount);
  return {
    base,
    card: darker(dark ? 0.25 : 0.09),
    sheet: darker(dark ? 0.55 : 0.24),
    well: darker(dark ? 0.7 : 0.38),
    ornament: lighter(dark ? 0.25 : 0.45),
    onColour: WHITE,
    onColourSoft: lighter(0.9),
    tint: dark ? mix(darker(0.6), '#141414', 0.5) : lighter(0.87),
    paper: dark ? mix(darker(0.4), '#1f1f1f', 0.7) : '#fbfbf8',
    ink: dark ? '#f1f1ec' : '#14191a',
    inkSoft: dark ? '#bcc5c5' : '#485354',
    accent: dark ? lighter(0.6) : darker(0.2),
    frame: dark ? mix(readable, '#1f1f1f', 0.3) : lighter(0.6),
    gold: '#ffdf8a',
    onGold: '#33260a',
    danger: '#ffe3df',
    onDanger: '#8f1d12',
  };
}
