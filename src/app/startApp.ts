import { deviceLocaleAtom } from "../atoms/device";
import type { AppContext } from "../core/appContext";
import { getInterfaceLanguage } from "../core/i18n/createI18n";
import { startRingChecks } from "../features/alarms/services/ringChecks";
import { startAlarmEngine } from "../features/session/services/alarmEngine";
import { startSleepService } from "../features/sleep/services/sleepService";
import { startTopicService } from "../features/topics/services/topicService";

/** Starts everything that runs without a React tree. Alarms come first. */
export async function startApp(context: AppContext): Promise<void> {
  followDeviceLocale(context);
  await Promise.all([
    startAlarmEngine(context),
    startRingChecks(context),
    startSleepService(context),
    startTopicService(context),
  ]);
}

function followDeviceLocale({ device, i18n, store }: AppContext): void {
  device.subscribe(async (event) => {
    if (event === "enteredForeground") {
      const locale = device.getLocale();
      store.set(deviceLocaleAtom, locale);
      await i18n.changeLanguage(getInterfaceLanguage(locale));
    }
  });
}
