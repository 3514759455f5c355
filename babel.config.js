const { version: runtimeVersion } = require("@babel/runtime/package.json");

module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    // zod 4 uses `export * as name`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    "react-native-worklets/plugin",
  ],
  env: {
    production: {
      // Shortens the boilerplate of every module and class.
      assumptions: { enumerableModuleMeta: true, noClassCalls: true },
      // Bundles only those of Paper's components that the app imports.
      plugins: ["react-native-paper/babel"],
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
