import { createContext, runInContext } from "node:vm";

import { createNativeModules, createStub } from "./createNativeModules";

/** Leaves the parts of `Intl` that Hermes has, as its IntlAPIs.md lists them for both platforms. */
const RESTRICT_INTL_SOURCE = `
  globalThis.Intl = {
    Collator: Intl.Collator,
    DateTimeFormat: Intl.DateTimeFormat,
    NumberFormat: Intl.NumberFormat,
    getCanonicalLocales: Intl.getCanonicalLocales,
  };
  for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
    delete prototype.formatRange;
    delete prototype.formatRangeToParts;
  }
  delete Intl.NumberFormat.prototype.formatToParts;
`;

interface LaunchedBundle {
  /** Runs JavaScript in the app's global scope. */
  evaluate(source: string): unknown;
  /** The text nodes that React has created so far. */
  texts: string[];
  /** What the app has reported as uncaught. */
  errors: unknown[];
  /** Clears the intervals of the app, which would keep the process alive. */
  stop(): void;
}

/** Runs a release bundle in V8 with stubs for the native side, and starts its root component. */
export function launchBundle(code: string, appName: string): LaunchedBundle {
  const texts: string[] = [];
  const errors: unknown[] = [];
  const intervals: number[] = [];
  const nativeModules = createNativeModules();
  const context = createContext({
    RN$Bridgeless: true,
    // React Native installs these by default, and Gesture Handler calls them.
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$handleException: (error: unknown) => errors.push(error) > 0,
    RN$registerCallableModule: () => undefined,
    HermesInternal: createStub({ hasPromise: () => true }),
    TextEncoder,
    __nativeComponentRegistry__hasComponent: () => true,
    __reanimatedModuleProxy: createStub(),
    __workletsModuleProxy: createStub(),
    nativeFabricUIManager: createStub({
      createNode(
        _tag: number,
        viewName: string,
        _rootTag: number,
        props: { text: string },
      ) {
        if (viewName === "RCTRawText") {
          texts.push(props.text);
        }
        return {};
      },
    }),
    nativeModuleProxy: new Proxy(nativeModules, {
      get: (modules, name: string) =>
        modules[name] === null ? null : createStub(modules[name]),
    }),
    console,
    performance,
    clearInterval,
    clearTimeout,
    setInterval(callback: () => void, intervalMs: number) {
      intervals.push(setInterval(callback, intervalMs));
      return intervals.at(-1);
    },
    setTimeout,
    cancelAnimationFrame: clearTimeout,
    requestAnimationFrame: setTimeout,
  });
  const evaluate = (source: string) => runInContext(source, context);
  evaluate(RESTRICT_INTL_SOURCE);
  evaluate(code);
  context.RN$AppRegistry.runApplication(appName, { rootTag: 1, fabric: true });
  return {
    evaluate,
    texts,
    errors,
    stop: () => intervals.forEach(clearInterval),
  };
}
