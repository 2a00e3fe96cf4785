const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Metro imports AssetRegistry for each required image, and react-native-web has its own. */
const WEB_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry':
    'react-native-web/dist/modules/AssetRegistry',
};

/** Adds the `web` platform, which only the browser preview in dev/ requests. */
const resolveRequest = (context, moduleName, platform) => {
  if (platform !== 'web') {
    return context.resolveRequest(context, moduleName, platform);
  }
  return context.resolveRequest(
    {
      ...context,
      preferNativePlatform: false,
      mainFields: ['browser', 'module', 'main'],
    },
    WEB_MODULES[moduleName] ?? moduleName,
    platform,
  );
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
});
