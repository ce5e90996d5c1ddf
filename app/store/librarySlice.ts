// How edits, sync results and sign-ins change the shelves of the guest and of each account.
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { offsetsAt } from '@deaf-quran/core/prayer/offsets';
import type { AyahRef } from '@deaf-quran/core/quran/surahs';
import { type Favorite, favoriteKey } from '@deaf-quran/core/sync/favorites';
import { sameValue } from '@deaf-quran/core/sync/merge';
import {
  DEFAULT_PROFILE,
  DEFAULT_SETTINGS,
  type SyncedProfile,
  type SyncedSettings,
} from '@deaf-quran/core/sync/settings';
import {
  type Answer,
  EMPTY_SHELF,
  entryOf,
  parked,
  type Part,
  POSITION_KEY,
  type Pull,
  type Shelf,
  withAnswers,
  withEdits,
  withGuestEdits,
  withoutEdit,
  withPull,
  withStamps,
} from '@deaf-quran/core/sync/shelf';
import type { Moment } from '@deaf-quran/core/sync/stamp';

import { accountErased, type Session, signedIn, signedOut } from './session';

export const GUEST = 'guest';

export interface LibraryState {
  session: Session | null;
  /** The user whose session the server ended, so that Account can say so and offer their address again. */
  expired: Session | null;
  /** By user id, or GUEST. */
  shelves: Record<string, Shelf>;
  /** What the device was using at the last sign-out, so that alerts go on. Has no stamps and is never sent. */
  inherited: { settings: Partial<SyncedSettings>; profile: Partial<SyncedProfile> };
  /** Server time minus phone time, as last measured. */
  clockOffset: number | null;
}

const initialState: LibraryState = {
  session: null,
  expired: null,
  shelves: {},
  inherited: { settings: {}, profile: {} },
  clockOffset: null,
};

export const ownerOf = (state: LibraryState) => state.session?.userId ?? GUEST;
export const shelfOf = (state: LibraryState) => state.shelves[ownerOf(state)] ?? EMPTY_SHELF;

/** Defaults, under what the device inherited, under the owner's own choices. */
export function fieldsOf<Fields extends object>(
  state: LibraryState,
  part: 'settings' | 'profile',
  defaults: Fields,
): Fields {
  const shelf = shelfOf(state);
  const fields = { ...defaults, ...state.inherited[part] };
  for (const name of Object.keys(defaults)) {
    const entry = entryOf(shelf, part, name);
    if (entry) Object.assign(fields, { [name]: entry.value });
  }
  return fields;
}

/** The offsets list every town where they were set, which the next user has no need to know. */
function forThisPlaceOnly(settings: SyncedSettings): SyncedSettings {
  const { manualPlace, manualOffsets } = settings;
  const here = manualOffsets.filter((entry) => manualPlace && offsetsAt([entry], manualPlace));
  return { ...settings, manualOffsets: here };
}

const withShelf = (state: LibraryState, owner: string, shelf: Shelf | undefined): LibraryState => {
  const { [owner]: _replaced, ...others } = state.shelves;
  return { ...state, shelves: shelf ? { ...others, [owner]: shelf } : others };
};

/** An Undo names its owner, so that it does nothing once someone else has signed in. */
type Timed<Payload> = PayloadAction<Payload> & { meta?: { now?: Moment; owner?: string } };

/**
 * The shelf functions copy what they change, and would be slow on Immer's drafts of thousands of rows.
 * Immer would also walk all that they return, unless it is frozen at the top.
 */
function plain<Action>(reduce: (state: LibraryState, action: Action) => LibraryState) {
  return (draft: LibraryState, action: Action): LibraryState =>
    Object.freeze(reduce(original(draft) ?? draft, action));
}

function editing<Payload>(edit: (shelf: Shelf, payload: Payload, now: Moment, state: LibraryState) => Shelf) {
  return plain((state, { payload, meta }: Timed<Payload>) => {
    const owner = ownerOf(state);
    if (!meta?.now || (meta.owner ?? owner) !== owner) return state;
    const shelf = edit(shelfOf(state), payload, meta.now, state);
    return shelf === shelfOf(state) ? state : withShelf(state, owner, shelf);
  });
}

function editingFields<Fields extends object>(part: Part, defaults: Partial<Record<string, unknown>>) {
  return editing<Fields>((shelf, patch, made, { inherited }) => {
    const carried: Partial<Record<string, unknown>> =
      part === 'settings' || part === 'profile' ? inherited[part] : {};
    // Setting what is already set is no edit: a stamp would let it beat another device's real choice.
    const changed = Object.entries(patch).filter(([name, value]) => {
      const own = entryOf(shelf, part, name);
      if (value === undefined) return false;
      if (own) return !sameValue(value, own.value);
      return !sameValue(value, defaults[name]) || (name in carried && !sameValue(value, carried[name]));
    });
    if (changed.length === 0) return shelf;
    return withEdits(
      shelf,
      part,
      changed.map(([name, value]) => [name, { value, made }]),
    );
  });
}

