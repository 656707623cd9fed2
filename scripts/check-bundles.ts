/** Checks the phone bundles that `expo export --source-maps` wrote to dist/. */
import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|scripts)\//;

function checkBundle(platform: string): void {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  const byteCount = statSync(bundlePath).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  assert.ok(
    sources.includes('/app/App.tsx'),
    `The ${platform} source map does not list /app/App.tsx.`,
  );
  assert.deepEqual(
    developmentSources,
    [],
    `The ${platform} bundle contains ${developmentSources.join(', ')}.`,
  );
  assert.ok(
    byteCount <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}.`,
  );
  console.log(
    `${platform}: ${byteCount} bytes, ${sources.length} modules, none from dev/, test/ or scripts/`,
  );
}

checkBundle('ios');
checkBundle('android');
