import notifee, {
  AlarmType,
  type Notification,
  TriggerType,
} from "@notifee/react-native";

import type { Trigger } from "../triggerScheduler";

export type TimestampTrigger = Trigger & { timing: { type: "timestamp" } };

/** Stored in the notification's data, so that the trigger can be armed again. */
export interface TriggerRecord {
  trigger: TimestampTrigger;
  /** The UTC offset of fireAtMs in the zone that the phone had when it was armed. */
  utcOffsetMinutes?: number;
}

const MINIMUM_DELAY_MS = 1000;

export function assertTimestampTrigger(
  trigger: Trigger,
): asserts trigger is TimestampTrigger {
  if (trigger.timing.type !== "timestamp") {
    throw new Error(`notifee cannot schedule timing ${trigger.timing.type}.`);
  }
}

/** notifee and AlarmKit reject a past timestamp, and iOS truncates to seconds. */
export function getSchedulableTimeMs(fireAtMs: number): number {
  const earliestMs = Math.ceil((Date.now() + MINIMUM_DELAY_MS) / 1000) * 1000;
  return Math.max(fireAtMs, earliestMs);
}

/** Returns null for a notification that the running app posted. */
export function getTriggerRecord(
  notification: Notification | undefined,
): TriggerRecord | null {
  const json = notification?.data?.triggerRecord;
  return typeof json === "string" ? JSON.parse(json) : null;
}

export async function createNotifeeTrigger(
  record: TriggerRecord,
  notification: Notification,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      ...notification,
      id: record.trigger.id,
      data: { triggerRecord: JSON.stringify(record) },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: getSchedulableTimeMs(record.trigger.timing.fireAtMs),
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}

function getRecords(entries: { notification: Notification }[]) {
  return entries.flatMap((entry) => getTriggerRecord(entry.notification) ?? []);
}

export async function getPendingTriggerRecords(): Promise<TriggerRecord[]> {
  return getRecords(await notifee.getTriggerNotifications());
}

export async function getDeliveredNotifeeTriggerIds(): Promise<string[]> {
  const records = getRecords(await notifee.getDisplayedNotifications());
  return records.map((record) => record.trigger.id);
}
