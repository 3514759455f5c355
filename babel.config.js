const { version: runtimeVersion } = require("@babel/runtime/package.json");

module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    // zod 4 uses `export * as name`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    // The FormatJS polyfills use static blocks.
    "@babel/plugin-transform-class-static-block",
    "react-native-worklets/plugin",
  ],
  env: {
    production: {
      // Without the version, Babel assumes 7.0 and copies every newer helper into each module.
      presets: [
        [
          "module:@react-native/babel-preset",
          { enableBabelRuntime: runtimeVersion },
        ],
      ],
    },
  },
};
