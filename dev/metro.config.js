// The release configuration, plus the web platform and the page at /preview.
const releaseConfig = require('../metro.config');
const {createPreviewMiddleware} = require('./preview/middleware');

const BUNDLE_URL = '/dev/preview/index.bundle?platform=web&dev=true';
const WEB_MODULES = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/dist/modules/AssetRegistry',
  ],
]);
const WEB_RESOLVER_OPTIONS = {
  preferNativePlatform: false,
  mainFields: ['browser', 'module', 'main'],
  unstable_conditionNames: ['browser'],
};

const resolveRequest = (context, moduleName, platform) =>
  platform === 'web'
    ? context.resolveRequest(
        {...context, ...WEB_RESOLVER_OPTIONS},
        WEB_MODULES.get(moduleName) ?? moduleName,
        platform,
      )
    : releaseConfig.resolver.resolveRequest(context, moduleName, platform);

const servePreview = createPreviewMiddleware(BUNDLE_URL);

const enhanceMiddleware = (middleware, server) => {
  const serveBundles = releaseConfig.server.enhanceMiddleware(
    middleware,
    server,
  );
  return (request, response, next) =>
    servePreview(request, response, () =>
      serveBundles(request, response, next),
    );
};

module.exports = {
  ...releaseConfig,
  resolver: {
    ...releaseConfig.resolver,
    platforms: ['android', 'ios', 'web'],
    resolveRequest,
  },
  server: {...releaseConfig.server, enhanceMiddleware},
};
