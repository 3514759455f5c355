import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type FamilyParams = {};

export const familyLinkPaths: LinkPaths = {};

export const familyRoutes = <Stack.Group>{null}</Stack.Group>;
