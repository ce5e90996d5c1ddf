// One owner's data on a device: the rows that the server confirmed, and an outbox of edits on top of them.
import { replaces, type Version } from './merge';
import { allRows, rowOf, type Rows, withWinners } from './rows';
import { type Moment, stampFor } from './stamp';

/** In the order that they are sent. */
export const PARTS = ['favorites', 'settings', 'profile', 'position'] as const;
export type Part = (typeof PARTS)[number];

/** The position is a single record, kept under this key so that all four parts work alike. */
export const POSITION_KEY = 'position';

export interface Edit extends Version {
  /** Present until the first send. Until then `updatedAt` is the stamp of the version that was edited. */
  made?: Moment;
}

export type ByPart<Entry> = Record<Part, Record<string, Entry>>;

export interface Shelf {
  rows: Record<Part, Rows>;
  outbox: ByPart<Edit>;
  /** Where the next pull starts. Only pulls move it. */
  cursor: string | null;
  /** Counts full pulls, so that a late reply from before a server's restore acknowledges nothing. */
  round: number;
  /** By the phone's clock. */
  syncedAt: number | null;
}

export interface Pull {
  cursor: string;
  /** The server sent all that it has, so whatever else the device holds must be sent again. */
  full: boolean;
  rows: ByPart<Version>;
}

/** The server's verdict on one edit. */
export interface Answer {
  key: string;
  sent: Version;
  verdict: Version | 'stampAhead' | 'refused';
}

function byPart<Entry>(entries: (part: Part) => Record<string, Entry>): ByPart<Entry> {
  return Object.fromEntries(PARTS.map((part) => [part, entries(part)])) as ByPart<Entry>;
}

export const EMPTY_SHELF: Shelf = {
  rows: byPart(() => ({})),
  outbox: byPart(() => ({})),
  cursor: null,
  round: 0,
  syncedAt: null,
};

/** The version that the user sees. */
export function entryOf(shelf: Shelf, part: Part, key: string): Edit | undefined {
  return shelf.outbox[part][key] ?? rowOf(shelf.rows[part], key);
}

export function unsentCount({ outbox }: Shelf): number {
  return PARTS.reduce((sum, part) => sum + Object.keys(outbox[part]).length, 0);
}

/** Copies only when something changes, so that an untouched part redraws and rewrites nothing. */
function patched<Entry>(
  entries: Record<string, Entry>,
  changes: [string, Entry | undefined][],
): Record<string, Entry> {
  if (changes.length === 0) return entries;
  const next = { ...entries };
  for (const [key, entry] of changes) {
    if (entry) next[key] = entry;
    else delete next[key];
  }
  return next;
}

export function withEdits(shelf: Shelf, part: Part, edits: [string, Omit<Edit, 'updatedAt'>][]): Shelf {
  const stampOf = (key: string) =>
    Math.max(rowOf(shelf.rows[part], key)?.updatedAt ?? 0, shelf.outbox[part][key]?.updatedAt ?? 0);
  const outbox = patched<Edit>(
    shelf.outbox[part],
    edits.map(([key, edit]) => [key, { ...edit, updatedAt: stampOf(key) }]),
  );
  return { ...shelf, outbox: { ...shelf.outbox, [part]: outbox } };
}

/** Forgets an edit altogether. For guests, whose deletions are never sent. */
export function withoutEdit(shelf: Shelf, part: Part, key: string): Shelf {
  return { ...shelf, outbox: { ...shelf.outbox, [part]: patched(shelf.outbox[part], [[key, undefined]]) } };
}

/** Moves a guest's edits into an account's outbox, with the moments at which they were made. */
export function withGuestEdits(shelf: Shelf, guest: Shelf): Shelf {
  return PARTS.reduce((next, part) => withEdits(next, part, Object.entries(guest.outbox[part])), shelf);
}

/** Gives each new edit the stamp that all its retries will carry. */
export function withStamps(shelf: Shelf, now: Moment): Shelf {
  const outbox = byPart<Edit>((part) =>
    patched<Edit>(
      shelf.outbox[part],
      Object.entries(shelf.outbox[part]).flatMap(([key, { made, ...edit }]): [string, Edit][] =>
        made ? [[key, { ...edit, updatedAt: stampFor(made, edit.updatedAt, now) }]] : [],
      ),
    ),
  );
  return { ...shelf, outbox };
}

/** Whether the outbox still holds the very version that was answered, and no later edit. */
export function isCurrent(shelf: Shelf, part: Part, { key, sent }: Answer): boolean {
  const edit = shelf.outbox[part][key];
  return edit !== undefined && !edit.made && !replaces(edit, sent) && !replaces(sent, edit);
}

export function withAnswers(shelf: Shelf, part: Part, answers: Answer[], now: Moment): Shelf {
  const rows = withWinners(
    shelf.rows[part],
    answers.flatMap(({ key, verdict }): [string, Version][] =>
      typeof verdict === 'string' ? [] : [[key, verdict]],
    ),
  );
  const outbox = patched<Edit>(
    shelf.outbox[part],
    answers
      .filter((answer) => isCurrent(shelf, part, answer))
      .map(({ key, sent, verdict }) => [
        key,
        verdict === 'stampAhead' ? { ...sent, updatedAt: 0, made: now } : undefined,
      ]),
  );
  return { ...shelf, rows: { ...shelf.rows, [part]: rows }, outbox: { ...shelf.outbox, [part]: outbox } };
}

export function withPull(shelf: Shelf, { cursor, full, rows }: Pull): Shelf {
  if (!full) {
    return {
      ...shelf,
      cursor,
      rows: byPart((part) => withWinners(shelf.rows[part], Object.entries(rows[part]))),
    };
  }
  // Rows that the server lacks were lost by a restore. They go out again under their old stamps.
  const outbox = byPart<Edit>((part) =>
    patched<Edit>(
      shelf.outbox[part],
      allRows(shelf.rows[part]).filter(([key, row]) => {
        const edit = shelf.outbox[part][key];
        return replaces(row, rows[part][key]) && (!edit || (!edit.made && replaces(row, edit)));
      }),
    ),
  );
  const fresh = byPart((part) => withWinners({}, Object.entries(rows[part])));
  return { ...shelf, cursor, round: shelf.round + 1, rows: fresh, outbox };
}

/** What stays of a user who has left the device: their unsent edits, or nothing. */
export function parked(shelf: Shelf): Shelf | undefined {
  return unsentCount(shelf) > 0 ? { ...EMPTY_SHELF, outbox: shelf.outbox, round: shelf.round } : undefined;
}

/** Of two browser tabs' versions of one entry, the one that the user made last. */
export function laterEdit(a: Edit, b: Edit): Edit {
  if (a.made || b.made) return (a.made?.[0] ?? 0) >= (b.made?.[0] ?? 0) ? a : b;
  return replaces(b, a) ? b : a;
}
