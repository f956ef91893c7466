import initSqlJs from "sql.js";

import { FakeAndroid } from "../../dev/fakes/libraries/FakeAndroid";
import { FakeIos } from "../../dev/fakes/libraries/FakeIos";
import {
  type Profile,
  SimulatedPhone,
  type SimulatedPhoneOptions,
} from "../../dev/fakes/libraries/SimulatedPhone";
import type {
  AppDependencies,
  SystemEvent,
} from "../../src/core/platform/dependencies";
import type { Trigger } from "../../src/core/platform/triggerScheduler";
import { MINUTE_MS } from "../../src/core/time/durations";

afterEach(() => jest.restoreAllMocks());

export interface ClockOptions {
  /** An ISO time, or HH:mm[:ss] UTC on Monday 11 January 2027. The default is 06:00. */
  now?: string;
  timeZone?: string;
}

export function parseTime(time: string): number {
  return Date.parse(time.includes("T") ? time : `2027-01-11T${time}Z`);
}

export async function createSimulatedPhone(
  profile: Profile,
  onLaunch: SimulatedPhoneOptions["onLaunch"],
  { now = "06:00", timeZone = "UTC" }: ClockOptions = {},
) {
  const { Database } = await initSqlJs();
  const database = new Database();
  return new SimulatedPhone({
    profile,
    database,
    nowMs: parseTime(now),
    timeZone,
    onLaunch,
  });
}

/** Opens a process that runs only the adapters. dependencies follows each relaunch. */
export async function launchAdapters(profile: Profile, options?: ClockOptions) {
  const dependencies = {} as AppDependencies;
  const events: SystemEvent[] = [];
  const phone = await createSimulatedPhone(
    profile,
    (launchedDependencies) => {
      Object.assign(dependencies, launchedDependencies);
      dependencies.device.subscribe(async (event) => {
        events.push(event);
      });
    },
    options,
  );
  await phone.openApp();
  return { phone, dependencies, events };
}

export function buildTrigger(
  time: string,
  fields: Partial<Trigger> = {},
): Trigger {
  return {
    id: `trigger-${time}`,
    timing: { type: "timestamp", fireAtMs: parseTime(time) },
    sound: "marimba",
    title: "Work",
    body: "Time to wake up",
    openLabel: "Start lesson",
    timeoutMs: 30 * MINUTE_MS,
    ...fields,
  };
}

export function getAndroid({ os }: SimulatedPhone): FakeAndroid {
  if (os instanceof FakeAndroid) {
    return os;
  }
  throw new Error(`Expected android, but the OS is ${os.name}`);
}

export function getIos({ os }: SimulatedPhone): FakeIos {
  if (os instanceof FakeIos) {
    return os;
  }
  throw new Error(`Expected ios, but the OS is ${os.name}`);
}

export function advanceTo(phone: SimulatedPhone, time: string): Promise<void> {
  return phone.advanceTo(parseTime(time));
}

export function getAudibleSources(phone: SimulatedPhone) {
  return phone.getAudibleSounds().map(({ source }) => source);
}

export function getAudibleNames(phone: SimulatedPhone) {
  return phone.getAudibleSounds().map(({ name }) => name);
}

/** Returns the ISO time at which a sound starts, or null if none does by limitTime. */
export async function waitUntilAudible(
  phone: SimulatedPhone,
  limitTime: string,
) {
  const isAudible = () => phone.getAudibleSounds().length > 0;
  await phone.advanceTo(parseTime(limitTime), isAudible);
  return isAudible() ? new Date(phone.clock.nowMs).toISOString() : null;
}

export async function expectFirstSoundAt(phone: SimulatedPhone, time: string) {
  expect(await waitUntilAudible(phone, time)).toBe(
    new Date(parseTime(time)).toISOString(),
  );
}

export async function expectSilenceUntil(phone: SimulatedPhone, time: string) {
  expect(await waitUntilAudible(phone, time)).toBeNull();
}
