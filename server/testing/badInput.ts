// Bad input for any route: broken bodies, and its own schema's example with one value made extreme.

export interface JsonSchema {
  type?: string;
  format?: string;
  enum?: unknown[];
  minimum?: number;
  minLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

const nested = (depth: number) => '['.repeat(depth) + ']'.repeat(depth);

/** No route may accept these. */
export const BROKEN_BODIES = {
  oversized: JSON.stringify({ text: 'x'.repeat(600_000) }),
  'deeply nested': `{"value":${nested(30_000)}}`,
  'cut short': '{"email":"a',
  'not JSON': 'email=a&password=b',
  poisoned: '{"__proto__":{"isAdmin":true}}',
  'with NUL': '{"id":"a\\u0000"}',
};

const EXTREMES = [null, -1, 0.5, 2 ** 53 - 1, '', '\ud800', 'x'.repeat(20_000), Array(15_000).fill({})];

export const BAD_PARAMS = ['%00', '%zz', '..%2f..%2fx', '-1', '9'.repeat(20), 'x'.repeat(2000)];

const FORMATS: Record<string, string> = {
  uuid: '00000000-0000-4000-8000-000000000001',
  'date-time': '2026-01-01T00:00:00Z',
};

function exampleOf(schema: JsonSchema, name = ''): unknown {
  const [choice] = schema.anyOf ?? schema.oneOf ?? [];
  if (choice) return exampleOf(choice, name);
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'array') return [exampleOf(schema.items ?? {})];
  if (schema.type === 'boolean') return false;
  if (schema.type === 'integer' || schema.type === 'number') return Math.max(schema.minimum ?? 1, 1);
  if (schema.type === 'object') {
    const properties = Object.entries(schema.properties ?? {});
    return Object.fromEntries(properties.map(([key, part]) => [key, exampleOf(part, key)]));
  }
  if (name === 'email') return 'someone@example.org';
  return FORMATS[schema.format ?? ''] ?? '1'.repeat(schema.minLength ?? 8);
}

function* variationsOf(value: unknown): Generator<unknown> {
  yield* EXTREMES;
  if (Array.isArray(value)) {
    for (const variation of variationsOf(value[0])) yield [variation];
  } else if (typeof value === 'object' && value) {
    for (const [key, part] of Object.entries(value)) {
      for (const variation of variationsOf(part)) yield { ...value, [key]: variation };
    }
  }
}

/** A route may accept some of these, but must not fail on any. */
export const extremeBodies = (schema: JsonSchema) =>
  [...variationsOf(exampleOf(schema)), exampleOf(schema)].map((body) => JSON.stringify(body));
