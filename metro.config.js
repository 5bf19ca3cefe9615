const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro shares its cache between checkouts, but Expo compiles a DOM component's absolute path into
// the cached module. Without this key, a second checkout would bundle the first one's page editor.
config.cacheVersion = __dirname;

module.exports = config;
