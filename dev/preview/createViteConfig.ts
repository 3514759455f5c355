import path from "node:path";

import { transformAsync } from "@babel/core";
import type { InlineConfig, Plugin } from "vite";

const SOURCE_DIRECTORY = path.resolve(__dirname, "../../src");

/** Libraries ship their browser implementations as `.web` files. */
const EXTENSIONS = [
  ".web.mjs",
  ".web.js",
  ".web.tsx",
  ".web.ts",
  ".mjs",
  ".js",
  ".tsx",
  ".ts",
  ".json",
];

const GLOBALS = {
  __DEV__: "true",
  global: "globalThis",
  "process.env.JEST_WORKER_ID": "undefined",
};

/** Reanimated's hooks need the same Babel plugin as on the phone. */
const workletsPlugin: Plugin = {
  name: "worklets",
  enforce: "pre",
  async transform(code, filename) {
    if (
      !filename.startsWith(SOURCE_DIRECTORY) ||
      !/useAnimated|useDerivedValue|"worklet"|Gesture\b/.test(code)
    ) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      parserOpts: { plugins: ["jsx", "typescript"] },
      plugins: ["react-native-worklets/plugin"],
      retainLines: true,
    });
    return result?.code;
  },
};

export function createViteConfig(): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    logLevel: "warn",
    clearScreen: false,
    define: GLOBALS,
    plugins: [workletsPlugin],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: "react-native-web" }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      entries: ["*.html", "../screenshots/{browserSteps,catalogue/*}.ts"],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { ".js": "jsx", ".ttf": "dataurl" },
        transform: { define: GLOBALS },
      },
    },
  };
}
