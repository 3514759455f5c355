import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type PlanParams = {};

export const planLinkPaths: LinkPaths = {};

export const planRoutes = <Stack.Group>{null}</Stack.Group>;
