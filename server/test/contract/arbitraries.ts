import fc from 'fast-check';
import { resolveSchema, type Schema } from './operations.js';

export const EDGE_STRINGS = [
  '',
  ' ',
  'text',
  '\u0000',
  '\ud800',
  '😀',
  "'; --",
  '<script>',
  '%',
  '__proto__',
  'KE',
  'ZZ',
  'a@example.com',
  '00000000-0000-0000-0000-000000000000',
];
const EDGE_TIMES = [
  '2026-03-14T09:00:00Z',
  '2026-03-14t09:00:00.123456789z',
  '2026-03-14 09:00:00+03:00',
  '2026-03-14T09:00:00',
  '2026-03-14T09:00:00+23:59',
  '2026-03-14T09:00:00+03',
  '2026-02-30T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '0000-01-01T00:00:00Z',
  '0001-01-01T00:00:00+14:00',
  '9999-12-31T23:59:59-12:00',
];

/** Values of the schema's own type, at and around its limits. */
function createTypedArbitrary(schema: Schema): fc.Arbitrary<unknown> {
  const {
    minimum = 0,
    maximum = Number.MAX_VALUE,
    maxLength = 43,
    properties = {},
    items = {},
  } = schema;
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createInputArbitrary));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.format === 'date-time') return fc.constantFrom(...EDGE_TIMES);

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(properties).map(
        ([name, field]) => [name, createInputArbitrary(field)] as const,
      );
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createInputArbitrary(items), { maxLength: 3 });
    case 'string':
      // "KE" is valid as free text and as a country, so that many requests reach the handler.
      return fc.oneof(
        fc.constant('KE'),
        fc.constantFrom(...EDGE_STRINGS, 'a'.repeat(maxLength), '😀'.repeat(maxLength)),
      );
    case 'integer':
      return fc.constantFrom(minimum, minimum + 1, maximum);
    case 'number':
      return fc.constantFrom(minimum, maximum, 0, Number.MIN_VALUE, 36.8);
    default:
      return fc.constantFrom(true, false, null);
  }
}

/** Mostly boundary values for the schema, and sometimes any JSON value. */
export function createInputArbitrary(schema: Schema): fc.Arbitrary<unknown> {
  return fc.oneof(
    { weight: 15, arbitrary: createTypedArbitrary(resolveSchema(schema)) },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
}
