module.exports = {
  dependencies: {
    // Its dSYM upload phase fails the build: it expects GoogleService-Info.plist beside the Xcode project,
    // and Expo writes that file to the target's directory, or not at all.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
