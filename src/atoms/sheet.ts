import { atom } from "jotai";

/** While it is above 0, screen readers cannot reach the screen behind the sheets. */
export const openSheetCountAtom = atom(0);
