import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";

import { useAppTheme } from "../app/theme";
import { useRuntime } from "../atoms/runtimeAtoms";
import { settingsAtom } from "../atoms/stateAtoms";
import { MorningPresenter } from "../features/morning/components/MorningPresenter";
import { createLinking } from "./createLinking";
import type { StackParams } from "./routeTypes";
import { StackNavigator } from "./StackNavigator";

export type NavigationRef = NavigationContainerRefWithCurrent<StackParams>;

interface AppNavigationProps {
  navigationRef: NavigationRef;
}

export function AppNavigation({
  navigationRef,
}: AppNavigationProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const { dependencies } = useRuntime();
  const { isOnboardingComplete } = useAtomValue(settingsAtom);
  const [linking] = useState(() => createLinking(dependencies));
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      onReady={() => setIsReady(true)}
    >
      <StackNavigator />
      {isReady && isOnboardingComplete && <MorningPresenter />}
    </NavigationContainer>
  );
}
