const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Returns the Metro configuration for `projectRoot`, with SVG files compiled to components. */
module.exports = function createMetroConfig(projectRoot) {
  // Expo's defaults, plus the debug ids that match a crash report to its source map.
  const config = getSentryExpoConfig(projectRoot, {
    includeWebReplay: false,
    includeWebFeedback: false,
    enableSourceContextInDevelopment: false,
    injectReleaseForWeb: false,
    optionsFile: false,
  });
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');
  return config;
};
