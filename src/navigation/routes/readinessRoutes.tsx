import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type ReadinessParams = {};

export const readinessLinkPaths: LinkPaths = {};

export const readinessRoutes = <Stack.Group>{null}</Stack.Group>;
