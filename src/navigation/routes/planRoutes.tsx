import { PlanDetailScreen } from "../../features/plan/screens/PlanDetailScreen";
import { PlanOverviewScreen } from "../../features/plan/screens/PlanOverviewScreen";
import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type PlanParams = {
  /** `ring` comes from the button of the notification that announces a silent date. */
  PlanDetail: { occurrenceId: string; action?: "ring" };
  PlanOverview: undefined;
};

export const planLinkPaths: LinkPaths = { PlanDetail: "plan/:occurrenceId" };

export const planRoutes = (
  <Stack.Group>
    <Stack.Screen name="PlanDetail" component={PlanDetailScreen} />
    <Stack.Screen name="PlanOverview" component={PlanOverviewScreen} />
  </Stack.Group>
);
