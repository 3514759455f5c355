import type {
  LocalNotification,
  Notifications,
  ScheduledNotification,
} from "../../src/core/platform/alarmInterfaces";
import type { Clock } from "../../src/core/platform/systemInterfaces";

export interface FakeNotifications extends Notifications {
  /** Every delivery, oldest first. */
  readonly delivered: LocalNotification[];
  getScheduled(): ScheduledNotification[];
}

export function createFakeNotifications(clock: Clock): FakeNotifications {
  const delivered: LocalNotification[] = [];
  let scheduled: ScheduledNotification[] = [];

  clock.onTick(() => {
    const nowMs = clock.getNowMs();
    delivered.push(...scheduled.filter(({ atMs }) => atMs <= nowMs));
    scheduled = scheduled.filter(({ atMs }) => atMs > nowMs);
  });

  return {
    delivered,
    getScheduled: () => scheduled,
    async showNotification(notification) {
      delivered.push(notification);
    },
    async setScheduledNotifications(notifications) {
      scheduled = notifications;
    },
  };
}
