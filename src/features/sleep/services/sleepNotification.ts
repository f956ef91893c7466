import { atom } from "jotai";

import { deviceLocaleAtom } from "../../../atoms/device";
import type { AppContext } from "../../../core/appContext";
import type { NotificationText } from "../../../core/platform/dependencies";
import { runReported } from "../../../core/runReported";
import { toTimeOfDay } from "../../../core/time/localTime";
import { formatTimeOfDay } from "../../../core/time/timeFormat";
import type { SleepSoundId } from "../../../models/sleep";
import type { SleepTimer } from "./sleepTimer";

const shownTextAtom = atom<NotificationText | null>(null);

/** Calls the OS only when the text changes. The sound plays even if the call fails. */
export async function showSleepNotification(
  context: AppContext,
  soundId: SleepSoundId,
  timer: SleepTimer,
): Promise<void> {
  const { clock, i18n, notifier, store } = context;
  const time = formatTimeOfDay(
    toTimeOfDay(timer.endMs, clock.getUtcOffsetMinutes),
    store.get(deviceLocaleAtom).uses24HourClock,
    i18n.t,
  );
  const text = {
    title: i18n.t(`sleep.sounds.${soundId}`),
    body: i18n.t(timer.alarm ? "sleep.untilAlarm" : "sleep.stopsAt", { time }),
  };
  const shownText = store.get(shownTextAtom);
  if (text.title !== shownText?.title || text.body !== shownText.body) {
    store.set(shownTextAtom, text);
    await runReported(context, "show sleep notification", () =>
      notifier.showSleep(text, i18n.t("sleep.stop")),
    );
  }
}

export async function hideSleepNotification(
  context: AppContext,
): Promise<void> {
  context.store.set(shownTextAtom, null);
  await runReported(context, "hide sleep notification", () =>
    context.notifier.hideSleep(),
  );
}
