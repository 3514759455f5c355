import {
  type CodegenTypes,
  type TurboModule,
  TurboModuleRegistry,
} from "react-native";

/** APNs on iOS, FCM on Android. Neither is contacted before `requestToken`. */
export interface Spec extends TurboModule {
  /** Resolves to a `PushToken` as JSON, or to null where push is not configured. */
  requestToken(): Promise<string | null>;
  deleteToken(): Promise<void>;
  readonly onMessage: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>("StartklarPush");
