import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type SettingsParams = {};

export const settingsLinkPaths: LinkPaths = {};

export const settingsRoutes = <Stack.Group>{null}</Stack.Group>;
