module.exports = {
  dependencies: {
    // A peer of react-native-ui-lib. None of the components that Panbar imports uses it.
    'uilib-native': {platforms: {android: null, ios: null}},
  },
};
