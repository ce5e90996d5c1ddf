// The body of every refusal, and the codes that any route may give.
import { z } from 'zod';

export const refusalSchema = z.object({
  /** Stable, for the app to choose a caption by. */
  code: z.string(),
  /** In English, for developers and logs. */
  message: z.string(),
});

/** Each subject adds codes of its own. Only `signed_out` and `account_deleted` mean that a session has ended. */
export type CommonRefusalCode =
  | 'invalid_input'
  | 'signed_out'
  | 'account_deleted'
  | 'forbidden'
  | 'not_found'
  | 'too_large'
  | 'too_slow'
  | 'unsupported_type'
  | 'too_many_requests'
  | 'too_many_open'
  | 'unavailable'
  | 'disk_full'
  | 'server_error';
