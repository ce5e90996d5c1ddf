// A request that failed, in the one shape that axios and tus errors are both turned into.
export class Refusal extends Error {
  constructor(
    /** 0 where the server could not be reached. */
    readonly status: number,
    readonly code = '',
  ) {
    super(`${status} ${code}`);
  }
}

const DISK_FULL = 507;

/** Trying again unchanged may succeed. */
export function isPassing(error: unknown): boolean {
  if (!(error instanceof Refusal)) return false;
  return [0, 408, 429].includes(error.status) || (error.status >= 500 && error.status !== DISK_FULL);
}
