import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

const SOURCE_DIRECTORIES = ['../../text/search/', '../../../data/'].map(
  (path) => new URL(path, import.meta.url),
);

function computeIndexVersion() {
  const hash = createHash('sha256');
  for (const directory of SOURCE_DIRECTORIES) {
    const paths = readdirSync(directory, { recursive: true });
    for (const path of paths.filter((name) => /\.js(on)?$/.test(name)).sort()) {
      hash.update(readFileSync(new URL(path, directory)));
    }
  }
  return hash.digest().readInt32BE();
}

/** A hash of the tokenizer and the lists, so that a change to either needs no manual increment. */
export const INDEX_VERSION = computeIndexVersion();
