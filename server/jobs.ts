// Periodic work. With several servers on one database, one of them takes each turn.
import { clearInterval, setInterval } from 'node:timers';

import type { Db } from './database/schema';
import type { Log } from './log';

const CHECK_EVERY_MS = 30_000;

export interface Jobs {
  /** Runs soon after start if it is due, then every `everyMs` (30 s at least). A failure is logged. */
  add(name: string, everyMs: number, run: () => Promise<unknown>): void;
  /** Runs those that are due by the context's clock. Tests call it, since their server starts no timer. */
  runDue(): Promise<void>;
  start(): void;
  /** Waits for a job in progress. */
  stop(): Promise<void>;
}

export function createJobs(db: Db, now: () => number, log: Log): Jobs {
  const jobs: { name: string; everyMs: number; run: () => Promise<unknown> }[] = [];
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;

  function takeTurn(name: string, everyMs: number) {
    const startedAt = now();
    return db
      .insertInto('jobs')
      .values({ name, startedAt })
      .onConflict((conflict) =>
        conflict
          .column('name')
          .doUpdateSet({ startedAt })
          .where('jobs.startedAt', '<=', startedAt - everyMs),
      )
      .returning('name')
      .executeTakeFirst();
  }

  async function runEach(): Promise<void> {
    for (const { name, everyMs, run } of jobs) {
      try {
        if (await takeTurn(name, everyMs)) await run();
      } catch (err) {
        log.error({ err, job: name }, 'A periodic job failed');
      }
    }
  }

  const runDue = () => (running ??= runEach().finally(() => (running = undefined)));

  return {
    add: (name, everyMs, run) => void jobs.push({ name, everyMs, run }),
    runDue,
    start() {
      timer = setInterval(runDue, CHECK_EVERY_MS);
      void runDue();
    },
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
