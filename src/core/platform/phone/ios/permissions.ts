import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
} from "@notifee/react-native";
import { Linking } from "react-native";

import type { Permissions, RingCheck } from "../../permissions";
import type { Spec } from "../specs/NativeAlarmSupportIOS";

/** One step of the volume keys. */
const MINIMUM_OUTPUT_VOLUME = 1 / 16;

async function canPlayNotificationSounds(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return (
    settings.authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    settings.ios.sound === IOSNotificationSetting.ENABLED
  );
}

async function getRingChecks(native: Spec): Promise<RingCheck[]> {
  const authorization = native.getAlarmAuthorization();
  const usesAlarmKit = authorization === "authorized";
  // iOS reports neither the silent switch nor Focus, and only AlarmKit overrides them.
  const overrideStatus = usesAlarmKit ? "ok" : "warning";
  const deniedStatus = usesAlarmKit ? "warning" : "blocked";
  const alarmKitChecks: RingCheck[] =
    authorization === "unsupported"
      ? []
      : [{ id: "exactAlarms", status: overrideStatus }];
  return [
    {
      id: "notifications",
      status: (await canPlayNotificationSounds()) ? "ok" : deniedStatus,
    },
    ...alarmKitChecks,
    { id: "silentMode", status: overrideStatus },
    { id: "doNotDisturb", status: overrideStatus },
    // The app plays the ring at the media volume once it takes over.
    {
      id: "alarmVolume",
      status:
        native.getOutputVolume() > MINIMUM_OUTPUT_VOLUME ? "ok" : "warning",
    },
  ];
}

export function createPermissions(native: Spec): Permissions {
  return {
    getRingChecks: () => getRingChecks(native),
    async requestAlarmPermissions() {
      await notifee.requestPermission({ badge: false, carPlay: false });
      await native.requestAlarmAuthorization();
    },
    // The app's own page is the only one that iOS lets an app open.
    openSystemSettings: () => Linking.openSettings(),
  };
}
