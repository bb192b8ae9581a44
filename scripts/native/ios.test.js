const assert = require('node:assert/strict');
const {existsSync, readdirSync} = require('node:fs');
const path = require('node:path');
const {test} = require('node:test');
const xcode = require('xcode');
const {
  findMatches,
  listMissing,
  listNativeFiles,
  readJson,
} = require('./files');

const PROJECT_PATH = 'ios/Weekvoice.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Weekvoice/Info.plist';

const {project} = xcode.project(PROJECT_PATH).parseSync().hash;
const objects = Object.assign({}, ...Object.values(project.objects));
const swiftFiles = listNativeFiles(/\.swift$/);

/** Returns the files that the group or file reference `id` covers, as `{id, filePath}`. */
const listReferences = (id, directory) => {
  const object = objects[id];
  const filePath = path.join(
    directory,
    (object.path ?? '').replaceAll('"', ''),
  );
  if (object.sourceTree !== '"<group>"' || filePath === 'ios/Pods') {
    return [];
  }
  return object.children
    ? object.children.flatMap(({value}) => listReferences(value, filePath))
    : [{id, filePath}];
};

const references = listReferences(objects[project.rootObject].mainGroup, 'ios');

const listStringKeys = filePath =>
  findMatches([filePath], /^"([^"]+)" = "[^"]+";$/gm);

test('every object id in the Xcode project is defined', () => {
  const ids = findMatches([PROJECT_PATH], /\b([0-9A-F]{24})\b/g);

  assert.deepEqual(listMissing(ids, Object.keys(objects)), []);
});

test('every file that the Xcode project names exists', () => {
  const filePaths = [
    ...references.map(({filePath}) => filePath),
    ...findMatches(
      [PROJECT_PATH],
      /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g,
    ).map(filePath => `ios/${filePath}`),
  ];

  assert.deepEqual(
    filePaths.filter(filePath => !existsSync(filePath)),
    [],
  );
});

test('every iOS source file is compiled by a target', () => {
  const compiledIds = Object.values(objects)
    .filter(object => object.isa === 'PBXSourcesBuildPhase')
    .flatMap(phase => phase.files.map(({value}) => objects[value].fileRef));
  const compiledFiles = references
    .filter(({id}) => compiledIds.includes(id))
    .map(({filePath}) => filePath);

  assert.deepEqual(
    listMissing(listNativeFiles(/\.(swift|mm)$/), compiledFiles),
    [],
  );
});

test('every image in an asset catalog exists', () => {
  const imagePaths = listNativeFiles(/Contents\.json$/).flatMap(filePath =>
    (readJson(filePath).images ?? []).map(({filename}) =>
      path.join(path.dirname(filePath), filename),
    ),
  );

  assert.deepEqual(listMissing(imagePaths, listNativeFiles(/\.png$/)), []);
});

test('every named color and image is in an asset catalog', () => {
  const usedNames = [
    ...findMatches(swiftFiles, /\bColor\("(\w+)"\)/g),
    ...findMatches(
      listNativeFiles(/\.storyboard$/),
      /<(?:image|namedColor) name="(\w+)"/g,
    ),
  ];
  const assetNames = listNativeFiles(/\.(color|image)set$/).map(
    directory => path.parse(directory).name,
  );

  assert.deepEqual(listMissing(usedNames, assetNames), []);
});

test('Info.plist registers every bundled font', () => {
  assert.deepEqual(
    findMatches([INFO_PLIST_PATH], /<string>(.+\.ttf)</g),
    readdirSync('assets/fonts').sort(),
  );
});

test('the iOS version equals the version in package.json', () => {
  const versions = findMatches([PROJECT_PATH], /MARKETING_VERSION = (.+);/g);

  assert.deepEqual([...new Set(versions)], [readJson('package.json').version]);
});

test('the entitlements, Swift and TypeScript name the same App Group', () => {
  const [expectedId, ...usedIds] = findMatches(
    [
      'ios/Shared/AppGroup.entitlements',
      'ios/Shared/AppGroup.swift',
      'src/lib/native/ideaFiles.ts',
    ],
    /\b(group\.[\w.]+)/g,
  );

  assert.deepEqual(usedIds, [expectedId, expectedId]);
});

for (const language of ['en', 'de', 'hu']) {
  test(`every iOS permission prompt has a text for language=${language}`, () => {
    assert.deepEqual(
      listStringKeys(`ios/Weekvoice/${language}.lproj/InfoPlist.strings`),
      findMatches([INFO_PLIST_PATH], /<key>(\w+UsageDescription)</g),
    );
  });

  test(`every Swift string has a text for language=${language}`, () => {
    const usedKeys = findMatches(
      swiftFiles,
      /(?:localized: |[tT]itle: |[dD]ialog: |Resource = |DisplayName\(|description\()"([^"]+)"/g,
    );
    const keys = listStringKeys(
      `ios/Shared/${language}.lproj/Localizable.strings`,
    );

    assert.deepEqual(listMissing(usedKeys, keys), []);
  });
}
