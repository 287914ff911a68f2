// Exports the production Hermes bundles to dist/, and checks their size and their sources.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { RELEASE_ENVIRONMENT, reportResult } from './releaseChecks.mjs';

const OUTPUT_DIRECTORY = 'dist';
const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 7;
const MAX_ASSETS_MB = 1.5;
const DEV_SOURCE_PATTERN = /^\/?(dev|e2e|server|test)\//;

function readJson(fileName) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, 'utf8'));
}

function getSizeMb(fileName) {
  return statSync(`${OUTPUT_DIRECTORY}/${fileName}`).size / BYTES_PER_MB;
}

function checkSize(label, sizeMb, maxSizeMb) {
  reportResult(sizeMb <= maxSizeMb, `${label}: ${sizeMb.toFixed(2)} MB, limit ${maxSizeMb} MB`);
}

execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...RELEASE_ENVIRONMENT, ...process.env },
  stdio: 'inherit',
});

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const assetsMb = assets.reduce((totalMb, { path }) => totalMb + getSizeMb(path), 0);
  const { sources } = readJson(`${bundle}.map`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));

  checkSize(`${platform} bundle`, getSizeMb(bundle), MAX_BUNDLE_MB);
  checkSize(`${platform} assets`, assetsMb, MAX_ASSETS_MB);
  reportResult(sources.includes('/index.js'), `${platform} entry point: index.js`);
  reportResult(devSources.length === 0, `${platform} dev sources: [${devSources.join(', ')}]`);
}
