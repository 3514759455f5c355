import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The bottom sheet passes dependency arrays, about which Reanimated warns outside a browser.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// A test renderer has no native views, which an open bottom sheet reports.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (message !== "Couldn't find the scrollable node handle id!") {
    printWarning(message, ...details);
  }
};
