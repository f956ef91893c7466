import fc from "fast-check";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import {
  buildDayRecordStatement,
  buildRetirementStatements,
} from "../../../src/core/database/progressTables";
import { addDays } from "../../../src/features/progress/services/calendarDates";
import { loadProgress } from "../../../src/features/progress/services/loadProgress";
import { loadStreaks } from "../../../src/features/progress/services/loadStreaks";
import { getStreaks } from "../../../src/features/progress/services/streak";
import { removeTopic } from "../../../src/features/topics/services/userTopics";
import type { DayRecord } from "../../../src/models/progress";
import { buildItem, buildPack, EVERY_DAY } from "../../support/builders";
import {
  advanceTo,
  createUserPhone,
  getContext,
  silenceUntilReturn,
  solveSession,
} from "../../support/phone";

const TODAY = "2027-01-11";

async function solveAt(phone: FakePhone, isoTime: string) {
  await advanceTo(phone, isoTime);
  await solveSession(phone);
}

function buildSolvedDays(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) => ({
    date: addDays(TODAY, index + 1 - dayCount),
  }));
}

test("dates a record by the local day on which the alarm fired", async () => {
  const phone = await createUserPhone({
    timeZone: "Asia/Tokyo",
    alarms: [{ hour: 6, minute: 30 }],
  });
  await solveAt(phone, "2027-01-11T21:30:00Z");

  const { dayStatuses } = await loadProgress(getContext(phone), "2027-01-12");

  expect([...dayStatuses]).toEqual([["2027-01-12", "firstRing"]]);
});

test("counts three days across Berlin's DST change", async () => {
  const phone = await createUserPhone({
    now: "2027-03-27T00:00:00Z",
    timeZone: "Europe/Berlin",
    alarms: [{ weekdays: EVERY_DAY }],
  });
  await solveAt(phone, "2027-03-27T06:00:00Z");
  await solveAt(phone, "2027-03-28T05:00:00Z");
  await solveAt(phone, "2027-03-29T05:00:00Z");

  const { streaks } = await loadProgress(getContext(phone), "2027-03-29");

  expect(streaks).toEqual({ current: 3, best: 3 });
});

test("counts a date with a first-ring solve and a solve after two returns", async () => {
  const phone = await createUserPhone({
    isPro: true,
    alarms: [{ hour: 7 }, { hour: 14 }],
  });
  await solveAt(phone, "2027-01-11T07:00:00Z");
  await advanceTo(phone, "2027-01-11T14:00:00Z");
  await silenceUntilReturn(phone);
  await silenceUntilReturn(phone);
  await solveSession(phone);

  const { dayStatuses, streaks } = await loadProgress(getContext(phone), TODAY);

  expect([...dayStatuses]).toEqual([[TODAY, "firstRing"]]);
  expect(streaks.current).toBe(1);
});

test("keeps the count of a removed topic", async () => {
  const phone = await createUserPhone({
    isPro: true,
    packs: [buildPack(), buildPack({ id: "french" })],
    solvedDays: buildSolvedDays(3),
  });
  await removeTopic(getContext(phone), "spanish");

  const { topics } = await loadProgress(getContext(phone), TODAY);

  expect(topics).toEqual([
    { topicId: "spanish", learnedCount: 2 },
    { topicId: "french", learnedCount: 1 },
  ]);
});

test("counts a reviewed item once", async () => {
  const phone = await createUserPhone();
  await phone.sqlDriver.executeBatch([
    ...buildRetirementStatements(buildItem(), "2027-01-10T07:00:00.000Z", 1),
    ...buildRetirementStatements(buildItem(), "2027-01-11T07:00:00.000Z", 1),
  ]);

  const { topics } = await loadProgress(getContext(phone), TODAY);

  expect(topics).toEqual([{ topicId: "spanish", learnedCount: 1 }]);
});

test("returns the streaks when the checkpoint cannot be written", async () => {
  const phone = await createUserPhone({ solvedDays: buildSolvedDays(3) });
  phone.sqlDriver.failure = "writes";

  const { streaks } = await loadProgress(getContext(phone), TODAY);

  expect(streaks).toEqual({ current: 3, best: 3 });
});

test("reads as many rows for ten years of history as for one", async () => {
  const countReadRows = async (dayCount: number) => {
    const phone = await createUserPhone({
      solvedDays: buildSolvedDays(dayCount),
    });
    await loadProgress(getContext(phone), TODAY);
    const query = jest.spyOn(phone.sqlDriver, "query");
    await loadProgress(getContext(phone), TODAY);
    const results = await Promise.all(
      query.mock.results.map(({ value }) => value),
    );
    return results.flat().length;
  };

  expect(await countReadRows(3650)).toBe(await countReadRows(365));
});

test("agrees with getStreaks however records and clock changes interleave", async () => {
  const phone = await createUserPhone();
  const dateArbitrary = fc.nat(8).map((offset) => addDays(TODAY, offset));
  const stepArbitrary = fc.record({
    newRecords: fc.array(
      fc.record({ date: dateArbitrary, firstRingSolved: fc.boolean() }),
      { maxLength: 3 },
    ),
    today: dateArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary), async (steps) => {
      await phone.sqlDriver.executeBatch([
        { sql: "DELETE FROM dayRecords" },
        { sql: "DELETE FROM streakCheckpoint" },
      ]);
      const records: DayRecord[] = [];
      for (const { newRecords, today } of steps) {
        for (const fields of newRecords) {
          const record = { ...fields, sessionId: String(records.length) };
          records.push(record);
          await phone.sqlDriver.executeBatch([buildDayRecordStatement(record)]);
        }
        expect(await loadStreaks(getContext(phone), today)).toEqual(
          getStreaks(records, today),
        );
      }
    }),
  );
});
