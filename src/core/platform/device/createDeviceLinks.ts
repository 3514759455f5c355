import notifee, {
  type Event,
  type EventDetail,
  EventType,
} from "@notifee/react-native";
import { Linking, Platform } from "react-native";

import type { Links } from "../interactionInterfaces";
import { BUTTON_ACTION_ID } from "./createDeviceNotifications";

function getPressedLink({
  notification,
  pressAction,
}: EventDetail): string | null {
  const link =
    notification?.data?.[
      pressAction?.id === BUTTON_ACTION_ID ? "buttonLink" : "link"
    ];
  return typeof link === "string" ? link : null;
}

/** Joins the system's links with those of pressed notifications. Call it once per process. */
export function createDeviceLinks(): Links {
  const listeners = new Set<(link: string) => void>();
  /** A link that arrived before navigation was listening, as on a cold start. */
  let pendingLink: string | null = null;

  function deliverLink(link: string | null): void {
    if (link === null) {
      return;
    }
    pendingLink = listeners.size === 0 ? link : null;
    listeners.forEach((listener) => listener(link));
  }

  async function handleNotificationEvent({
    type,
    detail,
  }: Event): Promise<void> {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      deliverLink(getPressedLink(detail));
    }
  }

  notifee.onForegroundEvent(handleNotificationEvent);
  notifee.onBackgroundEvent(handleNotificationEvent);
  Linking.addEventListener("url", ({ url }) => deliverLink(url));

  return {
    async getInitialLink() {
      // iOS reports the notification that launched the app as an event.
      const initialNotification =
        Platform.OS === "android"
          ? await notifee.getInitialNotification()
          : null;
      // Notifee keeps a press until it is read, so it can be older than the URL of this launch.
      const systemLink =
        (await Linking.getInitialURL()) ??
        (initialNotification && getPressedLink(initialNotification));
      const link = pendingLink ?? systemLink ?? null;
      pendingLink = null;
      return link;
    },
    onLink(listener) {
      listeners.add(listener);
      deliverLink(pendingLink);
      return () => {
        listeners.delete(listener);
      };
    },
    openExternalLink: (link) => Linking.openURL(link),
  };
}
