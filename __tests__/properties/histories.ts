import fc from "fast-check";

import { TIME_ZONES } from "./zoneTable";

/** Most start a few hours before a DST change. */
const STARTS = [
  { now: "2027-01-11T06:00Z", timeZone: "Europe/London" },
  { now: "2027-01-16T18:25Z", timeZone: "Asia/Kolkata" },
  { now: "2027-03-14T06:55Z", timeZone: "America/New_York" },
  { now: "2027-03-27T22:00Z", timeZone: "Europe/Berlin" },
  { now: "2027-10-30T22:00Z", timeZone: "Europe/Berlin" },
  { now: "2027-10-31T00:55Z", timeZone: "Europe/London" },
];

const alarmIndex = fc.nat(2);

const alarmEdit = fc.record({
  // Close times make alarms overlap. 01:30 and 02:30 are skipped or repeated by DST.
  time: fc.oneof(
    {
      weight: 3,
      arbitrary: fc.record({
        delayMinutes: fc.constantFrom(1, 2, 3, 4, 0, 12, 40, -10),
      }),
    },
    fc.record({ minuteOfDay: fc.constantFrom(420, 0, 90, 150, 1439) }),
  ),
  weekdays: fc.oneof(
    fc.constant([]),
    fc.constant([0, 1, 2, 3, 4, 5, 6]),
    fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  ),
  questionCount: fc.constantFrom(1, 2),
  returnMinutes: fc.constantFrom(1, 2, 3, 5),
});

const minutes = fc.constantFrom(1, 3, 20, 29, 31, 70, 600, 1500, 12_000);

function defineStep<const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields = {} as { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc
    .record(fields)
    .map((values) => ({ type, ...(values as Fields) }));
  return { weight, arbitrary };
}

const step = fc.oneof(
  defineStep(3, "saveAlarm", { alarmIndex, edit: alarmEdit }),
  defineStep(1, "deleteAlarm", { alarmIndex }),
  defineStep(1, "toggleAlarm", { alarmIndex }),
  defineStep(2, "toggleSkip", { alarmIndex }),
  defineStep(7, "waitForOccurrence"),
  defineStep(2, "deferOccurrence", { edit: alarmEdit }),
  defineStep(4, "waitSeconds", { seconds: fc.integer({ min: 1, max: 130 }) }),
  defineStep(3, "waitMinutes", { minutes }),
  defineStep(2, "openApp"),
  defineStep(2, "leaveApp"),
  defineStep(2, "lockScreen"),
  defineStep(3, "dismissRing"),
  defineStep(1, "pressVolumeKey"),
  defineStep(3, "startLesson"),
  defineStep(1, "answerWrongly"),
  defineStep(7, "answerCorrectly"),
  defineStep(3, "killProcess"),
  defineStep(4, "killAtWrite", {
    writeCount: fc.oneof(
      { weight: 3, arbitrary: fc.integer({ min: 1, max: 16 }) },
      fc.integer({ min: 17, max: 130 }),
    ),
  }),
  defineStep(1, "reboot"),
  defineStep(1, "powerOff", { minutes }),
  defineStep(1, "updateApp"),
  defineStep(2, "moveClock", { minutes, sign: fc.constantFrom(1, -1) }),
  defineStep(2, "setTimeZone", { timeZone: fc.constantFrom(...TIME_ZONES) }),
  defineStep(1, "togglePro"),
);

export const historyArbitrary = fc.record({
  start: fc.constantFrom(...STARTS),
  isPro: fc.boolean(),
  alarms: fc.array(alarmEdit, { minLength: 1, maxLength: 3 }),
  steps: fc.array(step, { minLength: 1, maxLength: 30, size: "max" }),
});

type GeneratedValue<Type> =
  Type extends fc.Arbitrary<infer Value> ? Value : never;
export type AlarmEdit = GeneratedValue<typeof alarmEdit>;
export type Step = GeneratedValue<typeof step>;
export type History = GeneratedValue<typeof historyArbitrary>;
