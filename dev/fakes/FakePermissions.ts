import type {
  Permissions,
  RingCheck,
  RingCheckId,
} from "../../src/core/platform/permissions";

export class FakePermissions implements Permissions {
  readonly statuses: Record<RingCheckId, RingCheck["status"]> = {
    notifications: "ok",
    exactAlarms: "ok",
    fullScreen: "ok",
    alarmVolume: "ok",
    doNotDisturb: "ok",
    silentMode: "ok",
    batteryOptimization: "ok",
  };
  /** The user's answer to the OS's prompt. */
  willGrant = true;
  readonly openedSettings: RingCheckId[] = [];

  async getRingChecks(): Promise<RingCheck[]> {
    return Object.entries(this.statuses).map(([id, status]) => ({
      id: id as RingCheckId,
      status,
    }));
  }

  async requestAlarmPermissions(): Promise<void> {
    this.statuses.notifications = this.willGrant ? "ok" : "blocked";
  }

  async openSystemSettings(checkId: RingCheckId): Promise<void> {
    this.openedSettings.push(checkId);
  }
}
