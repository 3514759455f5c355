import type {
  PushMessage,
  PushSender,
} from "../../server/src/account/push/PushSender";
import type { Clock } from "../../server/src/shared/Clock";

/** `delay` holds messages until the mode changes, `drop` loses them, and `refuse` fails the attempt. */
export const FAKE_PUSH_MODES = [
  "deliver",
  "delay",
  "drop",
  "refuse",
  "unregistered",
] as const;

type FakePushMode = (typeof FAKE_PUSH_MODES)[number];

export interface FakePushSender extends PushSender {
  /** Oldest first. */
  readonly deliveredMessages: PushMessage[];
  setMode(mode: FakePushMode): void;
  /** Returns the messages delivered to a device since the last call for it. */
  takeMessages(deviceToken: string): PushMessage[];
  onDelivery(listener: (message: PushMessage) => void): void;
}

export function createFakePushSender(clock: Clock): FakePushSender {
  const deliveredMessages: PushMessage[] = [];
  const delayedMessages: PushMessage[] = [];
  const takenCounts = new Map<string, number>();
  const listeners: ((message: PushMessage) => void)[] = [];
  let currentMode: FakePushMode = "deliver";

  function routeMessage(message: PushMessage): void {
    if (currentMode === "delay") {
      delayedMessages.push(message);
    } else if (
      currentMode === "deliver" &&
      message.expiresAtMs > clock.getNowMs()
    ) {
      deliveredMessages.push(message);
      listeners.forEach((listener) => listener(message));
    }
  }

  return {
    deliveredMessages,
    async sendMessage(message) {
      if (currentMode === "refuse") {
        throw new Error("The fake push service refuses messages");
      }
      routeMessage(message);
      return currentMode === "unregistered" ? "unregistered" : "accepted";
    },
    setMode(mode) {
      currentMode = mode;
      delayedMessages.splice(0).forEach(routeMessage);
    },
    takeMessages(deviceToken) {
      const messages = deliveredMessages.filter(
        (message) => message.deviceToken === deviceToken,
      );
      const takenCount = takenCounts.get(deviceToken) ?? 0;
      takenCounts.set(deviceToken, messages.length);
      return messages.slice(takenCount);
    },
    onDelivery(listener) {
      listeners.push(listener);
    },
  };
}
