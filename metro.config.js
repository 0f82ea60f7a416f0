const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const REPLACEMENTS = {
  'moment-timezone': require.resolve('moment-timezone/builds/moment-timezone-with-data-10-year-range'),
  // The zones and the locales must extend the same copy.
  moment: require.resolve('moment'),
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    resolveRequest: (context, name, platform) =>
      Object.hasOwn(REPLACEMENTS, name)
        ? {type: 'sourceFile', filePath: REPLACEMENTS[name]}
        : context.resolveRequest(context, name, platform),
  },
});
