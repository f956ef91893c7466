import type { SchedulerKind } from "../../../src/core/platform/triggerScheduler";
import { DAY_MS, MINUTE_MS } from "../../../src/core/time/durations";
import { scheduleFromNow } from "../../../src/features/alarms/services/alarmOccurrences";
import { computeTriggers } from "../../../src/features/session/services/computeTriggers";
import type { PlannedTrigger } from "../../../src/features/session/services/plannedTrigger";
import type { Alarm } from "../../../src/models/alarm";
import { FREE_LIMITS, PRO_LIMITS } from "../../../src/models/entitlement";
import type { AlarmSession } from "../../../src/models/session";
import { buildAlarm, EVERY_DAY } from "../../support/builders";

const NOW_MS = Date.parse("2027-01-11T06:00Z");
const FIRST_OCCURRENCE_MS = Date.parse("2027-01-11T07:00Z");

/** Every 15 minutes from 07:00. */
const FIFTY_DAILY_ALARMS = Array.from({ length: 50 }, (_, index) => ({
  hour: 7 + Math.floor(index / 4),
  minute: (index % 4) * 15,
  weekdays: EVERY_DAY,
}));

const SILENCED_SESSION = {
  firedAt: "2027-01-11T05:59:00.000Z",
  state: "snoozedUnsolved",
  isSilenced: true,
  returnMinutes: 1,
  nextReturnAt: "2027-01-11T06:01:00.000Z",
} as AlarmSession;

const SCENARIOS = [
  { name: "a free user", limits: FREE_LIMITS, session: null },
  { name: "a Pro user", limits: PRO_LIMITS, session: null },
  {
    name: "an unsolved Pro session",
    limits: PRO_LIMITS,
    session: SILENCED_SESSION,
  },
];

function planTriggers(
  schedulerKind: SchedulerKind,
  alarmFields: Partial<Alarm>[],
  { limits, session } = SCENARIOS[0],
) {
  const clockSnapshot = { nowMs: NOW_MS, getUtcOffsetMinutes: () => 0 };
  const alarms = alarmFields.map((fields) =>
    scheduleFromNow(buildAlarm(fields), clockSnapshot),
  );
  return computeTriggers({ alarms, session, testAlarmMs: null }, false, {
    ...clockSnapshot,
    limits,
    schedulerKind,
  });
}

function listOccurrenceTimings(triggers: PlannedTrigger[]) {
  return triggers
    .filter(({ purpose }) => ["occurrence", "lastOccurrence"].includes(purpose))
    .map(({ timing }) =>
      timing.type === "timestamp" ? timing.fireAtMs : timing.schedule,
    );
}

function listTimes(
  count: number,
  intervalMs: number,
  startMs = FIRST_OCCURRENCE_MS,
) {
  return Array.from(
    { length: count },
    (_, index) => startMs + index * intervalMs,
  );
}

describe.each(SCENARIOS)("with $name", (scenario) => {
  test.each([
    ["android", 25, 20],
    ["iosNotifications", 60, 21],
  ] as const)(
    "50 daily alarms on %s take at most %i triggers, with the soonest %i occurrences",
    (kind, budget, occurrenceCount) => {
      const triggers = planTriggers(kind, FIFTY_DAILY_ALARMS, scenario);

      expect(triggers.length).toBeLessThanOrEqual(budget);
      expect(listOccurrenceTimings(triggers).slice(0, occurrenceCount)).toEqual(
        listTimes(occurrenceCount, 15 * MINUTE_MS),
      );
    },
  );

  test("50 daily alarms on AlarmKit take one schedule each and at most 11 returns", () => {
    const triggers = planTriggers("alarmKit", FIFTY_DAILY_ALARMS, scenario);

    expect(listOccurrenceTimings(triggers)).toEqual(FIFTY_DAILY_ALARMS);
    expect(triggers.length).toBeLessThanOrEqual(50 + 11);
  });

  test.each(["android", "iosNotifications"] as const)(
    "returns on %s leave 20 days of a daily alarm scheduled",
    (kind) => {
      const triggers = planTriggers(kind, [{ weekdays: EVERY_DAY }], scenario);

      expect(listOccurrenceTimings(triggers).slice(0, 20)).toEqual(
        listTimes(20, DAY_MS),
      );
    },
  );
});

test("no iOS trigger asks to open the app when every occurrence fits", () => {
  const triggers = planTriggers("iosNotifications", [{}, { hour: 8 }]);

  expect(listOccurrenceTimings(triggers)).toHaveLength(2);
  expect(triggers.map(({ purpose }) => purpose)).not.toContain(
    "lastOccurrence",
  );
});

test("a skip on AlarmKit replaces its weekday with timestamps for the next 4 weeks", () => {
  const triggers = planTriggers("alarmKit", [
    { weekdays: [1, 2, 3], skippedOccurrenceAt: "2027-01-11T07:00" },
  ]);

  expect(listOccurrenceTimings(triggers)).toEqual([
    { hour: 7, minute: 0, weekdays: [2, 3] },
    ...listTimes(4, 7 * DAY_MS, FIRST_OCCURRENCE_MS + 7 * DAY_MS),
  ]);
});

test.each([
  ["daily", EVERY_DAY, { hour: 7, minute: 0, weekdays: [0, 2, 3, 4, 5, 6] }],
  ["one-time", [], FIRST_OCCURRENCE_MS + DAY_MS],
])(
  "a %s alarm on AlarmKit excludes its last ring after the clock moves back",
  (_name, weekdays, expectedTiming) => {
    const triggers = planTriggers("alarmKit", [
      { weekdays, lastFiredAt: "2027-01-11T07:00:00.000Z" },
    ]);

    expect(listOccurrenceTimings(triggers)[0]).toEqual(expectedTiming);
    expect(listOccurrenceTimings(triggers)).not.toContain(FIRST_OCCURRENCE_MS);
  },
);
