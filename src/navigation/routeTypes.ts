import type {
  NavigatorScreenParams,
  PathConfigMap,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { EditorParams } from "./routes/editorRoutes";
import type { FamilyParams } from "./routes/familyRoutes";
import type { MorningParams } from "./routes/morningRoutes";
import type { PlanParams } from "./routes/planRoutes";
import type { ProgressParams } from "./routes/progressRoutes";
import type { ReadinessParams } from "./routes/readinessRoutes";
import type { SettingsParams } from "./routes/settingsRoutes";

export type TabParams = {
  Appointments: undefined;
  Places: undefined;
  Statistics: undefined;
  Family: undefined;
};

export type StackParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & EditorParams &
  FamilyParams &
  MorningParams &
  PlanParams &
  ProgressParams &
  ReadinessParams &
  SettingsParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

/** The path under `startklar://` of each screen that a link can open. */
export type LinkPaths = PathConfigMap<StackParams>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
