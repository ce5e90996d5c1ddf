// Turns whatever a request throws into a `{code, message}` answer.
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import type { CommonRefusalCode } from '@deaf-quran/core/api/refusal';

import { Refusal } from '../refusal';

const CODE_OF_STATUS: Record<number, CommonRefusalCode> = {
  403: 'forbidden',
  404: 'not_found',
  408: 'too_slow',
  413: 'too_large',
  414: 'too_large',
  415: 'unsupported_type',
  429: 'too_many_requests',
  431: 'too_large',
};

const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
/** Network errors, SQLite's lock and disk errors, and PostgreSQL's classes 08, 40, 53 and 57. */
const OUTAGE =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|SQLITE_(BUSY|IOERR)|(08|40|53|57)\w{3}$)/;
/** The errors that pg gives no code. */
const OUTAGE_MESSAGE = /Connection terminated|not queryable|timeout exceeded when|Query read timeout/;
const LONGEST_MESSAGE = 300;

export const refusalOfStatus = (status: number, message: string) =>
  new Refusal(status, CODE_OF_STATUS[status] ?? 'invalid_input', message.slice(0, LONGEST_MESSAGE));

function refusalOf(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const { code = '', statusCode = 500, message } = error;
  if (statusCode >= 400 && statusCode < 500) return refusalOfStatus(statusCode, message);
  if (DISK_FULL.test(code)) {
    return new Refusal(507, 'disk_full', 'The server has no room to save this. Try again later.', 60);
  }
  if (OUTAGE.test(code) || OUTAGE_MESSAGE.test(message)) {
    return new Refusal(503, 'unavailable', 'The server cannot reach its data just now. Try again.', 2);
  }
  return new Refusal(500, 'server_error', 'The server failed. Try again.');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error);
  const { status, code, message, retryAfterSeconds } = refusal;
  if (status >= 500 && refusal !== (error as Error)) request.log.error({ err: error, req: request }, message);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  // As text, so that a route's own response schemas play no part.
  void reply
    .code(status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(JSON.stringify({ code, message }));
}
