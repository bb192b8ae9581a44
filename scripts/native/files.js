// Paths are relative to the repository's root, which is the working directory.
const {readdirSync, readFileSync} = require('node:fs');
const path = require('node:path');

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORIES = [
  'ios/Weekvoice',
  'ios/Shared',
  'ios/ShareExtension',
  'ios/WidgetExtension',
];

const readText = filePath => readFileSync(filePath, 'utf8');
const readJson = filePath => JSON.parse(readText(filePath));

/** Returns the paths in the native projects' source directories that match `pattern`. */
const listNativeFiles = pattern =>
  [ANDROID_DIRECTORY, ...IOS_DIRECTORIES]
    .flatMap(directory =>
      readdirSync(directory, {recursive: true}).map(name =>
        path.join(directory, name),
      ),
    )
    .filter(filePath => pattern.test(filePath));

/** Returns each match of `pattern` in the files, as its groups joined by a slash. */
const findMatches = (filePaths, pattern) =>
  filePaths.flatMap(filePath =>
    [...readText(filePath).matchAll(pattern)].map(match =>
      match.slice(1).join('/'),
    ),
  );

const listMissing = (expectedItems, actualItems) =>
  expectedItems.filter(item => !actualItems.includes(item));

module.exports = {
  ANDROID_DIRECTORY,
  findMatches,
  listMissing,
  listNativeFiles,
  readJson,
  readText,
};
