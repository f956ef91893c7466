import initSqlJs from "sql.js";

import { FakePhone } from "../../dev/fakes/FakePhone";
import { FixtureServer } from "../../dev/FixtureServer";
import { seedUser, type UserSeed } from "../../dev/seedUser";
import { sessionAtom } from "../../src/atoms/alarms";
import { userSettingsAtom } from "../../src/atoms/settings";
import { MINUTE_MS } from "../../src/core/time/durations";
import {
  recordAnswer,
  startChallenge,
  startLesson,
} from "../../src/features/session/services/sessionActions";
import { isSessionOpen } from "../../src/models/session";
import { buildPack } from "./builders";

export interface PhoneOptions {
  /** The default is Monday 11 January 2027, 06:00 UTC. */
  now?: string;
  timeZone?: string;
  /** Without one, the phone is offline. */
  apiBaseUrl?: string;
}

export type UserPhoneOptions = PhoneOptions & Partial<UserSeed>;

const runningServers: FixtureServer[] = [];
afterEach(() =>
  Promise.all(runningServers.splice(0).map((server) => server.stop())),
);

/** The server stops after the test. */
export async function startFixtureServer() {
  const server = new FixtureServer();
  runningServers.push(server);
  return { server, apiBaseUrl: await server.start() };
}

/** Returns a phone with a fresh install that has not been opened. */
export async function createPhone({
  now = "2027-01-11T06:00:00Z",
  timeZone = "UTC",
  apiBaseUrl,
}: PhoneOptions = {}) {
  const { Database } = await initSqlJs();
  const phone = new FakePhone({
    apiBaseUrl: apiBaseUrl ?? "http://127.0.0.1",
    database: new Database(),
    nowMs: Date.parse(now),
    timeZone,
  });
  phone.isOnline = apiBaseUrl !== undefined;
  return phone;
}

/** Returns a phone on which an onboarded user has the app open, with Spanish by default. */
export async function createUserPhone(options: UserPhoneOptions = {}) {
  const phone = await createPhone(options);
  await seedUser(phone, { packs: [buildPack()], ...options });
  return phone;
}

/** Returns a user's phone at 07:00, when the default one-time alarm rings. */
export async function createRingingPhone(options: UserPhoneOptions = {}) {
  const phone = await createUserPhone({ alarms: [{}], ...options });
  await advanceTo(phone, "2027-01-11T07:00Z");
  return phone;
}

export function restartApp(phone: FakePhone) {
  phone.forceQuit();
  return phone.openApp();
}

export function getContext(phone: FakePhone) {
  if (phone.context === null) {
    throw new Error("The app's process is not running");
  }
  return phone.context;
}

export function getSession(phone: FakePhone) {
  return getContext(phone).store.get(sessionAtom);
}

export function getSettings(phone: FakePhone) {
  return getContext(phone).store.get(userSettingsAtom);
}

export function getVolume(phone: FakePhone): number | undefined {
  return phone.audioPlayer.playingSounds[0]?.volume;
}

export function getPlayingSources(phone: FakePhone) {
  return phone.audioPlayer.playingSounds.map(({ source }) => source);
}

export function advanceTo(phone: FakePhone, isoTime: string) {
  return phone.clock.advanceTo(Date.parse(isoTime));
}

/** Ends the subscription in the store, and makes the app check it. */
export function lapsePro(phone: FakePhone) {
  phone.billing.lapse();
  return phone.device.emit("enteredForeground");
}

/** Silences the ring, and advances to the return of an alarm with returnMinutes 1. */
export async function silenceUntilReturn(phone: FakePhone) {
  await phone.pressVolumeKey();
  await phone.clock.advanceBy(MINUTE_MS);
}

export async function answerQuestion(phone: FakePhone, isCorrect: boolean) {
  await startLesson(getContext(phone));
  await startChallenge(getContext(phone));
  await recordAnswer(getContext(phone), isCorrect);
}

export async function solveSession(phone: FakePhone) {
  while (isSessionOpen(getSession(phone))) {
    await answerQuestion(phone, true);
  }
}
