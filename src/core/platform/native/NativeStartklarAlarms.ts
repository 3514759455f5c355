import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

/** JSON strings follow the schemas of `AlarmSchedule` and `DeviceEvent`. */
export interface Spec extends TurboModule {
  setSchedule(scheduleJson: string): Promise<void>;
  previewSound(sound: string): Promise<void>;
  /** Resolves to a JSON array of the unacknowledged entries, oldest first. */
  readEvents(): Promise<string>;
  acknowledgeEvents(eventIds: Array<string>): Promise<void>;
  /** Resolves to a `PermissionStatus`: AlarmKit on iOS, exact alarms on Android. */
  getAuthorization(): Promise<string>;
  requestAuthorization(): Promise<string>;
  readonly onEventAppended: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("StartklarAlarms");
