module.exports = {
  dependencies: {
    // Its iOS extension opens the app through `openURL:`, which iOS 18 ignores.
    // ios/ShareExtension takes its place.
    'react-native-share-menu': {platforms: {ios: null}},
  },
};
