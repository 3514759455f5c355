import { BadgesScreen } from "../../features/statistics/screens/BadgesScreen";
import { HistoryScreen } from "../../features/statistics/screens/HistoryScreen";
import { SuggestionsScreen } from "../../features/suggestions/screens/SuggestionsScreen";
import { Stack } from "../Stack";

export type ProgressParams = {
  Badges: undefined;
  History: undefined;
  Suggestions: undefined;
};

export const progressRoutes = (
  <Stack.Group>
    <Stack.Screen name="Badges" component={BadgesScreen} />
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
  </Stack.Group>
);
