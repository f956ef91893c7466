import * as d from "decoders";
import { atom } from "jotai";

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

function withFallback<Value>(schema: d.Decoder<Value>, fallback: Value) {
  return d.either(schema, d.always(fallback));
}

/** Each invalid field falls back to its default, and the others are kept. */
function createSettingsSchema(defaults: UserSettings) {
  return d.object({
    explainLang: withFallback(d.oneOf(LESSON_LANGUAGES), defaults.explainLang),
    difficulty: withFallback(d.oneOf(DIFFICULTIES), defaults.difficulty),
    sleepVolume: withFallback(d.between(0, 1), defaults.sleepVolume),
    theme: withFallback(d.oneOf(THEME_PREFERENCES), defaults.theme),
    hasCompletedOnboarding: withFallback(
      d.boolean,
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
