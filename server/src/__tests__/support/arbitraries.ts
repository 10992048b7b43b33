import fc from 'fast-check';
import { z } from 'zod';

const AWKWARD_VALUES = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '_',
    '\\',
    `'; DROP TABLE users;--`,
    '🍜',
    'é'.repeat(300),
  ],
  ...['__proto__', 'constructor', 'NaN', '1e999', '+99:99', '2027-02-30', '0000-01-01T00:00:00Z'],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308, 5e-324, null, true, [], {}],
];
const awkward = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD_VALUES) },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

const instant = fc
  .oneof(
    fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2200, 0) - 1 }),
    fc.integer({ min: Date.UTC(2027, 0, 4), max: Date.UTC(2027, 0, 7) }),
  )
  .map((time) => new Date(time).toISOString());

function text(schema, field, known) {
  if (schema.format === 'date') return instant.map((each) => each.slice(0, 10));
  if (schema.format === 'date-time') return instant;
  const fitting = schema.pattern
    ? fc.stringMatching(new RegExp(schema.pattern))
    : fc.string({ minLength: schema.minLength, maxLength: schema.maxLength, unit: 'grapheme' });
  const hints = known[field] ?? (/id$/i.test(field) && known.id);
  return hints ? fc.oneof({ weight: 6, arbitrary: fc.constantFrom(...hints) }, fitting) : fitting;
}

function fitting(schema, field, known) {
  const inner = (part, name = field) => nearly(part, name, known);
  const { minimum = -1e6, maximum = 1e6 } = schema;
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map((part) => inner(part)));
  if (schema.type === 'string') return text(schema, field, known);
  if (schema.type === 'integer') return fc.integer({ min: minimum, max: maximum });
  if (schema.type === 'number') return fc.double({ min: minimum, max: maximum, noNaN: true });
  if (schema.type === 'boolean') return fc.boolean();
  if (schema.type === 'null') return fc.constant(null);
  if (schema.type === 'array') {
    return fc.array(inner(schema.items), { minLength: schema.minItems, maxLength: 4 });
  }
  if (!schema.properties) return awkward;
  const fields = Object.entries(schema.properties).map(([name, part]) => [name, inner(part, name)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
}

const nearly = (schema, field, known) =>
  fc.oneof({ weight: 12, arbitrary: fitting(schema, field, known) }, awkward);

const jsonSchemaOf = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

/**
 * Values that mostly fit a zod schema, with an awkward part here and there. `known` lists real
 * values by field name, so that requests get past look-ups; `known.id` serves every id.
 */
export const nearlyValid = (schema, known) => nearly(jsonSchemaOf(schema), '', known);

export function requestsFor({ schema = {} }, known) {
  const parts = ['params', 'querystring']
    .filter((part) => schema[part])
    .map((part) => [part, fitting(jsonSchemaOf(schema[part]), '', known)]);
  if (schema.body) parts.push(['body', nearlyValid(schema.body, known)]);
  return fc.record(Object.fromEntries(parts));
}
