import type { LinkingOptions } from "@react-navigation/native";

import type { AppDependencies } from "../core/platform/AppDependencies";
import { familyLinkPaths } from "./routes/familyRoutes";
import { morningLinkPaths } from "./routes/morningRoutes";
import { planLinkPaths } from "./routes/planRoutes";
import { readinessLinkPaths } from "./routes/readinessRoutes";
import { settingsLinkPaths } from "./routes/settingsRoutes";
import type { StackParams } from "./routeTypes";

export function createLinking({
  links,
  inviteLinkOrigin,
}: AppDependencies): LinkingOptions<StackParams> {
  return {
    prefixes: ["startklar://", inviteLinkOrigin],
    getInitialURL: () => links.getInitialLink(),
    subscribe: (listener) => links.onLink(listener),
    config: {
      // After a cold start from a link, back leads to the tabs.
      initialRouteName: "Tabs",
      screens: {
        Tabs: {
          screens: {
            Appointments: "appointments",
            Places: "places",
            Statistics: "statistics",
            Family: "family",
          },
        },
        ...familyLinkPaths,
        ...morningLinkPaths,
        ...planLinkPaths,
        ...readinessLinkPaths,
        ...settingsLinkPaths,
      },
    },
  };
}
