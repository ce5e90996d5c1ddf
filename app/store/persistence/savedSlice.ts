// One slice's entry in storage: read whole or not at all, and joined with other tabs' writes before each of ours.
import type { DeviceStorage } from '../../services/storage/types';

import { type Choose, mergeTabs } from './mergeTabs';
import { isRecord, type Json, sameJson } from './sameJson';
import { toJson } from './toJson';

export const STORE_VERSION = 1;
export const KEY_PREFIX = 'deaf-quran:';
const LINEAGE_LENGTH = 16;

interface Saved {
  version: number;
  /** This write's name, then those of the writes that it includes. */
  lineage: string[];
  state: Json;
}

export interface SliceAccess {
  /** The fields that are saved, as they stand now. */
  read(): Json;
  /** Takes over what another tab changed. */
  replace(state: Json): void;
  choose?: Choose;
}

function parse(text: string): Saved | null {
  try {
    const saved: unknown = JSON.parse(text);
    const whole = isRecord(saved) && isRecord(saved.state) && Array.isArray(saved.lineage);
    return whole ? (saved as unknown as Saved) : null;
  } catch {
    return null;
  }
}

export function createSavedSlice(
  key: string,
  storage: DeviceStorage,
  slice: SliceAccess,
  newName: () => string,
) {
  const shared = storage.onForeignWrite !== undefined;
  let defaults: Json = {};
  let storedText: string | null = null;
  let stored: Saved = { version: STORE_VERSION, lineage: ['start'], state: {} };
  /**
   * Newest first. Two tabs can write in the same instant, each unaware of the other. The one that was
   * overwritten finds here the last state that both knew, and writes its change again.
   */
  let history: Saved[] = [];
  let queue = Promise.resolve();

  function remember(saved: Saved, text: string | null): void {
    storedText = text;
    stored = saved;
    if (shared) history = [saved, ...history].slice(0, LINEAGE_LENGTH);
  }

  const withDefaults = (saved: Saved): Saved => ({ ...saved, state: { ...defaults, ...saved.state } });

  async function takeInOtherTabs(): Promise<void> {
    const text = await storage.getItem(key);
    const saved = text !== null && text !== storedText && parse(text);
    if (!saved) return;
    const theirs = withDefaults(saved);
    const base = history.find(({ lineage }) => theirs.lineage.includes(lineage[0] ?? '')) ?? stored;
    const mine = slice.read();
    const merged = mergeTabs(base.state, mine, theirs.state, slice.choose) as Json;
    remember(theirs, text);
    if (merged !== mine) slice.replace(merged);
  }

  async function write(): Promise<void> {
    if (shared) await takeInOtherTabs();
    const state = slice.read();
    if (sameJson(state, stored.state)) return;
    const lineage = shared ? [newName(), ...stored.lineage].slice(0, LINEAGE_LENGTH) : [];
    const saved = { version: STORE_VERSION, lineage, state };
    const text = `{"version":${STORE_VERSION},"lineage":${JSON.stringify(lineage)},"state":${toJson(state)}}`;
    await storage.setItem(key, text);
    remember(saved, shared ? text : null);
  }

  return {
    /** Rejects if storage fails. Text that can never be read is set aside, and the slice starts afresh. */
    async load(): Promise<{ state: Json; damaged: boolean }> {
      defaults = slice.read();
      const text = await storage.getItem(key);
      const saved = text === null ? null : parse(text);
      const damaged = text !== null && !saved;
      if (damaged) {
        await storage.setItem(`${key}:damaged`, text);
        await storage.setItem(key, JSON.stringify(stored));
      }
      remember(withDefaults(saved ?? stored), shared ? text : null);
      return { state: stored.state, damaged };
    },
    /** Resolves once storage holds the slice as it stood at the call, or later. */
    save(): Promise<void> {
      queue = queue.then(write, write);
      return queue;
    },
  };
}
