import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { settingsAtom } from "../atoms/stateAtoms";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { RouteLayout } from "./RouteLayout";
import { editorRoutes } from "./routes/editorRoutes";
import { familyRoutes } from "./routes/familyRoutes";
import { morningRoutes } from "./routes/morningRoutes";
import { planRoutes } from "./routes/planRoutes";
import { progressRoutes } from "./routes/progressRoutes";
import { readinessRoutes } from "./routes/readinessRoutes";
import { settingsRoutes } from "./routes/settingsRoutes";
import { Stack } from "./Stack";
import { TabNavigator } from "./TabNavigator";

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <RouteLayout>{children}</RouteLayout>;
}

export function StackNavigator(): ReactElement {
  const { isOnboardingComplete } = useAtomValue(settingsAtom);
  const [isFirstLaunch] = useState(!isOnboardingComplete);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "fade" : "default",
        // iOS does not reduce the slide of `MODAL_OPTIONS` by itself.
        animationDuration: isMotionReduced ? 0 : undefined,
      }}
      // A link that arrives during onboarding, such as an invite, opens once it is complete.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {isOnboardingComplete ? (
        <>
          <Stack.Screen name="Tabs">
            {() => (
              <TabNavigator
                initialTab={isFirstLaunch ? "Places" : "Appointments"}
              />
            )}
          </Stack.Screen>
          {editorRoutes}
          {familyRoutes}
          {morningRoutes}
          {planRoutes}
          {progressRoutes}
          {readinessRoutes}
          {settingsRoutes}
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
