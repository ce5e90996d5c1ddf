// A device store written by release 1.0 in a browser. Every later release must open it whole; never edit the fixture.
import { expect, test } from 'vitest';

import { testContext } from '../../testing/context';
import { fakeClock, fakeStorage } from '../../testing/device';
import release1 from '../../testing/fixtures/deviceStore-1.0.json';
import { selectSaved } from '../downloads';
import { selectFavorites, selectPosition, selectProfile, selectSession, selectSettings } from '../library';
import { selectIsPro } from '../pro';
import { selectMailbox } from '../support';
import { selectSyncStatus } from '../syncStatus';

import { KEY_PREFIX } from './savedSlice';

const WRITTEN_AT = Date.UTC(2027, 0, 6, 8);

test('the store of release 1.0 opens whole', async () => {
  const storage = fakeStorage(new Map(Object.entries(release1)));
  const { store, loaded, flush } = testContext({ storage, clock: fakeClock(WRITTEN_AT) });
  await loaded;
  await flush();
  const state = store.getState();

  expect(state.notices.queue).toEqual([]);
  for (const [key, text] of Object.entries(release1)) {
    expect(state[key.slice(KEY_PREFIX.length)], key).toMatchObject(JSON.parse(text).state);
  }
  expect(selectSession(state)?.email).toBe('maryam@example.org');
  expect(selectProfile(state)).toEqual({ displayName: 'مريم', signDialect: 'esl' });
  expect(selectFavorites(state).map(({ ref }) => ref)).toEqual(['112:4', '112:2', '112:1']);
  expect(selectPosition(state)).toEqual({ surah: 112, ayah: 1 });
  expect(selectSettings(state)).toMatchObject({ fontSize: 30, asrAlert: false, ishaAlert: true });
  expect(selectSyncStatus(state).unsent).toBe(2);
  expect(selectIsPro(state, WRITTEN_AT)).toBe(true);
  expect(Object.values(selectSaved(state))).toMatchObject([{ media: { surah: 103 }, cues: { length: 3 } }]);
  expect(selectMailbox(state).tickets).toMatchObject([{ message: 'The video stops halfway.' }]);
});
