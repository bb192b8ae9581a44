const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const {test} = require('node:test');
const {Language, Parser} = require('web-tree-sitter');
const {listNativeFiles, readText} = require('./files');

const listUnparsableFiles = async (grammarName, pattern) => {
  await Parser.init();
  const parser = new Parser().setLanguage(
    await Language.load(
      require.resolve(`tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`),
    ),
  );
  return listNativeFiles(pattern).filter(
    filePath => parser.parse(readText(filePath)).rootNode.hasError,
  );
};

/** Throws when `statement` raises an exception for any file, which it receives as `file`. */
const parseWithPython = (statement, pattern) => {
  const script = [
    'import plistlib, sys, xml.sax',
    'for path in sys.argv[1:]:',
    '    print(path, file=sys.stderr)',
    `    with open(path, "rb") as file: ${statement}`,
  ].join('\n');
  execFileSync('python3', ['-c', script, ...listNativeFiles(pattern)], {
    stdio: 'pipe',
  });
};

test('Kotlin files parse', async () => {
  assert.deepEqual(await listUnparsableFiles('kotlin', /\.kt$/), []);
});

test('Swift files parse', async () => {
  assert.deepEqual(await listUnparsableFiles('swift', /\.swift$/), []);
});

test('XML files parse', () => {
  assert.doesNotThrow(() =>
    parseWithPython(
      'xml.sax.parse(file, xml.sax.ContentHandler())',
      /\.(xml|storyboard)$/,
    ),
  );
});

test('property lists parse', () => {
  assert.doesNotThrow(() =>
    parseWithPython('plistlib.load(file)', /\.(plist|entitlements|xcprivacy)$/),
  );
});
