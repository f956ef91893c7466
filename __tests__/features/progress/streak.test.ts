import { getStreaks } from "../../../src/features/progress/services/streak";

function buildRecords(dates: string[], firstRingSolved = true) {
  return dates.map((date, index) => ({
    date,
    firstRingSolved,
    sessionId: `${firstRingSolved}-${index}`,
  }));
}

const MONDAY_AND_TUESDAY = buildRecords(["2027-01-11", "2027-01-12"]);

test("is zero without records", () => {
  expect(getStreaks([], "2027-01-11")).toEqual({ current: 0, best: 0 });
});

test("ends today", () => {
  expect(getStreaks(MONDAY_AND_TUESDAY, "2027-01-12").current).toBe(2);
});

test("ends yesterday while today has no counting record", () => {
  const records = [
    ...MONDAY_AND_TUESDAY,
    ...buildRecords(["2027-01-13"], false),
  ];

  expect(getStreaks(records, "2027-01-13").current).toBe(2);
});

test("keeps only the best streak after a whole day without a record", () => {
  expect(getStreaks(MONDAY_AND_TUESDAY, "2027-01-14")).toEqual({
    current: 0,
    best: 2,
  });
});

test("is broken by a day that was solved after a return", () => {
  const records = [
    ...buildRecords(["2027-01-09", "2027-01-10", "2027-01-12"]),
    ...buildRecords(["2027-01-11"], false),
  ];

  expect(getStreaks(records, "2027-01-12")).toEqual({ current: 1, best: 2 });
});

test("counts a date with two first-ring records once", () => {
  const records = buildRecords(["2027-01-11", "2027-01-11"]);

  expect(getStreaks(records, "2027-01-11").current).toBe(1);
});

test("accepts records in any order", () => {
  const records = buildRecords(["2027-01-12", "2027-01-10", "2027-01-11"]);

  expect(getStreaks(records, "2027-01-12").current).toBe(3);
});

test.each([
  ["a year's end", ["2026-12-31", "2027-01-01"]],
  ["a leap day", ["2028-02-28", "2028-02-29", "2028-03-01"]],
])("continues across %s", (_, dates) => {
  expect(getStreaks(buildRecords(dates), dates.at(-1)!).current).toBe(
    dates.length,
  );
});

test("excludes records after today from the current streak", () => {
  const records = [...MONDAY_AND_TUESDAY, ...buildRecords(["2027-06-01"])];

  expect(getStreaks(records, "2027-01-12").current).toBe(2);
});
