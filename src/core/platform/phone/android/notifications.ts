import {
  AndroidCategory,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
} from "@notifee/react-native";

import type { RingSound } from "../../../../models/alarm";
import type { NotificationText } from "../../dependencies";

// NotificationChannels.kt creates the channels, so that they use USAGE_ALARM.
export const SILENT_RING_CHANNEL_ID = "ring_silent";
export const PLAYBACK_CHANNEL_ID = "playback";
export const MISSED_ALARM_CHANNEL_ID = "missed_alarm";

export function getRingChannelId(sound: RingSound): string {
  return `ring_${sound}`;
}

const OPEN_APP_ACTION = { id: "default", launchActivity: "default" };

export const FULL_SCREEN_OPTIONS: NotificationAndroid = {
  fullScreenAction: OPEN_APP_ACTION,
};

export const RING_OPTIONS: NotificationAndroid = {
  category: AndroidCategory.ALARM,
  visibility: AndroidVisibility.PUBLIC,
  // With autoCancel, a tap would stop the sound before the app plays it.
  autoCancel: false,
  onlyAlertOnce: true,
};

/** notifee parses the title and the body as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
}

export function buildNotification(
  text: NotificationText,
  options: NotificationAndroid,
): Notification {
  return {
    title: escapeHtml(text.title),
    body: escapeHtml(text.body),
    android: {
      smallIcon: "ic_notification",
      color: "#A8480B",
      pressAction: OPEN_APP_ACTION,
      ...options,
    },
  };
}
