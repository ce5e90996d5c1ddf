// Splits a saved spreadsheet into rows, and finds its ayah and start columns.
import Papa from 'papaparse';

import { ayahOfCell } from './ayahLabels';
import { readTime, type TimeUnit, unitNamedIn } from './times';
import { CueFileError } from './types';

export interface Row {
  line: number;
  cells: string[];
  brokenQuote: boolean;
}

interface Columns {
  ayah: number;
  start: number;
  surah?: number;
  unit?: TimeUnit;
  /** The rows from this line on hold cues. */
  firstLine: number;
}

// The comma comes last, because a file divided by semicolons has commas in its decimals.
const DELIMITERS = ['\t', ';', '؛', '|', '،', ','];

const HEADINGS = {
  ayah: /(^| )(ayah?s?|aayah|ayat|verses?|(ال)?[آا]ي([ةه]|ات))( |$)/,
  start: /(^| )(start|starts|begin|from|in|(ال)?(بداي[ةه]|بدء)|من)( |$)/,
  time: /(^| )(time|timestamp|timecode|(ال)?(وقت|زمن|توقيت))( |$)/,
  end: /(^| )(end|stop|out|duration|length|(ال)?(نهاي[ةه]|مد[ةه]))( |$)/,
  text: /(^| )(text|name|(ال)?(نص|اسم))( |$)/,
  surah: /(^| )(surah?|chapter|(ال)?سور[ةه])( |$)/,
};

const isValue = (cell: string) => readTime(cell, 'seconds') !== undefined || ayahOfCell(cell) !== undefined;

function splitBy(text: string, delimiter: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const broken = new Set(errors.map(({ row }) => row));
  let nextLine = 1;
  const rows = data.map((cells, index) => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    // A space after the delimiter leaves the quotes on; a spreadsheet marks text with ' or =.
    const bare = cells.map((cell) => cell.replace(/^[\s"'=]+/, '').replace(/[\s"']+$/, ''));
    return { line, cells: bare, brokenQuote: broken.has(index) };
  });
  return rows.filter(({ cells }) => cells.some(Boolean));
}

/** The parser's own guess is misled by title rows, so take the delimiter that yields most values. */
export function splitRows(text: string): Row[] {
  const score = (rows: Row[]) =>
    rows.filter(({ cells }) => cells.filter(isValue).length >= 2).length * 2 +
    Number(rows.some((row) => columnsNamedIn(row)));
  return DELIMITERS.map((delimiter) => splitBy(text, delimiter)).reduce((best, rows) =>
    score(rows) > score(best) ? rows : best,
  );
}

function columnsNamedIn({ cells, line }: Row): Columns | undefined {
  const names = cells.map((cell) =>
    cell
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .toLowerCase()
      .replace(/^(start)(ms|time)$/, '$1 $2')
      .replace(/\p{M}/gu, '')
      .replace(/\P{L}+/gu, ' '),
  );
  const find = (test: (name: string, index: number) => unknown) => {
    const index = names.findIndex((name, at) => !isValue(cells[at] ?? '') && test(name, at));
    return index < 0 ? undefined : index;
  };
  const start =
    find((name) => HEADINGS.start.test(name) && !HEADINGS.end.test(name)) ??
    find((name) => (HEADINGS.time.test(name) || unitNamedIn(name)) && !HEADINGS.end.test(name));
  const ayah = find(
    (name, at) =>
      at !== start && HEADINGS.ayah.test(name) && !HEADINGS.text.test(name) && !HEADINGS.end.test(name),
  );
  if (start === undefined || ayah === undefined) return undefined;
  const surah = find((name, at) => at !== ayah && HEADINGS.surah.test(name) && !HEADINGS.text.test(name));
  return { ayah, start, surah, unit: unitNamedIn(names[start] ?? ''), firstLine: line + 1 };
}

/** Without headings, only two columns of values are clear: the ayah and its start, in either order. */
function columnsByShape(rows: Row[]): Columns {
  const first = rows.find(({ cells }) => cells.some(isValue) && cells.filter(Boolean).length >= 2);
  if (!first) throw new CueFileError('noCues');
  const body = rows.filter(({ line }) => line >= first.line);
  const used = [
    ...new Set(body.flatMap(({ cells }) => cells.flatMap((cell, at) => (isValue(cell) ? at : [])))),
  ];
  const [left, right, ...more] = used.sort((a, b) => a - b);
  if (left === undefined || right === undefined || more.length > 0) {
    throw new CueFileError('unclearColumns', first.line, first.cells.join(' '));
  }
  const counting = (at: number) =>
    body.filter(({ cells }, index) => Number(cells[at]) === Number(body[index - 1]?.cells[at]) + 1).length;
  const [ayah, start] = counting(right) > counting(left) ? [right, left] : [left, right];
  // A first row that has lost its ayah is a fault to report, not a title.
  const opening = rows.find((row) => row === first || isValue(row.cells[start] ?? '')) ?? first;
  return { ayah, start, firstLine: opening.line };
}

export function findColumns(rows: Row[]): Columns {
  return rows.map(columnsNamedIn).find(Boolean) ?? columnsByShape(rows);
}
