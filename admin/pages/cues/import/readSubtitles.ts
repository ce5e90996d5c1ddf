// Reads cues from SRT or WebVTT: each subtitle names its ayah, or there is exactly one for each ayah.
import { parseText } from 'media-captions';

import { ayahOfSubtitle } from './ayahLabels';
import { CueFileError, type CueReading, type ImportedCue, type ImportTarget } from './types';

/** Two times on a line count too, so that a mistyped arrow is reported and not passed over. */
const TIMING = /^[\d:., ]*-->|^\d\S* *-->|^\d+:\d+[\d:.,]* *[-–—>→]+ *\d+:\d+[:.,]\d/m;

export const looksLikeSubtitles = (text: string) => /^\s*WEBVTT/.test(text) || TIMING.test(text);

/**
 * The parser drops a faulty subtitle without a word and keeps no line numbers. So each timing line
 * gets its number as its id, and a number that does not come back is the faulty one.
 */
async function parseSubtitles(text: string) {
  const lines = text.split('\n').map((line) => line.trim());
  const timings = new Map(lines.flatMap((line, index) => (TIMING.test(line) ? [[index + 1, line]] : [])));
  const numbered = lines.map((line, index) =>
    timings.has(index + 1)
      ? `\n${index + 1}\n${line.replaceAll(',', '.').replace(/ *--> */, ' --> ')}`
      : line,
  );
  const { cues } = await parseText(['WEBVTT', '', ...numbered].join('\n'), { type: 'vtt' });
  const byLine = new Map(cues.map((cue) => [Number(cue.id), cue]));
  return [...timings].map(([line, timing]) => {
    const cue = byLine.get(line);
    if (!cue) throw new CueFileError('badTiming', line, timing);
    const words = cue.text.replace(/<[^<>]*>|\{\\[^{}]*\}|&#?\w+;/g, '').trim();
    return { line, timing, words, startMs: Math.round(cue.startTime * 1000), label: ayahOfSubtitle(words) };
  });
}

export async function readSubtitles(text: string, target: ImportTarget): Promise<CueReading> {
  const subtitles = (await parseSubtitles(text)).sort((a, b) => a.startMs - b.startMs);
  const firstLabelled = subtitles.findIndex(({ label }) => label);
  if (firstLabelled < 0 && subtitles.length === target.ayahCount) {
    const cues = subtitles.map(({ line, startMs, timing }, index) => ({
      ayah: index + 1,
      startMs,
      line,
      written: timing,
    }));
    return { cues, skippedLines: [], assumed: 'ayahsInOrder' };
  }

  // A title or the basmala may come before the first numbered subtitle.
  const opening = subtitles.splice(0, Math.max(firstLabelled, 0));
  const cues: ImportedCue[] = [];
  for (const { line, timing, words, startMs, label } of subtitles) {
    if (!label) throw new CueFileError('unnumbered', line, words);
    if (label.surah && label.surah !== target.surah)
      throw new CueFileError('otherSurah', line, `${label.surah}`);
    // A long ayah runs over several subtitles.
    if (label.ayah === cues.at(-1)?.ayah) continue;
    cues.push({ ayah: label.ayah, startMs, line, written: `${label.ayah}, ${timing}` });
  }
  return { cues, skippedLines: opening.map(({ line }) => line) };
}
