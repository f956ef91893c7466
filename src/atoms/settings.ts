import { atom } from "jotai";

import type { Difficulty } from "../models/lesson";
import { DEFAULT_USER_SETTINGS } from "../models/settings";
import { limitsAtom } from "./subscription";

export const userSettingsAtom = atom(DEFAULT_USER_SETTINGS);

/** The level that is taught: without Pro, a stored Hard acts as Normal. */
export const activeDifficultyAtom = atom<Difficulty>((get) => {
  const { difficulty } = get(userSettingsAtom);
  const isLocked = difficulty === "hard" && !get(limitsAtom).canUseHardLevel;
  return isLocked ? "normal" : difficulty;
});
