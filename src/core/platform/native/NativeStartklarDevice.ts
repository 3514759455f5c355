import { type TurboModule, TurboModuleRegistry } from "react-native";

/** JSON strings follow the schemas of `LocationFix`, `DeviceCondition` and `WidgetSnapshot`. */
export interface Spec extends TurboModule {
  getCurrentFix(): Promise<string>;
  getCondition(): Promise<string>;
  /** `page` is a `SystemSettingsPage`. */
  openSettingsPage(page: string): Promise<void>;
  /** Updates the iOS widgets, the live activity or countdown notification, and the watch. */
  setWidgetSnapshot(snapshotJson: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("StartklarDevice");
