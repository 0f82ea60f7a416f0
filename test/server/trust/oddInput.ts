import fc from 'fast-check';

const nested = (depth: number) => JSON.parse(`${'[{"a":'.repeat(depth)}0${'}]'.repeat(depth)}`);

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00b', '\u202e', 'e\u0301'.repeat(20), '👩‍⚕️', '\r\n', 'ﷺ'.repeat(40)],
  ...["'; drop table tickets; --", '<script>', '%', '%00', '../..', '__proto__', 'constructor', '{{card}}', '$1'],
  ...['a\ud800@praxis.example', 'x'.repeat(101), '9'.repeat(5000), '-1', '1e309', 'NaN', 'null'],
];
const DAYS = ['1900-01-01', '2199-12-31', '0000-00-00', '9999-12-31', '2027-02-29', '2027-03-28', '2027-10-31'];
const TIMES = ['00:00', '24:00', '24:01', '02:30', '23:59'];
const INSTANTS = ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999-23:59', '1970-01-01T00:00:00Z'];
const NUMBERS = [0, -1, 0.5, 1e-320, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308];
const SHAPES = [null, true, [], {}, [null], [[]], {toString: 1}, {length: 1e9}, nested(500), Array(5000).fill(0)];

const oddText = fc.oneof(fc.constantFrom(...TEXTS), fc.string({unit: 'binary', maxLength: 30}));

export const anythingOdd = fc.oneof(
  oddText,
  fc.constantFrom(...DAYS, ...TIMES, ...INSTANTS, ...NUMBERS),
  fc.constantFrom(...SHAPES),
  fc.jsonValue({maxDepth: 3}),
);

/** Mostly of the right type and at the edge of what the schema allows, so that it gets as far as the handler. */
export function oddFor(schema, name: string): fc.Arbitrary<unknown> {
  return fc.oneof({weight: 4, arbitrary: edgeOf(schema, name)}, {weight: 1, arbitrary: anythingOdd});
}

function edgeOf(schema, name: string): fc.Arbitrary<unknown> {
  const {anyOf, type, properties, items, minimum = 0, maximum = 1e6, maxLength = 10} = schema;
  if (anyOf) return fc.oneof(...anyOf.map(one => edgeOf(one, name)));
  if (schema.enum ?? 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer' || type === 'number') return fc.constantFrom(minimum, maximum, minimum, maximum, ...NUMBERS);
  if (type === 'array') return fc.array(edgeOf(items, name), {maxLength: 3});
  if (properties)
    return fc.record(Object.fromEntries(Object.keys(properties).map(key => [key, edgeOf(properties[key], key)])));
  if (type === 'object') return fc.dictionary(fc.constantFrom('allergies', 'since', 'constructor', '\0'), anythingOdd);
  if (type !== 'string') return fc.constant(null);
  if (schema.format === 'date-time') return fc.constantFrom(...INSTANTS);
  if (/^(from|until|day)$|Date$|Time$/.test(name)) return fc.constantFrom(...DAYS, ...TIMES);
  return fc.oneof({weight: 4, arbitrary: oddText}, {weight: 1, arbitrary: fc.constant('𝕎'.repeat(maxLength))});
}
