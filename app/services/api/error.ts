// The one error that a call to our server throws. Free of axios, so that any layer may import it.
export class ApiError extends Error {
  /** Whether the same request may succeed later. */
  readonly retryable: boolean;

  constructor(
    /** 0 when no answer came. */
    readonly status: number,
    /** The server's refusal code, or `offline`, `cancelled` or `unexpected`. */
    readonly code: string,
    message: string = code,
    /** How long the server asked us to wait. */
    readonly retryAfterMs: number = 0,
  ) {
    super(message);
    this.name = 'ApiError';
    this.retryable = status === 0 || status === 408 || status === 429 || status >= 500;
  }
}
