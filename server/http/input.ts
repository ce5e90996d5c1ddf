// Refuses input that no route can use, before any schema or query sees it.
import type { FastifyInstance } from 'fastify';

import { Refusal } from '../refusal';

const DEEPEST = 16;

function check(value: unknown, depth: number): void {
  // PostgreSQL cannot store or compare the NUL character.
  if (typeof value === 'string' && value.includes('\0')) {
    throw new Refusal(400, 'invalid_input', 'Text may not hold the NUL character.');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth > DEEPEST) throw new Refusal(400, 'invalid_input', `JSON may nest ${DEEPEST} levels at most.`);
  for (const part of Object.values(value)) check(part, depth + 1);
}

export function guardInput(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, text, done) => {
    // Many clients name a content type even when they send no body.
    if (text === '') return done(null, undefined);
    void parseJson(request, text, (error, body: unknown) => {
      if (error) return done(error);
      try {
        check(body, 1);
      } catch (refusal) {
        return done(refusal as Refusal);
      }
      done(null, body);
    });
  });
  api.addHook('preValidation', async ({ params, query }) => check([params, query], 1));
}
