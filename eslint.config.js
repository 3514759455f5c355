const reactNativeConfig = require("@react-native/eslint-config/flat");
const simpleImportSort = require("eslint-plugin-simple-import-sort");
const globals = require("globals");

module.exports = [
  { ignores: ["**/build/", "**/dist/", "coverage/", "out/", "ios/Pods/"] },
  ...reactNativeConfig,
  {
    plugins: { "simple-import-sort": simpleImportSort },
    rules: {
      "ft-flow/define-flow-type": "off",
      "ft-flow/use-flow-type": "off",
      "no-empty": "error",
      "no-void": ["error", { allowAsStatement: true }],
      "simple-import-sort/exports": "error",
      "simple-import-sort/imports": "error",
    },
  },
  {
    files: ["{src,server,api-schema,dev,bench,scripts}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "date-fns", message: "Import by subpath: date-fns/addDays." },
        {
          name: "@date-fns/tz",
          message: "Only @date-fns/tz/tzOffset works without Intl polyfills.",
        },
      ],
      // Text outside a `Text` throws on a phone, but not in Jest.
      "react-native/no-raw-text": [
        "error",
        { skip: ["AppText", "Footnote", "LiveText", "SectionLabel"] },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Use the injected clock." },
      ],
    },
  },
  {
    files: ["{server,dev,bench,scripts,test}/**", "*.config.js"],
    languageOptions: { globals: globals.node },
    rules: { "no-bitwise": "off" },
  },
];
