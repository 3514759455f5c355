/** Packages that ship ES modules only, which Jest must transform. */
const ES_MODULE_PACKAGES = [
  "@noble",
  "color(-convert|-name|-string)?",
  "cookie",
  "crypto-es",
  "jose",
  "kdbush",
  "uuid",
];

const REACT_NATIVE_PACKAGES = [
  "(jest-)?react-native[^/]*",
  "@react-native[^/]*",
  "@react-navigation",
  "@gorhom",
  "@mhpdev",
  "@notifee",
  "@shopify",
];

function buildIgnorePatterns(transformedPackages) {
  return [
    `/node_modules/(?!(.*/node_modules/)?(${transformedPackages.join("|")})/)`,
  ];
}

const nodeProject = {
  testEnvironment: "node",
  transform: {
    "\\.(ts|m?js)$": [
      "babel-jest",
      {
        configFile: false,
        presets: [
          ["@babel/preset-env", { targets: { node: "current" } }],
          "@babel/preset-typescript",
        ],
      },
    ],
  },
  transformIgnorePatterns: buildIgnorePatterns(ES_MODULE_PACKAGES),
};

module.exports = {
  testTimeout: 120_000,
  // A worker grows with every app that it has rendered.
  workerIdleMemoryLimit: "2GB",
  collectCoverageFrom: ["{src,server/src,api-schema/src}/**/*.{ts,tsx}"],
  coverageReporters: ["lcov", "text-summary"],
  coverageThreshold: {
    global: { statements: 90, branches: 85, functions: 90, lines: 91 },
  },
  projects: [
    {
      ...nodeProject,
      displayName: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/test/e2e/"],
    },
    {
      displayName: "app",
      preset: "@react-native/jest-preset",
      testMatch: ["<rootDir>/test/**/*.test.tsx"],
      resolver: "react-native-reanimated/jest/resolver",
      moduleNameMapper: {
        // The build that Metro loads. The CommonJS one imports all of React Native's modules.
        "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      },
      transform: {
        "\\.mjs$": "babel-jest",
        "\\.ttf$": "@react-native/jest-preset/jest/assetFileTransformer.js",
      },
      setupFiles: [
        "react-native-gesture-handler/jestSetup.js",
        "@shopify/flash-list/jestSetup.js",
      ],
      setupFilesAfterEnv: ["<rootDir>/test/support/setUpAppTests.ts"],
      // The servers run in the same process and need the event loop's own queues.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
      },
      transformIgnorePatterns: buildIgnorePatterns([
        ...ES_MODULE_PACKAGES,
        ...REACT_NATIVE_PACKAGES,
      ]),
    },
    {
      ...nodeProject,
      displayName: "browser",
      testMatch: ["<rootDir>/test/e2e/**/*.test.ts"],
    },
  ],
};
