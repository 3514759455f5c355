import { randomBytes } from "node:crypto";

/** Has `members`, and answers a call of any other method with an object like itself. */
export function createStub(members: object = {}): object {
  return new Proxy(members, {
    get: (target, name) =>
      name in target || typeof name === "symbol" || name === "then"
        ? Reflect.get(target, name)
        : () => createStub(),
  });
}

function withConstants(constants: object): object {
  return { ...constants, getConstants: () => constants };
}

/** The native modules whose answers matter from the launch to the first screen. */
export function createNativeModules(): Record<string, object | null> {
  const window = { width: 390, height: 844, scale: 3, fontScale: 1 };
  const url = "https://startklar.invalid";
  return {
    Appearance: { getColorScheme: () => "light" },
    DeviceInfo: withConstants({ Dimensions: { window, screen: window } }),
    IntentAndroid: { getInitialURL: async () => null },
    LinkingManager: { getInitialURL: async () => null },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: null,
    // Every flag keeps its default.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      { has: () => true, get: () => () => undefined },
    ),
    NotifeeApiModule: { getInitialNotification: async () => null },
    PlatformConstants: withConstants({
      Version: 36,
      osVersion: "26.0",
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    }),
    RNAsyncStorage: {
      getKeys: async () => [],
      getValues: async () => [],
      setValues: async () => [],
    },
    RNCConfigModule: {
      getConfig: () => ({
        config: {
          ACCOUNT_API_URL: url,
          INVITE_LINK_ORIGIN: url,
          PUBLIC_API_URL: url,
        },
      }),
    },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...window },
        insets: { top: 0, right: 0, bottom: 0, left: 0 },
      },
    }),
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) =>
        randomBytes(byteCount).toString("base64"),
    },
    RNLocalize: { getLocales: () => [{ languageCode: "de" }] },
    StatusBarManager: withConstants({ HEIGHT: 0 }),
    SourceCode: withConstants({ scriptURL: "file:///main.jsbundle" }),
  };
}
