import { alarmListAtom, sessionAtom } from "../../../atoms/alarms";
import { userSettingsAtom } from "../../../atoms/settings";
import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { isSessionOpen } from "../../../models/session";
import { loadSleepSelection } from "./sleepActions";
import { stopSleep, updatePlayback } from "./sleepPlayer";
import { loadStoredSounds } from "./storedSounds";

/**
 * Connects sleep playback to the alarms and the OS. A lapse of Pro is not among its
 * inputs: like an open session, a sound that is playing runs to its end.
 */
export async function startSleepService(context: AppContext): Promise<void> {
  const { device, store } = context;
  // A store listener that throws would fail the alarm engine's write, and so the ring.
  const stop = () =>
    runReported(context, "stop sleep sound", async () => stopSleep(context));
  const update = () =>
    runReported(context, "update sleep sound", async () =>
      updatePlayback(context),
    );

  store.sub(sessionAtom, () => {
    if (isSessionOpen(store.get(sessionAtom))) {
      void stop();
    }
  });
  store.sub(alarmListAtom, update);
  store.sub(userSettingsAtom, update);
  device.subscribe((event) =>
    event === "sleepStopPressed" ? stop() : update(),
  );

  await loadSleepSelection(context);
  await runReported(context, "load sleep sounds", () =>
    loadStoredSounds(context),
  );
}
