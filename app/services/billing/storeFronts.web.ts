// A browser has no store, except the local one of a demo server.
import type { StoreFront, StoreFronts } from './storeFront';

export function createStoreFronts(local: StoreFront): StoreFronts {
  return { choose: ({ stores }) => (stores.includes('local') ? local : 'phoneOnly'), subscribe() {} };
}
