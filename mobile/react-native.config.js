// iOS signs in with Google through the system's browser, so it links none of Google's SDK.
const androidOnly = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    'react-native-nitro-google-signin': androidOnly,
    'react-native-nitro-modules': androidOnly,
  },
};
