import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type ProgressParams = {};

export const progressLinkPaths: LinkPaths = {};

export const progressRoutes = <Stack.Group>{null}</Stack.Group>;
