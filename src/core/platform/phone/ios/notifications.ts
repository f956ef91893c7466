import notifee, { type Notification } from "@notifee/react-native";

import type { RingSound } from "../../../../models/alarm";
import type { NotificationText } from "../../dependencies";

const RING_CATEGORY_ID = "ring";

/** iOS reports a dismissal only for a notification with a registered category. */
export function registerRingCategory(): Promise<void> {
  return notifee.setNotificationCategories([{ id: RING_CATEGORY_ID }]);
}

export function buildRingNotification(
  text: NotificationText,
  sound: RingSound | null,
  options: { isAudibleInForeground: boolean },
): Notification {
  return {
    title: text.title,
    body: text.body,
    ios: {
      categoryId: RING_CATEGORY_ID,
      interruptionLevel: "timeSensitive",
      ...(sound && { sound: `${sound}.wav` }),
      foregroundPresentationOptions: {
        sound: options.isAudibleInForeground,
        alert: false,
        badge: false,
        banner: false,
        // Only a listed notification counts as delivered.
        list: true,
      },
    },
  };
}
