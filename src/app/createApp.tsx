import { createNavigationContainerRef } from "@react-navigation/native";
import type { ComponentType, ReactElement } from "react";

import type { AppDependencies } from "../core/platform/AppDependencies";
import { createRuntime, type Runtime } from "../core/state/createRuntime";
import type { NavigationRef } from "../navigation/AppNavigation";
import type { StackParams } from "../navigation/routeTypes";
import { AppLoader } from "./AppLoader";

export interface App {
  Root: ComponentType;
  /** The one runtime of the screens and the background tasks. After a rejection it loads anew. */
  loadRuntime(): Promise<Runtime>;
  navigationRef: NavigationRef;
}

export function createApp(dependencies: AppDependencies): App {
  const navigationRef = createNavigationContainerRef<StackParams>();
  let runtimePromise: Promise<Runtime> | null = null;

  function loadRuntime(): Promise<Runtime> {
    runtimePromise ??= createRuntime(dependencies).catch((error: unknown) => {
      runtimePromise = null;
      throw error;
    });
    return runtimePromise;
  }

  function Root(): ReactElement {
    return (
      <AppLoader
        dependencies={dependencies}
        loadRuntime={loadRuntime}
        navigationRef={navigationRef}
      />
    );
  }

  return { Root, loadRuntime, navigationRef };
}
