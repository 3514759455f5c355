import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type MorningParams = {};

export const morningLinkPaths: LinkPaths = {};

export const morningRoutes = <Stack.Group>{null}</Stack.Group>;
