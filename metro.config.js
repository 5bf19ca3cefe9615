const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro shares its cache between checkouts, but Expo compiles a DOM component's absolute path into
// the cached module. Without this key, a second checkout would bundle the first one's page editor.
config.cacheVersion = __dirname;
// A module is evaluated when one of its exports is first used, and not at start-up. An import that
// is needed for its side effect must therefore name no export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
