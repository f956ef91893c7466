import notifee, { AuthorizationStatus } from "@notifee/react-native";

import type { Permissions, RingCheck, RingCheckId } from "../../permissions";
import type { Spec } from "../specs/NativeAlarmSupportAndroid";
import { canScheduleExactAlarms } from "./triggerScheduler";

function getBlockingStatus(isBlocked: boolean): RingCheck["status"] {
  return isBlocked ? "blocked" : "ok";
}

function getWarningStatus(isAtRisk: boolean): RingCheck["status"] {
  return isAtRisk ? "warning" : "ok";
}

async function getRingChecks(native: Spec): Promise<RingCheck[]> {
  const [settings, canSchedule, isBatteryOptimized, ring] = await Promise.all([
    notifee.getNotificationSettings(),
    canScheduleExactAlarms(),
    notifee.isBatteryOptimizationEnabled(),
    native.getRingStatus(),
  ]);
  const isDenied =
    settings.authorizationStatus !== AuthorizationStatus.AUTHORIZED;
  return [
    {
      id: "notifications",
      status: getBlockingStatus(isDenied || ring.isAlarmChannelBlocked),
    },
    { id: "exactAlarms", status: getBlockingStatus(!canSchedule) },
    {
      id: "doNotDisturb",
      status: getBlockingStatus(ring.isAlarmBlockedByDoNotDisturb),
    },
    {
      id: "alarmVolume",
      status: getBlockingStatus(ring.isAlarmVolumeAtMinimum),
    },
    {
      id: "fullScreen",
      status: getWarningStatus(!ring.canUseFullScreenIntent),
    },
    {
      id: "batteryOptimization",
      status: ring.isBackgroundRestricted
        ? "blocked"
        : getWarningStatus(isBatteryOptimized),
    },
    // Silent mode does not mute the alarm stream.
    { id: "silentMode", status: "ok" },
  ];
}

export function createPermissions(native: Spec): Permissions {
  const openAppPage = (name: string) => () =>
    native.openSettings(`android.settings.${name}`, true);
  const openSystemPage = (name: string) => () =>
    native.openSettings(`android.settings.${name}`, false);

  const settingsOpeners: Record<RingCheckId, () => Promise<void>> = {
    notifications: () => notifee.openNotificationSettings(),
    exactAlarms: openAppPage("REQUEST_SCHEDULE_EXACT_ALARM"),
    fullScreen: openAppPage("MANAGE_APP_USE_FULL_SCREEN_INTENT"),
    batteryOptimization: openAppPage("APPLICATION_DETAILS_SETTINGS"),
    alarmVolume: openSystemPage("SOUND_SETTINGS"),
    silentMode: openSystemPage("SOUND_SETTINGS"),
    doNotDisturb: openSystemPage("ZEN_MODE_PRIORITY_SETTINGS"),
  };

  return {
    getRingChecks: () => getRingChecks(native),
    // Exact alarms have no prompt: Android grants them at installation.
    async requestAlarmPermissions() {
      await notifee.requestPermission();
    },
    openSystemSettings: (checkId) => settingsOpeners[checkId](),
  };
}
