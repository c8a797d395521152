const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro config of the Expo project at `projectRoot`, with the app's style sheet. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Without "module", @hookform/resolvers resolves to CommonJS and brings in a second copy of
  // react-hook-form.
  config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    // The default of 14 would make every Tailwind spacing step 12.5% smaller on phones.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
