import fc from 'fast-check';
import { resolveReference } from './operations.js';

// Syntax of SQL, LIKE, tsquery, regular expressions and JSON, and Unicode that folding changes.
const SPECIAL_FRAGMENTS = [
  ...'\'"\\%_&|!():*<>[]{}$;,.-/ \n',
  ...['İ', 'ß', 'ﷺ', '％', '⁹', '🩺', '\u0301', '\u200b', '\u202e', '\uffff', '\u0001'],
  ...['__proto__', 'constructor', 'null', 'the', 'warfarin', '2.5mg'],
];

const textFragment = fc.oneof(
  fc.constantFrom(...SPECIAL_FRAGMENTS),
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 3 }),
);

// Built once, because fc.string scans every grapheme range to construct an arbitrary of this unit.
const unusualText = fc.string({ unit: textFragment, minLength: 1 });

function repeatToLength(text, length) {
  const codePoints = [...text];
  return Array.from({ length }, (_value, index) => codePoints[index % codePoints.length]).join('');
}

function buildStringArbitrary({ format, pattern, minLength = 0, maxLength = 100 }) {
  if (format === 'date-time') {
    return fc.nat().map((seconds) => new Date(seconds * 1000).toISOString());
  }
  if (pattern) {
    return fc.stringMatching(new RegExp(pattern));
  }
  return fc
    .tuple(unusualText, buildIntegerArbitrary({ minimum: minLength, maximum: maxLength }))
    .map(([text, length]) => repeatToLength(text, length));
}

function buildIntegerArbitrary({ minimum, maximum }) {
  return fc.oneof(fc.constantFrom(minimum, maximum), fc.integer({ min: minimum, max: maximum }));
}

function buildObjectArbitrary({ properties, required = [] }, knownValues) {
  const entries = Object.entries(properties).map(([name, schema]) => {
    const generatedValue = buildSchemaArbitrary(schema, knownValues);
    if (!(name in knownValues)) {
      return [name, generatedValue];
    }
    const knownValue = { arbitrary: fc.constant(knownValues[name]), weight: 4 };
    return [name, fc.oneof(knownValue, generatedValue)];
  });
  return fc.record(Object.fromEntries(entries), { requiredKeys: required, noNullPrototype: true });
}

/**
 * Generates unusual values that satisfy a schema in openapi.yaml. A property that `knownValues`
 * names usually takes that value, so that requests refer to rows that exist.
 */
export function buildSchemaArbitrary(schemaOrReference, knownValues) {
  const schema = resolveReference(schemaOrReference);
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  const buildersByType = {
    null: () => fc.constant(null),
    boolean: () => fc.boolean(),
    integer: () => buildIntegerArbitrary(schema),
    string: () => buildStringArbitrary(schema),
    array: () => fc.array(buildSchemaArbitrary(schema.items, knownValues), { maxLength: 5 }),
    object: () => buildObjectArbitrary(schema, knownValues),
  };
  return fc.oneof(...[schema.type].flat().map((type) => buildersByType[type]()));
}

/** Replaces one property of each generated object with any JSON value. */
export function buildInvalidObjectArbitrary(schema, knownValues) {
  const invalidValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('', '\0', -1, 1e30),
  );
  return fc
    .tuple(
      buildSchemaArbitrary(schema, knownValues),
      fc.constantFrom(...Object.keys(schema.properties), '__proto__'),
      invalidValue,
    )
    .map(([object, name, value]) => ({ ...object, [name]: value }));
}
