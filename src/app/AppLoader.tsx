import { type ReactElement, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import type { AppDependencies } from "../core/platform/AppDependencies";
import type { Runtime } from "../core/state/createRuntime";
import type { NavigationRef } from "../navigation/AppNavigation";
import { LoadedApp } from "./LoadedApp";
import { LoadFailureScreen } from "./LoadFailureScreen";

interface AppLoaderProps {
  dependencies: AppDependencies;
  loadRuntime: () => Promise<Runtime>;
  navigationRef: NavigationRef;
}

type LoadResult = { runtime: Runtime } | { error: unknown };

/** Draws nothing until storage is loaded, so the launch screen's background stays in view. */
export function AppLoader({
  dependencies,
  loadRuntime,
  navigationRef,
}: AppLoaderProps): ReactElement {
  const [result, setResult] = useState<LoadResult | null>(null);

  useEffect(() => {
    if (result === null) {
      loadRuntime().then(
        (runtime) => setResult({ runtime }),
        (error: unknown) => setResult({ error }),
      );
    }
  }, [loadRuntime, result]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {result && "runtime" in result && (
          <LoadedApp runtime={result.runtime} navigationRef={navigationRef} />
        )}
        {result && "error" in result && (
          <LoadFailureScreen
            dependencies={dependencies}
            error={result.error}
            onRetry={() => setResult(null)}
          />
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
