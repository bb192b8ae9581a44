// Reads what check-projects.sh has generated in build/native.
const assert = require('node:assert/strict');
const {existsSync, readdirSync} = require('node:fs');
const {test} = require('node:test');
const {findMatches, listNativeFiles, readJson} = require('./files');

const CODEGEN_DIRECTORY = 'build/native/codegen';
const UNLINKED_LIBRARIES = {android: [], ios: ['react-native-share-menu']};

const {dependencies, codegenConfig} = readJson('package.json');
const linkedLibraries = readJson('build/native/autolinking.json').dependencies;
const objectiveCFiles = listNativeFiles(/\.mm$/);

const findGeneratedFile = name => {
  const filePath = readdirSync(CODEGEN_DIRECTORY, {recursive: true}).find(
    candidate => candidate.endsWith(`/${name}`),
  );
  assert.ok(filePath, `codegen did not write ${name}`);
  return `${CODEGEN_DIRECTORY}/${filePath}`;
};

for (const [platform, expectedNames] of Object.entries(UNLINKED_LIBRARIES)) {
  test(`native libraries are autolinked for platform=${platform}`, () => {
    const unlinkedNames = Object.keys(dependencies).filter(
      name =>
        existsSync(`node_modules/${name}/android/src`) &&
        !linkedLibraries[name]?.platforms[platform],
    );

    assert.deepEqual(unlinkedNames, expectedNames);
  });
}

test('the Kotlin module implements every method of its spec', () => {
  const expectedNames = findMatches(
    [findGeneratedFile('NativeWidgetSpec.java')],
    /public abstract \w+ (\w+)\(/g,
  );
  const names = findMatches(
    listNativeFiles(/WidgetModule\.kt$/),
    /override fun (\w+)/g,
  );

  assert.deepEqual(names, expectedNames);
});

test('the Objective-C++ modules implement every method of their specs', () => {
  const signaturePattern = /^(- \(\w+\)\w+:\([^)]+\)\w+)/gm;

  assert.deepEqual(
    findMatches(objectiveCFiles, signaturePattern).sort(),
    findMatches([findGeneratedFile('WeekvoiceSpecs.h')], signaturePattern)
      .filter(signature => !signature.includes('setEventEmitterCallback'))
      .sort(),
  );
});

test('every iOS module class in package.json is implemented', () => {
  assert.deepEqual(
    findMatches(objectiveCFiles, /@implementation (\w+)/g).sort(),
    Object.values(codegenConfig.ios.modulesProvider).sort(),
  );
});
