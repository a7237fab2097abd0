// Each system offers its own sign-in only. package.json excludes Google's Expo adapter likewise.
module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};
