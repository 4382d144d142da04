// Checks the output of `npm run export:native`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const MAX_BUNDLE_BYTES = 7_000_000;
/** Four weights of Poppins, two of them also in italics, and Ionicons. */
const FONT_COUNT = 7;
const DEVELOPMENT_SOURCE_PATTERN = /mobile\/(dev|test)\/|\.test\.tsx?$/;

const outputDirectory = join(import.meta.dirname, '../dist');

function readJson(relativePath) {
  return JSON.parse(readFileSync(join(outputDirectory, relativePath), 'utf8'));
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { size } = statSync(join(outputDirectory, bundle));
  const appSources = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );

  assert(
    appSources.some((source) => source.endsWith('mobile/src/App.tsx')),
    `The ${platform} source map does not list the app`,
  );
  assert.deepEqual(
    appSources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, FONT_COUNT);
  assert(
    size < MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${FONT_COUNT} fonts, nothing from dev/ or test/`,
  );
}
