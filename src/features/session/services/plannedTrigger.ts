import type { TriggerTiming } from "../../../core/platform/triggerScheduler";
import type { Alarm, RingSound } from "../../../models/alarm";
import type { Occurrence } from "../../alarms/services/alarmOccurrences";

export type TriggerPurpose =
  | "occurrence"
  /** The last occurrence that fits in the iOS limit. It asks to open the app. */
  | "lastOccurrence"
  | "chain"
  | "return"
  | "test";

export interface RingSource {
  label: string;
  sound: RingSound;
}

export interface PlannedTrigger extends RingSource {
  purpose: TriggerPurpose;
  timing: TriggerTiming;
}

export function planOccurrence({
  alarm,
  instantMs,
}: Occurrence): PlannedTrigger {
  return planTimestamp("occurrence", alarm, instantMs);
}

export function planTimestamp(
  purpose: TriggerPurpose,
  { label, sound }: RingSource,
  fireAtMs: number,
): PlannedTrigger {
  return { purpose, label, sound, timing: { type: "timestamp", fireAtMs } };
}

export function planWallClock(
  { label, sound, hour, minute }: Alarm,
  weekdays: number[],
): PlannedTrigger {
  return {
    purpose: "occurrence",
    label,
    sound,
    timing: { type: "wallClock", schedule: { hour, minute, weekdays } },
  };
}
