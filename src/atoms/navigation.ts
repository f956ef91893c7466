import { atom } from "jotai";

import type { AlarmDraft } from "../models/alarm";

export type LandingScreen = "alarms" | "settings" | "topics";

/** Where the tabs open when they mount again after a session. */
export const landingScreenAtom = atom<LandingScreen>("alarms");

export interface UnsavedDraft {
  /** Undefined for a new alarm. */
  alarmId: string | undefined;
  draft: AlarmDraft;
}

/** The editor's unsaved changes, with which it opens again after a session. */
export const unsavedDraftAtom = atom<UnsavedDraft | null>(null);
