import notifee, { type Event, EventType } from "@notifee/react-native";

import type { SystemEvent } from "../dependencies";
import { getTriggerRecord } from "./notifeeTriggers";

/** The data of a ring notification that the running app posts. */
export const RING_DATA = { purpose: "ring" };
export const STOP_SLEEP_ACTION_ID = "stopSleep";

function isRingDismissedByUser({ notification }: Event["detail"]): boolean {
  const trigger = getTriggerRecord(notification)?.trigger;
  // Android also reports the end of timeoutAfter as a dismissal.
  return trigger
    ? Date.now() < trigger.timing.fireAtMs + trigger.timeoutMs
    : notification?.data?.purpose === RING_DATA.purpose;
}

function getSystemEvent({ type, detail }: Event): SystemEvent | null {
  switch (type) {
    case EventType.DELIVERED:
      return getTriggerRecord(detail.notification) ? "triggerDelivered" : null;
    case EventType.DISMISSED:
      return isRingDismissedByUser(detail) ? "ringSilenced" : null;
    case EventType.ACTION_PRESS:
      return detail.pressAction?.id === STOP_SLEEP_ACTION_ID
        ? "sleepStopPressed"
        : null;
    default:
      return null;
  }
}

export function forwardNotifeeEvents(
  emit: (event: SystemEvent) => Promise<void>,
  onTriggerDelivered?: (triggerId: string) => void,
): void {
  async function handleEvent(event: Event) {
    const systemEvent = getSystemEvent(event);
    const triggerId = event.detail.notification?.id;
    if (systemEvent === "triggerDelivered" && triggerId) {
      onTriggerDelivered?.(triggerId);
    }
    if (systemEvent) {
      await emit(systemEvent);
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}
