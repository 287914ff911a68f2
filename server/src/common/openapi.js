import { readFileSync } from 'node:fs';
import { load } from 'js-yaml';

export const apiSpec = load(readFileSync(new URL('../../openapi.yaml', import.meta.url), 'utf8'));

/** Every operation in openapi.yaml, with its `method`, `path` and `access` level. */
export const operations = Object.entries(apiSpec.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    access: operation['x-access'],
  })),
);
