import type { AlarmSchedule, AlarmSound } from "../../models/AlarmSchedule";
import type { DeviceEvent } from "../../models/DeviceEvent";
import type { WidgetSnapshot } from "../../models/WidgetSnapshot";
import type { Unsubscribe } from "./systemInterfaces";

export interface Alarms {
  /** Replaces the whole schedule. Idempotent. */
  setSchedule(schedule: AlarmSchedule): Promise<void>;
  /** Plays a few seconds of a sound. */
  previewSound(sound: AlarmSound): Promise<void>;
}

/** What native code observed: alarms, location fixes, motion and watch commands. */
export interface DeviceEventLog {
  /** The entries not yet acknowledged, oldest first. */
  readEvents(): Promise<DeviceEvent[]>;
  acknowledgeEvents(eventIds: string[]): Promise<void>;
  onAppend(listener: () => void): Unsubscribe;
}

export interface LocalNotification {
  /** Deterministic, so that showing or scheduling it again replaces it. */
  id: string;
  /** `alarm` sounds like one and stands in for a native alarm; `reminder` is time-sensitive. */
  channel: "alarm" | "reminder" | "notice" | "family";
  title: string;
  body: string;
  /** The `startklar://` link that a tap opens. */
  link: string;
  /** A button that opens its own link. */
  action?: { label: string; link: string };
  /** Appears without a sound, whatever its channel. */
  isSilent?: boolean;
}

export interface ScheduledNotification extends LocalNotification {
  atMs: number;
}

export interface Notifications {
  showNotification(notification: LocalNotification): Promise<void>;
  removeDeliveredNotifications(): Promise<void>;
  /** Replaces all pending notifications. Idempotent. */
  setScheduledNotifications(
    notifications: ScheduledNotification[],
  ): Promise<void>;
}

/** Widgets, the live activity or lock screen countdown, and watches. */
export interface Widgets {
  setSnapshot(snapshot: WidgetSnapshot): Promise<void>;
}
