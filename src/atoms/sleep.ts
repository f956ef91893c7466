import { atom } from "jotai";

import type { DownloadState } from "../core/api/downloadError";
import {
  DEFAULT_SLEEP_SELECTION,
  type SleepPlayback,
  type SleepSoundId,
} from "../models/sleep";

export type BySoundId<Value> = Partial<Record<SleepSoundId, Value>>;

export const sleepSelectionAtom = atom(DEFAULT_SLEEP_SELECTION);

/** Never persisted: the sound ends with the process, so every launch is stopped. */
export const sleepPlaybackAtom = atom<SleepPlayback>({
  ...DEFAULT_SLEEP_SELECTION,
  startedAt: new Date(0).toISOString(),
  state: "stopped",
});

/** The sound that starts once its file is ready. Replacing the object cancels that. */
export const startRequestAtom = atom<{ soundId: SleepSoundId } | null>(null);

/** True from a start request until the sound stops. */
export const isSleepActiveAtom = atom(
  (get) =>
    get(startRequestAtom) !== null ||
    get(sleepPlaybackAtom).state !== "stopped",
);

export const hasPlaybackFailedAtom = atom(false);

/** The SHA-256 of each sound that is stored on the phone. */
export const storedDigestsAtom = atom<BySoundId<string>>({});

export const soundDownloadsAtom = atom<BySoundId<DownloadState>>({});
