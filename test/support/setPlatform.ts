import {Platform} from 'react-native';

const PLATFORMS = {
  'Android 10': {os: 'android', version: 29},
  'Android 12': {os: 'android', version: 31},
  iOS: {os: 'ios', version: '17.0'},
};

export function setPlatform(name: keyof typeof PLATFORMS) {
  const {os, version} = PLATFORMS[name];
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
