export const SLEEP_SOUND_IDS = [
  "rain",
  "forest",
  "fireplace",
  "ocean",
  "fan",
  "air-conditioner",
  "brown-noise",
  "white-noise",
] as const;
export type SleepSoundId = (typeof SLEEP_SOUND_IDS)[number];

export const SLEEP_MODES = ["15m", "60m", "untilAlarm"] as const;
export type SleepMode = (typeof SLEEP_MODES)[number];

/** What Play starts. */
export interface SleepSelection {
  soundId: SleepSoundId;
  mode: SleepMode;
}

export interface SleepPlayback extends SleepSelection {
  /** When the current timer started. A change of sound keeps it. */
  startedAt: string;
  state: "playing" | "fading" | "stopped";
}

export const DEFAULT_SLEEP_SELECTION: SleepSelection = {
  soundId: "rain",
  mode: "60m",
};
