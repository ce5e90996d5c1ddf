// Type, spacing and corner sizes shared by every screen.
export const FONTS = {
  quran: 'AmiriQuran',
  regular: 'ReadexPro',
  bold: 'ReadexProSemiBold',
} as const;

export const TYPE = {
  display: { fontSize: 40, lineHeight: 56 },
  title: { fontSize: 22, lineHeight: 34 },
  heading: { fontSize: 18, lineHeight: 29 },
  body: { fontSize: 16, lineHeight: 26 },
  small: { fontSize: 13, lineHeight: 21 },
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { input: 10, bar: 12, card: 20, frame: 28, pill: 50 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** Keeps a column readable on a tablet or a desktop. */
export const COLUMN = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const HEADER_HEIGHT = 60;
