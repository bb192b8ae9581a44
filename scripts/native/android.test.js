const assert = require('node:assert/strict');
const {test} = require('node:test');
const {
  ANDROID_DIRECTORY,
  findMatches,
  listMissing,
  listNativeFiles,
} = require('./files');

const RESOURCE_FILE_PATTERN =
  /\/res\/(drawable|layout|mipmap|xml)[^/]*\/(\w+)\./;

const xmlFiles = listNativeFiles(/\.xml$/);
const kotlinFiles = listNativeFiles(/\.kt$/);

test('every referenced Android resource is defined', () => {
  const definitions = [
    ...listNativeFiles(RESOURCE_FILE_PATTERN).map(filePath =>
      filePath.match(RESOURCE_FILE_PATTERN).slice(1).join('/'),
    ),
    ...findMatches(
      listNativeFiles(/\/values\/.*\.xml$/),
      /<(color|string|style) name="(\w+)"/g,
    ),
    ...findMatches(xmlFiles, /@\+(id)\/(\w+)/g),
  ];
  const references = [
    // Names that start with abc_ belong to AppCompat.
    ...findMatches(xmlFiles, /@(\w+)\/(?!abc_)(\w+)/g),
    ...findMatches(kotlinFiles, /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
    ...findMatches(
      ['src/lib/native/notifications.ts'],
      /smallIcon: '(\w+)'/g,
    ).map(name => `drawable/${name}`),
  ];

  assert.deepEqual(listMissing(references, definitions), []);
});

test('every class in the Android manifest has a source file', () => {
  const expectedFiles = findMatches(
    [`${ANDROID_DIRECTORY}/AndroidManifest.xml`],
    /android:name="\.([\w.]+)"/g,
  ).map(
    name =>
      `${ANDROID_DIRECTORY}/java/app/weekvoice/${name.replaceAll('.', '/')}.kt`,
  );

  assert.deepEqual(listMissing(expectedFiles, kotlinFiles), []);
});

for (const language of ['de', 'hu']) {
  test(`every Android string has a translation for language=${language}`, () => {
    const listNames = directory =>
      findMatches(
        [`${ANDROID_DIRECTORY}/res/${directory}/strings.xml`],
        /<string name="(\w+)">/g,
      );

    assert.deepEqual(listNames(`values-${language}`), listNames('values'));
  });
}
