import { atom } from "jotai";

import { alarmListAtom } from "../../../atoms/alarms";
import { userSettingsAtom } from "../../../atoms/settings";
import {
  hasPlaybackFailedAtom,
  sleepPlaybackAtom,
  sleepSelectionAtom,
  startRequestAtom,
} from "../../../atoms/sleep";
import type { AppContext } from "../../../core/appContext";
import type {
  Playback,
  Unsubscribe,
} from "../../../core/platform/dependencies";
import { toIsoString } from "../../../core/time/localTime";
import type { SleepSoundId } from "../../../models/sleep";
import {
  hideSleepNotification,
  showSleepNotification,
} from "./sleepNotification";
import { getFadeGain, getSleepTimer, type SleepTimer } from "./sleepTimer";
import { prepareSoundFile } from "./soundFiles";

const FADE_STEP_MS = 100;

/** Lasts from Play until the sound stops, across changes of sound. */
interface Player {
  soundId: SleepSoundId;
  output: Playback;
  /** Never increases until the timer restarts, even if the clock moves back. */
  fadeGain: number;
  cancelUpdate: Unsubscribe | null;
}

const playerAtom = atom<Player | null>(null);

/** Plays soundId once its file is ready. Until then the current sound continues. */
export async function playSound(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<void> {
  const { audioPlayer, store } = context;
  if (store.get(playerAtom)?.soundId === soundId) {
    store.set(startRequestAtom, null);
    return;
  }
  const request = { soundId };
  const isRequested = () => store.get(startRequestAtom) === request;
  store.set(startRequestAtom, request);
  store.set(hasPlaybackFailedAtom, false);

  try {
    const path = await prepareSoundFile(context, soundId);
    if (path === null || !isRequested()) {
      return;
    }
    const output = await audioPlayer.playFile(path, {
      volume: getOutputVolume(context),
      onError: (error) => handlePlaybackError(context, error),
    });
    if (isRequested()) {
      replaceOutput(context, soundId, output);
    } else {
      output.stop();
    }
  } catch (error) {
    if (isRequested()) {
      handlePlaybackError(context, error);
    }
  } finally {
    if (isRequested()) {
      store.set(startRequestAtom, null);
    }
  }
}

/** Synchronous, so that the sound is silent before a ring starts. */
export function stopSleep(context: AppContext): void {
  const { store } = context;
  const player = store.get(playerAtom);
  store.set(startRequestAtom, null);
  if (player !== null) {
    store.set(playerAtom, null);
    store.set(sleepPlaybackAtom, (playback) => ({
      ...playback,
      state: "stopped",
    }));
    player.cancelUpdate?.();
    void hideSleepNotification(context);
    player.output.stop();
  }
}

/** Starts the selected timer from now, which also ends a fade. */
export function restartSleepTimer(context: AppContext): void {
  const { clock, store } = context;
  const player = store.get(playerAtom);
  if (player !== null) {
    player.fadeGain = 1;
    store.set(sleepPlaybackAtom, {
      soundId: player.soundId,
      mode: getSelectedTimer(context).mode,
      startedAt: toIsoString(clock.getNowMs()),
      state: "playing",
    });
    updatePlayback(context);
  }
}

/** Synchronizes the volume, the state and the notification with the clock. */
export function updatePlayback(context: AppContext): void {
  const { clock, store } = context;
  const player = store.get(playerAtom);
  if (player === null) {
    return;
  }
  const playback = store.get(sleepPlaybackAtom);
  const timer = getSelectedTimer(context);
  if (timer.mode !== playback.mode) {
    // The last alarm was removed, or the first one was set.
    restartSleepTimer(context);
    return;
  }

  player.cancelUpdate?.();
  const nowMs = clock.getNowMs();
  // An "untilAlarm" timer never fades: the alarm's session stops the sound.
  const fadeStartMs = timer.alarm ? Infinity : timer.endMs;
  player.fadeGain = Math.min(player.fadeGain, getFadeGain(fadeStartMs, nowMs));
  if (player.fadeGain === 0) {
    stopSleep(context);
    return;
  }
  const state = nowMs < fadeStartMs ? "playing" : "fading";
  if (state !== playback.state || player.soundId !== playback.soundId) {
    store.set(sleepPlaybackAtom, {
      ...playback,
      soundId: player.soundId,
      state,
    });
  }
  player.output.setVolume(getOutputVolume(context));
  if (timer.alarm === null) {
    const delayMs = state === "fading" ? FADE_STEP_MS : fadeStartMs - nowMs;
    player.cancelUpdate = clock.startTimer(delayMs, () =>
      updatePlayback(context),
    );
  }
  void showSleepNotification(context, player.soundId, timer);
}

function replaceOutput(
  context: AppContext,
  soundId: SleepSoundId,
  output: Playback,
): void {
  const player = context.store.get(playerAtom);
  if (player === null) {
    context.store.set(playerAtom, {
      soundId,
      output,
      fadeGain: 1,
      cancelUpdate: null,
    });
    restartSleepTimer(context);
  } else {
    player.output.stop();
    context.store.set(playerAtom, { ...player, soundId, output });
    updatePlayback(context);
  }
}

function handlePlaybackError(context: AppContext, error: unknown): void {
  context.crashReporter.reportError(error, "play sleep sound");
  context.store.set(hasPlaybackFailedAtom, true);
  stopSleep(context);
}

function getSelectedTimer({ clock, store }: AppContext): SleepTimer {
  return getSleepTimer(
    store.get(sleepSelectionAtom).mode,
    Date.parse(store.get(sleepPlaybackAtom).startedAt),
    store.get(alarmListAtom),
    clock.getUtcOffsetMinutes,
  );
}

function getOutputVolume({ store }: AppContext): number {
  const fadeGain = store.get(playerAtom)?.fadeGain ?? 1;
  return store.get(userSettingsAtom).sleepVolume * fadeGain;
}
