// Firebase fails at build time or at launch without its configuration files (see app.config.ts).
const NOT_LINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: process.env.GOOGLE_SERVICES_JSON
    ? {}
    : {
        '@react-native-firebase/app': NOT_LINKED,
        '@react-native-firebase/crashlytics': NOT_LINKED,
      },
};
