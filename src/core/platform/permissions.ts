export type RingCheckId =
  | "notifications"
  | "exactAlarms"
  | "fullScreen"
  | "batteryOptimization"
  | "alarmVolume"
  | "silentMode"
  | "doNotDisturb";

export interface RingCheck {
  id: RingCheckId;
  /** "blocked" stops the ring. "warning" may, or the OS does not report the state. */
  status: "ok" | "warning" | "blocked";
}

export interface Permissions {
  /** The checks that apply to this phone, most important first. */
  getRingChecks(): Promise<RingCheck[]>;
  /** Shows the OS's notification and alarm permission prompts. */
  requestAlarmPermissions(): Promise<void>;
  openSystemSettings(checkId: RingCheckId): Promise<void>;
}
