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
