import { ReadinessScreen } from "../../features/readiness/screens/ReadinessScreen";
import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type ReadinessParams = { Readiness: undefined };

export const readinessLinkPaths: LinkPaths = { Readiness: "readiness" };

export const readinessRoutes = (
  <Stack.Group>
    <Stack.Screen name="Readiness" component={ReadinessScreen} />
  </Stack.Group>
);
