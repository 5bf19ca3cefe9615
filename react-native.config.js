// Firebase's native modules cannot start without their configuration files (see app.config.ts).
const isCrashReportingEnabled =
  process.env.GOOGLE_SERVICES_JSON && process.env.GOOGLE_SERVICES_PLIST;
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: isCrashReportingEnabled
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
