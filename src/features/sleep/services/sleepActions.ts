import * as d from "decoders";

import { hasOpenSessionAtom } from "../../../atoms/alarms";
import { isSleepActiveAtom, sleepSelectionAtom } from "../../../atoms/sleep";
import { limitsAtom, paywallRequestAtom } from "../../../atoms/subscription";
import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { showSaveError } from "../../../core/showSaveError";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import {
  SLEEP_MODES,
  SLEEP_SOUND_IDS,
  type SleepMode,
  type SleepSelection,
  type SleepSoundId,
} from "../../../models/sleep";
import { updateUserSettings } from "../../settings/services/userSettings";
import { playSound, restartSleepTimer } from "./sleepPlayer";
import { prepareSoundFile } from "./soundFiles";

const SELECTION_KEY = "sleepSelection";

const selectionSchema = d.object({
  soundId: d.oneOf(SLEEP_SOUND_IDS),
  mode: d.oneOf(SLEEP_MODES),
});

export async function loadSleepSelection(context: AppContext): Promise<void> {
  const selection = await readStoredValue(
    context,
    SELECTION_KEY,
    selectionSchema,
  );
  if (selection !== undefined) {
    context.store.set(sleepSelectionAtom, selection);
  }
}

export function startSleep(context: AppContext): Promise<void> {
  const { store } = context;
  return runWithPro(context, async () => {
    // A purchase can complete while an alarm rings.
    if (!store.get(hasOpenSessionAtom)) {
      await playSound(context, store.get(sleepSelectionAtom).soundId);
    }
  });
}

/** Downloads the sound if needed, and switches to it if another one is playing. */
export function selectSound(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<void> {
  return runWithPro(context, async () => {
    await Promise.all([
      updateSelection(context, { soundId }),
      context.store.get(isSleepActiveAtom)
        ? playSound(context, soundId)
        : prepareSoundFile(context, soundId),
    ]);
  });
}

/** A running timer restarts, also when mode is its own. */
export function selectMode(
  context: AppContext,
  mode: SleepMode,
): Promise<void> {
  return runWithPro(context, async () => {
    const write = updateSelection(context, { mode });
    restartSleepTimer(context);
    await write;
  });
}

export async function setSleepVolume(
  context: AppContext,
  sleepVolume: number,
): Promise<void> {
  try {
    await updateUserSettings(context, { sleepVolume });
  } catch (error) {
    showSaveError(context, error);
  }
}

/** Without Pro it opens the paywall, and runs the action after a purchase. */
async function runWithPro(
  { store }: AppContext,
  action: () => Promise<void>,
): Promise<void> {
  if (store.get(limitsAtom).canPlaySleepSounds) {
    await action();
  } else {
    store.set(paywallRequestAtom, { feature: "sleep", onUnlocked: action });
  }
}

/** The selection applies at once, and also when it cannot be stored. */
async function updateSelection(
  context: AppContext,
  changes: Partial<SleepSelection>,
): Promise<void> {
  const selection = { ...context.store.get(sleepSelectionAtom), ...changes };
  context.store.set(sleepSelectionAtom, selection);
  await runReported(context, "write sleep selection", () =>
    writeStoredValue(context, SELECTION_KEY, selection),
  );
}
