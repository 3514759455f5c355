import type { Runtime } from "../../../src/core/state/createRuntime";
import type { Settings } from "../../../src/models/Settings";
import type { StackParams } from "../../../src/navigation/routeTypes";
import type { FakeCamera } from "../../fakes/createFakeCamera";
import type {
  FakeDevice,
  FakeDeviceOptions,
} from "../../fakes/createFakeDevice";
import type { DevInfo } from "../../servers/devControlSchema";

export interface ResetOptions extends Pick<
  FakeDeviceOptions,
  "languageCode" | "permissionStatus" | "storageEntries"
> {
  nowMs?: number;
  settings?: Partial<Settings>;
}

/** The app on a fake device in the browser, as panels, screenshots and browser tests control it. */
export interface Phone {
  readonly info: DevInfo;
  readonly device: FakeDevice;
  readonly camera: FakeCamera;
  /** Throws while the stored data is unusable. */
  readonly runtime: Runtime;
  /** Replaces the device with a new one, and launches the app. */
  reset(options?: ResetOptions): Promise<void>;
  /** Kills the app and launches it on the same device. */
  restart(): Promise<void>;
  /** Resolves once reconcilers, requests and renders are done. */
  settle(): Promise<void>;
  /** Moves this device and the servers to a Berlin time, by default on the current date. */
  setTime(timeOfDay: string, date?: string): Promise<void>;
  navigate<Name extends keyof StackParams>(
    name: Name,
    params?: StackParams[Name],
  ): Promise<void>;
  /** Calls the dev control server: a PUT with `body`, a GET without. */
  sendControl<Answer = void>(path: string, body?: unknown): Promise<Answer>;
}

declare global {
  interface Window {
    /** Set once the app has launched. */
    phone: Phone;
  }
}
