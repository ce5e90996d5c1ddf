// Reads cues from CSV: one row an ayah, with its start time.
import { ayahOfCell } from './ayahLabels';
import { findColumns, type Row, splitRows } from './tableRows';
import { inferUnit, isBareNumber, readTime } from './times';
import { CueFileError, type CueReading, type ImportedCue, type ImportTarget } from './types';

export function readTable(text: string, target: ImportTarget): CueReading {
  const rows = splitRows(text);
  const broken = rows.find((row) => row.brokenQuote);
  if (broken) throw new CueFileError('brokenQuote', broken.line);

  const columns = findColumns(rows);
  const cell = (row: Row, at: number | undefined) => (at === undefined ? '' : (row.cells[at] ?? ''));
  const isNote = (row: Row) =>
    /^(# |\/\/)/.test(cell(row, 0)) || !/\d/.test(cell(row, columns.ayah) + cell(row, columns.start));
  const below = rows.filter(({ line }) => line >= columns.firstLine);
  const body = below.filter((row) => !isNote(row));
  const headings = rows.findLast(({ line }) => line < columns.firstLine)?.cells ?? [];

  const labelled = body.map((row) => {
    const label = ayahOfCell(cell(row, columns.ayah));
    if (!label) throw new CueFileError('badAyah', row.line, cell(row, columns.ayah));
    const surah = label.surah ?? ayahOfCell(cell(row, columns.surah))?.ayah ?? target.surah;
    return { row, ayah: label.ayah, surah, start: cell(row, columns.start) };
  });
  // One sheet may hold several surahs.
  const ours = labelled.filter(({ surah }) => surah === target.surah);
  if (labelled[0] && ours.length === 0) {
    throw new CueFileError('otherSurah', labelled[0].row.line, String(labelled[0].surah));
  }

  const bareNumbers = ours.map(({ start }) => start).filter(isBareNumber);
  const unit = columns.unit ?? inferUnit(bareNumbers, target.durationMs);
  const cues = ours.map(({ row, ayah, start }): ImportedCue => {
    // An unquoted decimal comma spills the rest of the time into a column that has no heading.
    const spilled =
      headings[columns.start] && !headings[columns.start + 1] ? cell(row, columns.start + 1) : '';
    if (/^\d+(e[+-]?\d+)?$/i.test(spilled))
      throw new CueFileError('badTime', row.line, `${start},${spilled}`);
    const startMs = readTime(start, unit);
    if (startMs === undefined) throw new CueFileError('badTime', row.line, start);
    return { ayah, startMs, line: row.line, written: `${cell(row, columns.ayah)}, ${start}` };
  });

  const taken = new Set(cues.map(({ line }) => line));
  return {
    cues: cues.sort((a, b) => a.ayah - b.ayah),
    skippedLines: below.map(({ line }) => line).filter((line) => !taken.has(line)),
    assumed: !columns.unit && bareNumbers.length > 0 ? unit : undefined,
  };
}
