// Builds the preview once in production mode and serves it from memory on METRO_PORT.
const {execFileSync} = require('node:child_process');
const {mkdirSync, readFileSync} = require('node:fs');
const {createServer} = require('node:http');
const path = require('node:path');
const {
  compileStylesheet,
  createPreviewMiddleware,
} = require('../preview/middleware');
const {readPorts} = require('./ports');

const BUNDLE_PATH = 'build/preview/bundle.js';
const BUNDLE_URL = '/bundle.js';

const buildBundle = () => {
  mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
  execFileSync(
    'npx',
    [
      'metro',
      'build',
      'dev/preview/index.tsx',
      '--config=dev/metro.config.js',
      '--platform=web',
      '--dev=false',
      '--minify=false',
      `--out=${BUNDLE_PATH}`,
    ],
    {stdio: 'inherit'},
  );
  return readFileSync(BUNDLE_PATH);
};

const startServer = async () => {
  const bundle = buildBundle();
  const stylesheet = await compileStylesheet();
  const servePreview = createPreviewMiddleware(BUNDLE_URL, () => stylesheet);

  const serveBundle = (request, response) => {
    if (request.url === BUNDLE_URL) {
      response
        .writeHead(200, {'Content-Type': 'text/javascript; charset=utf-8'})
        .end(bundle);
    } else {
      response.writeHead(404).end();
    }
  };

  createServer((request, response) =>
    servePreview(request, response, () => serveBundle(request, response)),
  ).listen(Number(readPorts().METRO_PORT), '127.0.0.1');
};

startServer();
