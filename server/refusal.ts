// The two errors that are meant to be read: a route's refusal, and a problem that the operator must fix.

/** Throw it from a route, and the caller gets `{code, message}` with this status. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Sent as the Retry-After header. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

/** Ends a command with its message as the one line printed. */
export class OperatorError extends Error {}
