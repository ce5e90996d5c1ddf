// Lets a test wait until polls are open on a server, without sleeping.
import type { TestServer } from './testServer';

/** Call it before opening them. Resolves once `count` more polls have subscribed and looked for changes. */
export function pollsOpened({ context }: TestServer, count = 1): Promise<void> {
  const { feed, db } = context;
  const { subscribe } = feed;
  let left = count;
  return new Promise((resolve) => {
    feed.subscribe = (userId, wake) => {
      if (--left === 0) {
        feed.subscribe = subscribe;
        // Starts behind the poll's own first query.
        setImmediate(
          () =>
            void db
              .selectFrom('meta')
              .selectAll()
              .execute()
              .then(() => resolve()),
        );
      }
      return subscribe(userId, wake);
    };
  });
}
