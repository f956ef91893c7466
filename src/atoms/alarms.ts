import { atom } from "jotai";

import type { Alarm } from "../models/alarm";
import { type AlarmSession, isSessionOpen } from "../models/session";

// Only the alarm engine writes the atoms of this module.

export const storageStatusAtom = atom<"loading" | "ready" | "failed">(
  "loading",
);

/** An alarm keeps its object identity until it changes. */
export const alarmListAtom = atom<Alarm[]>([]);

/** The open session, or the solved one until its Solved screen closes. */
export const sessionAtom = atom<AlarmSession | null>(null);

export const hasOpenSessionAtom = atom((get) =>
  isSessionOpen(get(sessionAtom)),
);

export const testAlarmTimeAtom = atom<number | null>(null);
