// Confirmed rows, held in groups, so that one change copies one surah's favorites and not all 6,236.
import { replaces, type Version } from './merge';

export type Rows = Record<string, Record<string, Version>>;

/** "ayah:2:255" is in "ayah:2". Keys without a colon share one group. */
const groupOf = (key: string) => key.slice(0, Math.max(0, key.lastIndexOf(':')));

export function rowOf(rows: Rows, key: string): Version | undefined {
  return rows[groupOf(key)]?.[key];
}

export function allRows(rows: Rows): [key: string, row: Version][] {
  return Object.values(rows).flatMap((group) => Object.entries(group));
}

/** Keeps the winner of each pair. Gives `rows` itself if nothing incoming wins. */
export function withWinners(rows: Rows, incoming: [key: string, row: Version][]): Rows {
  const changed: Rows = {};
  for (const [key, row] of incoming) {
    const name = groupOf(key);
    if (replaces(row, (changed[name] ?? rows[name])?.[key])) (changed[name] ??= { ...rows[name] })[key] = row;
  }
  return Object.keys(changed).length === 0 ? rows : { ...rows, ...changed };
}
