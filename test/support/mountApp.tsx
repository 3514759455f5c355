import { NavigationIndependentTree } from "@react-navigation/native";
import { render, screen, within } from "@testing-library/react-native";
import type { ComponentType } from "react";
import { View } from "react-native";

// Testing Library fires events only in the latest rendered tree, so all apps of a test share one.
const mountedRoots = new Map<string, ComponentType>();
let mountCount = 0;

afterEach(() => {
  mountedRoots.clear();
  mountCount = 0;
});

function MountedApps() {
  return [...mountedRoots].map(([appId, Root]) => (
    <View key={appId} testID={appId}>
      <NavigationIndependentTree>
        <Root />
      </NavigationIndependentTree>
    </View>
  ));
}

/** Returns queries that see this app alone. */
export function mountApp(Root: ComponentType) {
  mountCount += 1;
  const appId = `app-${mountCount}`;
  mountedRoots.set(appId, Root);
  if (mountCount === 1) {
    render(<MountedApps />);
  } else {
    screen.rerender(<MountedApps />);
  }
  const container = screen.getByTestId(appId);

  return {
    ...within(container),
    root: container,
    unmount() {
      mountedRoots.delete(appId);
      screen.rerender(<MountedApps />);
    },
  };
}
