import {
  CommonActions,
  getActionFromState,
  getStateFromPath,
} from "@react-navigation/native";

import type { AppDependencies } from "../../../src/core/platform/AppDependencies";
import type { NavigationRef } from "../../../src/navigation/AppNavigation";
import { createLinking } from "../../../src/navigation/createLinking";

/** Follows a link as React Navigation does on a phone. In a browser it reads only the address bar. */
export function openLink(
  navigationRef: NavigationRef,
  dependencies: AppDependencies,
  link: string,
): void {
  const {
    prefixes = [],
    config,
    getStateFromPath: parsePath = getStateFromPath,
  } = createLinking(dependencies);
  const prefix = prefixes.find((candidate) => link.startsWith(candidate));
  const state = prefix && parsePath(link.slice(prefix.length), config);
  if (state) {
    navigationRef.dispatch(
      getActionFromState(state, config) ?? CommonActions.reset(state),
    );
  }
}
