module.exports = {
  dependencies: {
    'react-native-notifications': {
      platforms: {
        // The library's own expression reads reactNativeHost, which is null under the New Architecture.
        android: { packageInstance: 'new RNNotificationsPackage(getApplication())' },
      },
    },
  },
};
