import { readdirSync, readFileSync } from 'node:fs';
import { load } from 'js-yaml';

const CONTENT_DIRECTORY = new URL('./content/', import.meta.url);

function readYamlFile(path) {
  return load(readFileSync(new URL(path, CONTENT_DIRECTORY), 'utf8'));
}

export function readSampleContent() {
  const queryFileNames = readdirSync(new URL('queries', CONTENT_DIRECTORY));
  return {
    users: [...readYamlFile('members.yaml'), ...readYamlFile('applicants.yaml')],
    categories: readYamlFile('categories.yaml'),
    queries: queryFileNames
      .filter((fileName) => fileName.endsWith('.yaml'))
      .map((fileName) => readYamlFile(`queries/${fileName}`))
      .flatMap(({ category, queries }) => queries.map((query) => ({ ...query, category }))),
    hubItems: readYamlFile('hub-items.yaml'),
    cpdRecords: readYamlFile('cpd-records.yaml'),
  };
}
