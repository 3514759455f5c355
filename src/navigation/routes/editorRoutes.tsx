import type { LinkPaths } from "../routeTypes";
import { Stack } from "../Stack";

export type EditorParams = {};

export const editorLinkPaths: LinkPaths = {};

export const editorRoutes = <Stack.Group>{null}</Stack.Group>;
