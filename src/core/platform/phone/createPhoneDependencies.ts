import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import Config from "react-native-config";

import type { AppDependencies, CrashReporter } from "../dependencies";
import { createAndroidAdapters } from "./android/createAndroidAdapters";
import { audioPlayer } from "./audioPlayer";
import { createCrashReporter } from "./crashReporter";
import { fileStore } from "./fileStore";
import { createIosAdapters } from "./ios/createIosAdapters";
import { forwardReconnections, networkMonitor } from "./networkMonitor";
import androidModule from "./specs/NativeAlarmSupportAndroid";
import iosModule from "./specs/NativeAlarmSupportIOS";
import { createSqlDriver } from "./sqlDriver";
import { createSystemEvents } from "./systemEvents";
import { unavailableBilling } from "./unavailableBilling";

function createOsAdapters(crashReporter: CrashReporter) {
  const events = createSystemEvents(crashReporter);
  forwardReconnections(events.emit);
  if (androidModule) {
    return createAndroidAdapters(androidModule, events);
  }
  if (iosModule) {
    return createIosAdapters(iosModule, events, crashReporter);
  }
  throw new Error(`The AlarmSupport module is not linked on ${Platform.OS}.`);
}

/** Call once, when the bundle loads: it registers the background handlers. */
export function createPhoneDependencies(): AppDependencies {
  const crashReporter = createCrashReporter();
  return {
    ...createOsAdapters(crashReporter),
    // The native release builds fail unless this is an HTTPS URL.
    apiBaseUrl: Config.API_BASE_URL ?? "",
    audioPlayer,
    billing: unavailableBilling,
    crashReporter,
    fileStore,
    keyValueStore: AsyncStorage,
    networkMonitor,
    sqlDriver: createSqlDriver(),
  };
}
