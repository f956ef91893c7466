import {
  addMonths,
  getLastDate,
  getMonthWeeks,
} from "../../../src/features/progress/services/calendarDates";

test.each([
  [0, "2026-12-27", 6],
  [1, "2026-12-28", 5],
  [6, "2026-12-26", 6],
])(
  "lays out January 2027 from weekday %i",
  (firstWeekday, firstDate, weekCount) => {
    const weeks = getMonthWeeks("2027-01", firstWeekday);

    expect(weeks[0][0]).toBe(firstDate);
    expect(weeks).toHaveLength(weekCount);
  },
);

test("steps back across a year's end", () => {
  expect(addMonths("2027-01", -1)).toBe("2026-12");
});

test("ends a leap February on the 29th", () => {
  expect(getLastDate("2028-02")).toBe("2028-02-29");
});
