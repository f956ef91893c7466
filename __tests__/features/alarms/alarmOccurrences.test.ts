import { FakeClock } from "../../../dev/fakes/FakeClock";
import { toIsoString } from "../../../src/core/time/localTime";
import {
  listDueOccurrences,
  listPendingOccurrences,
  scheduleFromNow,
} from "../../../src/features/alarms/services/alarmOccurrences";
import { buildAlarm, EVERY_DAY } from "../../support/builders";

function buildSnapshot(now: string, timeZone = "UTC") {
  const { getUtcOffsetMinutes } = new FakeClock(0, timeZone);
  return { nowMs: Date.parse(now), getUtcOffsetMinutes };
}

function buildDailyAlarm(fields = {}) {
  return buildAlarm({
    weekdays: EVERY_DAY,
    nextOccurrenceAt: "2027-01-11T07:00",
    ...fields,
  });
}

function listDueTimes(alarm, snapshot) {
  return listDueOccurrences([alarm], snapshot).map(({ instantMs }) =>
    toIsoString(instantMs).slice(0, 16),
  );
}

describe("scheduleFromNow", () => {
  test("returns the same object when nothing changes", () => {
    const alarm = buildDailyAlarm();

    expect(scheduleFromNow(alarm, buildSnapshot("2027-01-11T06:00Z"))).toBe(
      alarm,
    );
  });

  test.each([
    ["skipped", { skippedOccurrenceAt: "2027-01-11T07:00" }],
    ["last fired", { lastFiredAt: "2027-01-11T07:00:00.000Z" }],
  ])("excludes the %s occurrence", (_name, fields) => {
    const alarm = scheduleFromNow(
      buildDailyAlarm(fields),
      buildSnapshot("2027-01-11T06:00Z"),
    );

    expect(alarm.nextOccurrenceAt).toBe("2027-01-12T07:00");
  });

  test("skips an occurrence that a DST gap shifts", () => {
    const snapshot = buildSnapshot("2027-03-27T20:00Z", "Europe/Berlin");
    const alarm = scheduleFromNow(
      buildDailyAlarm({ hour: 2, minute: 30 }),
      snapshot,
    );

    const skipped = { ...alarm, skippedOccurrenceAt: alarm.nextOccurrenceAt };

    expect(scheduleFromNow(skipped, snapshot).nextOccurrenceAt).toBe(
      "2027-03-29T02:30",
    );
  });
});

describe("listPendingOccurrences", () => {
  test("lists the scheduled alarms, soonest first", () => {
    const alarms = [
      buildAlarm({ id: "late", nextOccurrenceAt: "2027-01-12T06:00" }),
      buildAlarm({ id: "off", enabled: false }),
      buildAlarm({ id: "soon", nextOccurrenceAt: "2027-01-11T09:00" }),
    ];

    const occurrences = listPendingOccurrences(alarms, () => 0);

    expect(occurrences.map(({ alarm }) => alarm.id)).toEqual(["soon", "late"]);
  });
});

describe("listDueOccurrences", () => {
  test("includes an occurrence at its exact instant", () => {
    expect(
      listDueTimes(buildDailyAlarm(), buildSnapshot("2027-01-11T07:00Z")),
    ).toEqual(["2027-01-11T07:00"]);
  });

  test("lists a one-time alarm once, however late", () => {
    const alarm = buildAlarm({ nextOccurrenceAt: "2027-01-11T07:00" });

    expect(listDueTimes(alarm, buildSnapshot("2027-01-14T08:00Z"))).toEqual([
      "2027-01-11T07:00",
    ]);
  });

  test("lists every repetition but the skipped one", () => {
    const alarm = buildDailyAlarm({ skippedOccurrenceAt: "2027-01-12T07:00" });

    expect(listDueTimes(alarm, buildSnapshot("2027-01-13T08:00Z"))).toEqual([
      "2027-01-11T07:00",
      "2027-01-13T07:00",
    ]);
  });

  test("reaches the latest repetition after years with no run", () => {
    const dueTimes = listDueTimes(
      buildDailyAlarm(),
      buildSnapshot("2037-01-11T07:05Z"),
    );

    expect(dueTimes.at(-1)).toBe("2037-01-11T07:00");
    expect(dueTimes.length).toBeLessThan(10);
  });
});
