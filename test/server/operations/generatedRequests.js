import fc from 'fast-check';

const toCursor = key => Buffer.from(JSON.stringify(key)).toString('base64url');

const ODD_TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '\ud800',
  'x\udfffy',
  '%',
  '%00',
  '..',
  '__proto__',
  "'; --",
  '\\',
  '@',
  '1e999',
  '-1',
  '99999999999999999999',
  '2025-02-30',
  '0000-00-00',
  '9999-12-31',
  '+275760-09-13T00:00:00.000Z',
  '0000-01-01T00:00:00.000Z',
  '-000001-01-01T00:00:00.000Z',
  '2026-01-01',
  '2026-01-01T00:00:00.000Z',
  'x'.repeat(3000),
  '語'.repeat(99),
  'ﷺ'.repeat(100),
];

const oddText = fc.oneof(
  fc.constantFrom(...ODD_TEXTS),
  fc.string({unit: 'binary'}),
);
const oddNumber = fc.constantFrom(
  0,
  -1,
  0.5,
  2 ** 31 - 1,
  -(2 ** 31),
  2 ** 53,
  1e308,
);
const oddValue = fc.oneof(oddText, oddNumber, fc.jsonValue({maxDepth: 2}));
const damagedCursor = fc
  .array(fc.oneof(oddText, oddNumber, fc.constant('abc')), {
    minLength: 1,
    maxLength: 4,
  })
  .map(toCursor);
const brokenJson = fc.constantFrom(
  '{',
  'null',
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  '{"__proto__":{}}',
);

const mostly = (usual, odd) =>
  fc.oneof({arbitrary: usual, weight: 4}, {arbitrary: odd, weight: 1});

// Mostly what the schema allows, so that requests get past validation to the code behind it.
const valueFor = (schema, knownIds, name = '') => {
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([key, field]) => [
      key,
      mostly(valueFor(field, knownIds, key), oddValue),
    ]);
    return fc.record(Object.fromEntries(fields), {
      requiredKeys: schema.required ?? [],
    });
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (schema.items) {
    return fc.array(mostly(valueFor(schema.items, knownIds, 'id'), oddValue));
  }
  if (name === 'cursor') {
    return damagedCursor;
  }
  if (/id$/i.test(name)) {
    return fc.constantFrom(...knownIds);
  }
  return (
    {boolean: fc.boolean(), integer: fc.integer({min: 1, max: 100})}[
      schema.type
    ] ?? oddText
  );
};

const asText = value =>
  typeof value === 'string' ? value : JSON.stringify(value);
const encode = value => encodeURIComponent(asText(value).toWellFormed());

/** Requests for one Fastify route, as `{method, path, body}`. */
export const requestsFor = ({method, url, schema}, knownIds) => {
  const part = name =>
    schema[name]?.properties
      ? valueFor(schema[name], knownIds)
      : fc.constant({});
  const json = mostly(part('body'), oddValue).map(value =>
    JSON.stringify(value),
  );
  return fc
    .tuple(part('params'), part('querystring'), mostly(json, brokenJson))
    .map(([params, query, body]) => {
      const search = Object.entries(query).map(
        ([key, value]) => `${key}=${encode(value)}`,
      );
      const path = url.replace(/:(\w+)/g, (_, key) => encode(params[key]));
      return {
        method,
        path: `${path}?${search.join('&')}`,
        body: method === 'GET' ? undefined : body,
      };
    });
};

/** What a socket might emit, as `[event, ...arguments]`. */
export const socketMessages = knownIds =>
  fc.tuple(
    fc.constantFrom('join', 'leave'),
    fc.oneof(
      oddValue,
      fc
        .tuple(
          fc.constantFrom('day:', 'product:'),
          fc.oneof(oddText, fc.constantFrom(...knownIds)),
        )
        .map(parts => parts.join('')),
    ),
  );
