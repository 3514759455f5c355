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

  function deliverDueNotifications(): void {
    const nowMs = clock.getNowMs();
    delivered.push(...scheduled.filter(({ atMs }) => atMs <= nowMs));
    scheduled = scheduled.filter(({ atMs }) => atMs > nowMs);
  }

  clock.onTick(deliverDueNotifications);

  return {
    delivered,
    getScheduled: () => scheduled,
    async showNotification(notification) {
      delivered.push(notification);
    },
    async removeDeliveredNotifications() {
      delivered.length = 0;
    },
    async setScheduledNotifications(notifications) {
      // The device adapter cancels no notification that is already due.
      deliverDueNotifications();
      scheduled = notifications;
    },
  };
}
