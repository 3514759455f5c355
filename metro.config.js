const { getDefaultConfig, mergeConfig } = require("@react-native/metro-config");

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Without `module`, @hookform/resolvers/zod resolves to CommonJS, which loads a second copy of
    // react-hook-form.
    resolverMainFields: ["react-native", "browser", "module", "main"],
  },
});
