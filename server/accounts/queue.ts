// Runs costly work a few at a time, and refuses more when too much is waiting.
import { Refusal } from '../refusal';

const LONGEST_QUEUE = 500;

export function createQueue(atOnce: number) {
  let running = 0;
  const waiting: (() => void)[] = [];
  return async <Result>(work: () => Promise<Result>): Promise<Result> => {
    if (waiting.length >= LONGEST_QUEUE)
      throw new Refusal(503, 'unavailable', 'The server is busy. Try again.', 5);
    if (running < atOnce) running++;
    else await new Promise<void>((resolve) => waiting.push(resolve));
    try {
      return await work();
    } finally {
      const next = waiting.shift();
      if (next) next();
      else running--;
    }
  };
}
