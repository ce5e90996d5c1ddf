// The bundled Quran text: by surah, then by ayah, both counted from zero.
export type QuranText = string[][];

export type Script = 'uthmani' | 'plain';

export type ReadText = (script: Script) => Promise<QuranText>;
