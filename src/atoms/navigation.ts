import { atom } from "jotai";

export type LandingScreen = "alarms" | "settings" | "topics";

/** Where the tabs open when they mount again after a session. */
export const landingScreenAtom = atom<LandingScreen>("alarms");
