const {readFile} = require('node:fs/promises');
const path = require('node:path');
const postcss = require('postcss');
const tailwindcss = require('tailwindcss');
const {readPorts} = require('../scripts/ports');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const compileStylesheet = async () => {
  const from = path.join(ROOT_DIRECTORY, 'global.css');
  const result = await postcss([tailwindcss]).process(await readFile(from), {
    from,
  });
  return result.css;
};

const renderPage = async bundleUrl => {
  const ports = readPorts();
  const config = {
    apiUrl: `http://localhost:${ports.API_PORT}`,
    standInUrl: `http://127.0.0.1:${ports.STANDIN_PORT}`,
  };
  const template = await readFile(path.join(__dirname, 'index.html'), 'utf8');
  return template
    .replace('PREVIEW_CONFIG', JSON.stringify(config))
    .replace('BUNDLE_URL', bundleUrl);
};

/** Serves the page, stylesheet and fonts below /preview, and passes other requests on. */
const createPreviewMiddleware = (
  bundleUrl,
  getStylesheet = compileStylesheet,
) => {
  const loadResource = async url => {
    if (url.endsWith('.css')) {
      return ['text/css', await getStylesheet()];
    }
    if (url.endsWith('.ttf')) {
      const fontPath = path.join(
        ROOT_DIRECTORY,
        'assets/fonts',
        path.basename(url),
      );
      return ['font/ttf', await readFile(fontPath)];
    }
    if (url === '/preview/blank') {
      // Lets a test write this origin's storage before the app starts.
      return ['text/html', '<link rel="icon" href="data:,">'];
    }
    return ['text/html', await renderPage(bundleUrl)];
  };

  return async (request, response, next) => {
    if (!request.url.startsWith('/preview')) {
      next();
      return;
    }
    try {
      const [contentType, body] = await loadResource(request.url);
      response.writeHead(200, {'Content-Type': contentType}).end(body);
    } catch (error) {
      response
        .writeHead(500, {'Content-Type': 'text/plain'})
        .end(String(error));
    }
  };
};

module.exports = {compileStylesheet, createPreviewMiddleware};
