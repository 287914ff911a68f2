import { readdirSync, readFileSync } from 'node:fs';

const DATA_DIRECTORY = new URL('../../../data/conditions/', import.meta.url);

function readChapter(fileName) {
  return JSON.parse(readFileSync(new URL(fileName, DATA_DIRECTORY), 'utf8'));
}

const conditions = readdirSync(DATA_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.json'))
  .sort()
  .flatMap(readChapter);

const conditionsByCode = new Map(conditions.map(({ code, title }) => [code, { code, title }]));

/** @returns {{ code: string, title: string } | undefined} */
export function findConditionByCode(code) {
  return conditionsByCode.get(code);
}

/** @returns {{ code: string, title: string, aliases: string[] }[]} All conditions, by chapter. */
export function listConditions() {
  return conditions;
}
