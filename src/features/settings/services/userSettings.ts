import { atom } from "jotai";
import * as v from "valibot";

import { userSettingsAtom } from "../../../atoms/settings";
import type { AppContext } from "../../../core/appContext";
import { getInterfaceLanguage } from "../../../core/i18n/createI18n";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import { DIFFICULTIES, LESSON_LANGUAGES } from "../../../models/lesson";
import {
  DEFAULT_USER_SETTINGS,
  THEME_PREFERENCES,
  type UserSettings,
} from "../../../models/settings";

const SETTINGS_KEY = "settings";

/** What a failed write reverts to. It differs from userSettingsAtom while a write is pending. */
const storedSettingsAtom = atom(DEFAULT_USER_SETTINGS);

/** Each invalid field falls back to its default, and the others are kept. */
function createSettingsSchema(defaults: UserSettings) {
  return v.object({
    explainLang: v.fallback(v.picklist(LESSON_LANGUAGES), defaults.explainLang),
    difficulty: v.fallback(v.picklist(DIFFICULTIES), defaults.difficulty),
    sleepVolume: v.fallback(
      v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
      defaults.sleepVolume,
    ),
    theme: v.fallback(v.picklist(THEME_PREFERENCES), defaults.theme),
    hasCompletedOnboarding: v.fallback(
      v.boolean(),
      defaults.hasCompletedOnboarding,
    ),
  });
}

export async function loadUserSettings(context: AppContext): Promise<void> {
  const defaults = {
    ...DEFAULT_USER_SETTINGS,
    explainLang: getInterfaceLanguage(context.device.getLocale()),
  };
  const schema = createSettingsSchema(defaults);
  const settings = await readStoredValue(context, SETTINGS_KEY, schema);
  context.store.set(storedSettingsAtom, settings ?? defaults);
  context.store.set(userSettingsAtom, settings ?? defaults);
}

/** Applies the changes at once. If they cannot be stored, it reverts and rejects. */
export async function updateUserSettings(
  context: AppContext,
  changes: Partial<UserSettings>,
): Promise<void> {
  const { store } = context;
  const settings = { ...store.get(userSettingsAtom), ...changes };
  store.set(userSettingsAtom, settings);
  try {
    await writeStoredValue(context, SETTINGS_KEY, settings);
    store.set(storedSettingsAtom, settings);
  } catch (error) {
    // A later update writes every field again, and reverts them if it fails too.
    if (store.get(userSettingsAtom) === settings) {
      store.set(userSettingsAtom, store.get(storedSettingsAtom));
    }
    throw error;
  }
}
