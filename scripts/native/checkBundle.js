// Usage: node scripts/native/checkBundle.js BUNDLE_PATH, with the source map at BUNDLE_PATH.map.
const assert = require('node:assert/strict');
const {statSync} = require('node:fs');
const path = require('node:path');
const {readJson, readText} = require('./files');

const MAX_BYTE_COUNT = 5_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|node_modules\/(react-dom|react-native-web))\/|^src\/.*\.test\./;

const bundlePath = process.argv[2];
const byteCount = statSync(bundlePath).size;
const sources = readJson(`${bundlePath}.map`).sources.map(source =>
  path.relative('.', source),
);
const developmentSources = sources.filter(source =>
  DEVELOPMENT_SOURCE_PATTERN.test(source),
);

assert.ok(
  sources.includes('src/App.tsx'),
  `${bundlePath}.map does not list src/App.tsx, so its paths cannot be checked`,
);
assert.ok(
  developmentSources.length === 0,
  `${bundlePath} contains development code: ${developmentSources.join(', ')}`,
);
assert.ok(
  readText(bundlePath).includes('--color-primary'),
  `${bundlePath} lacks NativeWind's theme variables`,
);
assert.ok(
  byteCount <= MAX_BYTE_COUNT,
  `${bundlePath} has byteCount=${byteCount}, above MAX_BYTE_COUNT=${MAX_BYTE_COUNT}`,
);