/** The sync task's results go to the shelf of the user who asked, even if they have since left. */
function syncing<Payload>(apply: (shelf: Shelf, payload: Payload, now: Moment) => Shelf) {
  return plain((state, { payload, meta }: Timed<Payload & { userId: string }>) => {
    // Another tab may have dropped this shelf in the instant that its user signed in here.
    const shelf = payload.userId === ownerOf(state) ? shelfOf(state) : state.shelves[payload.userId];
    return shelf && meta?.now ? withShelf(state, payload.userId, apply(shelf, payload, meta.now)) : state;
  });
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    changeSettings: editingFields<Partial<SyncedSettings>>('settings', { ...DEFAULT_SETTINGS }),
    changeProfile: editingFields<Partial<SyncedProfile>>('profile', { ...DEFAULT_PROFILE }),
    movePosition: editing<AyahRef>((shelf, { surah, ayah }, made) =>
      sameValue({ surah, ayah }, entryOf(shelf, 'position', POSITION_KEY)?.value)
        ? shelf
        : withEdits(shelf, 'position', [[POSITION_KEY, { value: { surah, ayah }, made }]]),
    ),
    favoriteSaved: editing<Favorite>((shelf, { id, createdAt, ...target }, made) =>
      withEdits(shelf, 'favorites', [[favoriteKey(target), { value: { id, createdAt }, made }]]),
    ),
    favoriteDeleted: editing<Favorite>((shelf, { id, createdAt, ...target }, made, { session }) =>
      session
        ? withEdits(shelf, 'favorites', [
            [favoriteKey(target), { value: { id, createdAt }, deleted: true, made }],
          ])
        : withoutEdit(shelf, 'favorites', favoriteKey(target)),
    ),
    clockMeasured: plain((state, { payload }: PayloadAction<number>) => ({ ...state, clockOffset: payload })),
    editsStamped: syncing<{ offset: number }>((shelf, { offset }, [wall, , run, tick]) =>
      withStamps(shelf, [wall, offset, run, tick]),
    ),
    editsAnswered: syncing<{ part: Part; answers: Answer[]; round: number }>(
      (shelf, { part, answers, round }, now) =>
        round === shelf.round ? { ...withAnswers(shelf, part, answers, now), syncedAt: now[0] } : shelf,
    ),
    changesPulled: syncing<{ since: string | null; pull: Pull }>((shelf, { since, pull }, now) =>
      since === shelf.cursor ? { ...withPull(shelf, pull), syncedAt: now[0] } : shelf,
    ),
    /** The server holds all the rows that a user who has left had pulled up to `cursor`. */
    rowsDropped: plain(
      (state, { payload: { userId, cursor } }: PayloadAction<{ userId: string; cursor: string | null }>) => {
        const shelf = state.shelves[userId];
        return shelf?.cursor === cursor ? withShelf(state, userId, parked(shelf)) : state;
      },
    ),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        signedIn,
        plain((state, { payload: { userId, email, displayName } }) => {
          const { [GUEST]: guest = EMPTY_SHELF, [userId]: own = EMPTY_SHELF, ...others } = state.shelves;
          const shelves = { [userId]: withGuestEdits(own, guest) };
          for (const [other, shelf] of Object.entries(others)) {
            const unsent = parked(shelf);
            if (unsent) shelves[other] = unsent;
          }
          // The name shows at once, and the first pull brings its stamp.
          const inherited = { ...state.inherited, profile: { ...state.inherited.profile, displayName } };
          return { ...state, session: { userId, email }, expired: null, shelves, inherited };
        }),
      )
      .addCase(
        signedOut,
        plain((state, { payload: { userId, expired } }) => {
          if (state.session?.userId !== userId) return state;
          // After an expiry the rows stay until the server has said that no restore made it lose them.
          const kept = expired ? shelfOf(state) : parked(shelfOf(state));
          return {
            ...withShelf(state, userId, kept),
            session: null,
            expired: expired ? state.session : null,
            inherited: {
              settings: forThisPlaceOnly(fieldsOf(state, 'settings', DEFAULT_SETTINGS)),
              profile: { signDialect: fieldsOf(state, 'profile', DEFAULT_PROFILE).signDialect },
            },
          };
        }),
      )
      .addCase(
        accountErased,
        plain((state, { payload }) => ({
          ...withShelf(state, payload.userId, undefined),
          expired: state.expired?.userId === payload.userId ? null : state.expired,
        })),
      ),
});
