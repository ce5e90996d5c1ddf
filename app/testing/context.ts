// A task context with the real store over stand-in services.
import { randomUUID } from 'node:crypto';

import { createStore } from '../store/store';

import { fakeClock, fakeLifecycle, fakeStorage } from './device';

interface Parts {
  /** Pass an earlier context's storage to restart the app. */
  storage?: ReturnType<typeof fakeStorage>;
  clock?: ReturnType<typeof fakeClock>;
  lifecycle?: ReturnType<typeof fakeLifecycle>;
  newId?: () => string;
}

/** Await `loaded` before dispatching, as tasks do. */
export function testContext({
  storage = fakeStorage(),
  clock = fakeClock(),
  lifecycle = fakeLifecycle(),
  newId = randomUUID,
}: Parts = {}) {
  return { ...createStore(storage, { clock, newId }), storage, clock, lifecycle };
}

export type TestContext = ReturnType<typeof testContext>;
