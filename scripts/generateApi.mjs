// Writes api/generated/ from server/openapi.yaml.
import { readFile, writeFile } from 'node:fs/promises';
import generateTypes, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { parse } from 'yaml';

const HEADER = '// Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems', 'pattern'];

async function writeGeneratedFile(fileName, source) {
  const filepath = `api/generated/${fileName}`;
  const options = { ...(await resolveConfig(filepath)), filepath };
  await writeFile(filepath, await format(HEADER + source, options));
}

function selectLimits(schema) {
  const entries = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

// JSON.stringify omits each schema for which selectValue returns undefined.
function buildExport(exportName, schemas, selectValue) {
  const entries = Object.entries(schemas).map(([name, schema]) => [name, selectValue(schema)]);
  return `export const ${exportName} = ${JSON.stringify(Object.fromEntries(entries))};\n\n`;
}

const apiSpec = parse(await readFile('server/openapi.yaml', 'utf8'));
const { schemas } = apiSpec.components;

await writeGeneratedFile(
  'constraints.js',
  buildExport('ENUMS', schemas, (schema) => schema.enum) +
    buildExport('LIMITS', schemas, selectLimits),
);
await writeGeneratedFile('schema.d.ts', astToString(await generateTypes(apiSpec)));
