const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const UNWATCHED_DIRECTORIES = ['build', 'e2e', 'server'];

const buildDirectoryPattern = name => {
  const escapedPath = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}([/\\\\].*)?$`);
};

const config = mergeConfig(getDefaultConfig(__dirname), {
  maxWorkers: 2,
  resolver: {blockList: UNWATCHED_DIRECTORIES.map(buildDirectoryPattern)},
});

// NativeWind's default rem is 14 points; Tailwind's spacing scale assumes 16.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
