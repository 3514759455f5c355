import { NavigationIndependentTree } from "@react-navigation/native";
import { render, screen, within } from "@testing-library/react-native";
import { type ComponentType, Profiler } from "react";
import { View } from "react-native";

// Testing Library fires events only in the latest rendered tree, so all apps of a test share one.
const mountedRoots = new Map<string, ComponentType>();
const commitCounts = new Map<string, number>();
let mountCount = 0;

afterEach(() => {
  mountedRoots.clear();
  commitCounts.clear();
  mountCount = 0;
});

function countCommit(appId: string) {
  commitCounts.set(appId, (commitCounts.get(appId) ?? 0) + 1);
}

function MountedApps() {
  return [...mountedRoots].map(([appId, Root]) => (
    <View key={appId} testID={appId}>
      <NavigationIndependentTree>
        <Profiler id={appId} onRender={countCommit}>
          <Root />
        </Profiler>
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
    getCommitCount: () => commitCounts.get(appId),
    unmount() {
      mountedRoots.delete(appId);
      screen.rerender(<MountedApps />);
    },
  };
}
