const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

const babelConfig = require("./babel.config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The cache would otherwise outlast a change of Babel's options.
  cacheVersion: JSON.stringify(babelConfig),
  resolver: {
    // Without `module`, @hookform/resolvers/zod resolves to CommonJS, which loads a second copy of
    // react-hook-form.
    resolverMainFields: ["react-native", "browser", "module", "main"],
  },
});
