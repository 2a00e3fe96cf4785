/** Metro registers images with React Native, but react-native-web reads a registry of its own. */
export function copyImageAssets(): void {
  const {getAssetByID} = require('@react-native/assets-registry/registry');
  const {
    registerAsset,
  } = require('react-native-web/dist/modules/AssetRegistry');
  // An image is registered when it is first required.
  require('../assets/app-icon.png');
  require('../navigation/tabs');
  for (let id = 1; getAssetByID(id); id++) {
    registerAsset(getAssetByID(id));
  }
}
