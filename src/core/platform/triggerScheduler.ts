import type { AlarmSchedule, RingSound } from "../../models/alarm";

export type SchedulerKind = "android" | "iosNotifications" | "alarmKit";

export type TriggerTiming =
  | {
      type: "timestamp";
      /** Epoch milliseconds, a whole number of seconds. */
      fireAtMs: number;
    }
  | {
      /** Follows the time zone. Only an "alarmKit" scheduler receives it. */
      type: "wallClock";
      schedule: AlarmSchedule;
    };

export interface Trigger {
  /** Derived from the other fields, so equal ids mean equal triggers. */
  id: string;
  timing: TriggerTiming;
  sound: RingSound;
  title: string;
  body: string;
  /** The label of the button that opens the app, where the OS shows one. */
  openLabel: string;
  /** How long the OS keeps ringing if the app never takes over. */
  timeoutMs: number;
}

/** Rings through the OS, with no help from a running app. */
export interface TriggerScheduler {
  getKind(): Promise<SchedulerKind>;
  getPendingTriggerIds(): Promise<string[]>;
  /** A timestamp that has passed in the meantime rings as soon as possible. */
  createTrigger(trigger: Trigger): Promise<void>;
  /** Removes a pending trigger. A delivered one keeps ringing. */
  cancelTrigger(id: string): Promise<void>;
  /** The triggers that have fired and are still ringing or displayed. */
  getDeliveredTriggerIds(): Promise<string[]>;
  /** Stops a delivered trigger. A repeating one stays scheduled. */
  dismissDeliveredTrigger(id: string): Promise<void>;
}
