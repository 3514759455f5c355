module.exports = {
  presets: ["module:@react-native/babel-preset"],
  plugins: [
    // zod 4 uses `export * as name`, which the preset does not transform.
    "@babel/plugin-transform-export-namespace-from",
    // The FormatJS polyfills use static blocks.
    "@babel/plugin-transform-class-static-block",
    "react-native-worklets/plugin",
  ],
};
