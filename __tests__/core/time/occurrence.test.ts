import { FakeClock } from "../../../dev/fakes/FakeClock";
import { getNextOccurrence } from "../../../src/core/time/occurrence";

function getNextTime(timeZone, afterTime, hour, minute, weekdays = []) {
  const { getUtcOffsetMinutes } = new FakeClock(0, timeZone);
  const instantMs = getNextOccurrence(
    { hour, minute, weekdays },
    Date.parse(afterTime),
    getUtcOffsetMinutes,
  );
  return new Date(instantMs).toISOString().replace(":00.000", "");
}

test("a time later today rings today", () => {
  expect(getNextTime("UTC", "2027-01-11T06:00Z", 7, 0)).toBe(
    "2027-01-11T07:00Z",
  );
});

test("the result is strictly after afterMs", () => {
  expect(getNextTime("UTC", "2027-01-11T07:00Z", 7, 0)).toBe(
    "2027-01-12T07:00Z",
  );
});

test("a weekday whose time has passed rings a week later", () => {
  expect(getNextTime("UTC", "2027-01-11T08:00Z", 7, 0, [1])).toBe(
    "2027-01-18T07:00Z",
  );
});

test("weekdays are local, not UTC", () => {
  expect(getNextTime("Asia/Tokyo", "2027-01-11T12:00Z", 6, 30, [2])).toBe(
    "2027-01-11T21:30Z",
  );
});

test("the wall-clock time stays the same across a DST change", () => {
  expect(getNextTime("Europe/Berlin", "2027-03-27T06:00Z", 7, 0)).toBe(
    "2027-03-28T05:00Z",
  );
});

test("a time that DST skips is shifted by the gap", () => {
  expect(getNextTime("Europe/Berlin", "2027-03-27T12:00Z", 2, 30)).toBe(
    "2027-03-28T01:30Z",
  );
});

test("a gap of 30 minutes shifts by 30 minutes", () => {
  expect(getNextTime("Australia/Lord_Howe", "2027-10-02T10:00Z", 2, 15)).toBe(
    "2027-10-02T15:45Z",
  );
});

test("a time that occurs twice rings at its first occurrence", () => {
  expect(getNextTime("Europe/Berlin", "2027-10-30T12:00Z", 2, 30)).toBe(
    "2027-10-31T00:30Z",
  );
});

test("a time that occurs twice does not ring at its second occurrence", () => {
  expect(getNextTime("Europe/Berlin", "2027-10-31T00:30Z", 2, 30)).toBe(
    "2027-11-01T01:30Z",
  );
});

test("a weekday outside 0 to 6 is rejected", () => {
  expect(() => getNextTime("UTC", "2027-01-11T06:00Z", 7, 0, [7])).toThrow(
    "got [7]",
  );
});
