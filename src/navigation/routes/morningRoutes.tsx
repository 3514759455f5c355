import { MorningScreen } from "../../features/morning/screens/MorningScreen";
import type { LinkPaths } from "../routeTypes";
import { MODAL_OPTIONS, Stack } from "../Stack";

export type MorningParams = {
  /** `occurrenceId` chooses among several running occurrences. An alarm overrides it. */
  Morning: { occurrenceId: string } | undefined;
};

export const morningLinkPaths: LinkPaths = { Morning: "morning" };

export const morningRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="Morning"
      component={MorningScreen}
      options={MODAL_OPTIONS}
    />
  </Stack.Group>
);
