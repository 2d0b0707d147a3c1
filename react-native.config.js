module.exports = {
  dependencies: {
    // The app offers Sign in with Apple on iOS only.
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
  },
};
