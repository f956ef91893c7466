import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/durations";
import { reconcileAlarms } from "../../../src/features/session/services/reconcileAlarms";
import {
  recordAnswer,
  scheduleTestAlarm,
  startChallenge,
  startLesson,
} from "../../../src/features/session/services/sessionActions";
import { EVERY_DAY } from "../../support/builders";
import {
  advanceTo,
  answerQuestion,
  createRingingPhone,
  createUserPhone,
  getContext,
  getSession,
  lapsePro,
  silenceUntilReturn,
  solveSession,
} from "../../support/phone";

function selectDayRecords({ sqlDriver }: FakePhone) {
  return sqlDriver.query("SELECT date, firstRingSolved FROM dayRecords");
}

function selectProgress({ sqlDriver }: FakePhone) {
  return sqlDriver.query("SELECT itemId, attempts FROM itemProgress");
}

test("solving on the first ring records a counting day", async () => {
  const phone = await createRingingPhone();

  await solveSession(phone);

  expect(await selectDayRecords(phone)).toEqual([
    { date: "2027-01-11", firstRingSolved: 1 },
  ]);
});

test("solving after a return records a day that does not count", async () => {
  const phone = await createRingingPhone({ isPro: true });
  await silenceUntilReturn(phone);

  await solveSession(phone);

  expect(await selectDayRecords(phone)).toEqual([
    { date: "2027-01-11", firstRingSolved: 0 },
  ]);
});

test("resuming before the return fires is still the first ring", async () => {
  const phone = await createRingingPhone({ isPro: true });
  await startLesson(getContext(phone));
  await phone.leaveApp();
  await phone.clock.advanceBy(50 * SECOND_MS);

  await startLesson(await phone.openApp());
  await phone.clock.advanceBy(3 * MINUTE_MS);

  expect(getSession(phone)).toMatchObject({ state: "lesson", returns: 0 });
});

test("an expired session records no day", async () => {
  const phone = await createRingingPhone();

  await phone.clock.advanceBy(30 * MINUTE_MS);

  expect(getSession(phone)).toBeNull();
  expect(await selectDayRecords(phone)).toEqual([]);
});

test("an item retires with its attempts as soon as its question is answered", async () => {
  const phone = await createRingingPhone({
    isPro: true,
    alarms: [{ questionCount: 2 }],
  });

  await answerQuestion(phone, false);
  await answerQuestion(phone, true);

  expect(await selectProgress(phone)).toEqual([
    { itemId: "spanish.easy-1", attempts: 2 },
  ]);
});

test("a double tap on the correct option answers one question", async () => {
  const phone = await createRingingPhone({
    isPro: true,
    alarms: [{ questionCount: 2 }],
  });
  const context = getContext(phone);
  await startLesson(context);
  await startChallenge(context);

  await Promise.all([recordAnswer(context, true), recordAnswer(context, true)]);

  expect(getSession(phone)).toMatchObject({
    state: "lesson",
    currentQuestionIndex: 1,
  });
});

test("an open session keeps its returns after Pro lapses", async () => {
  const phone = await createRingingPhone({ isPro: true });
  await lapsePro(phone);

  await silenceUntilReturn(phone);

  expect(getSession(phone)).toMatchObject({ state: "ringing", returns: 1 });
});

test("a solve that the database rejected is stored once it recovers", async () => {
  const phone = await createRingingPhone();
  phone.sqlDriver.failure = "writes";
  await solveSession(phone);

  phone.sqlDriver.failure = "none";
  await reconcileAlarms(getContext(phone));

  expect(await selectDayRecords(phone)).toHaveLength(1);
});

test("a test alarm rings after 10 s", async () => {
  const phone = await createUserPhone();

  await scheduleTestAlarm(getContext(phone));
  phone.forceQuit();
  await phone.clock.advanceBy(10 * SECOND_MS);

  expect(getSession(phone)).toMatchObject({ state: "ringing", isTest: true });
});

test("a test alarm retires nothing and records no day", async () => {
  const phone = await createUserPhone();
  await scheduleTestAlarm(getContext(phone));
  await phone.clock.advanceBy(10 * SECOND_MS);

  await solveSession(phone);

  expect(await selectProgress(phone)).toEqual([]);
  expect(await selectDayRecords(phone)).toEqual([]);
});

test("a test alarm does not replace a real session", async () => {
  const phone = await createUserPhone({
    now: "2027-01-11T06:59:55Z",
    alarms: [{}],
  });
  await scheduleTestAlarm(getContext(phone));

  await phone.clock.advanceBy(10 * SECOND_MS);

  expect(getSession(phone)).toMatchObject({ state: "ringing", isTest: false });
});

test("reconciling with nothing changed writes nothing", async () => {
  const phone = await createUserPhone({
    isPro: true,
    alarms: [{ weekdays: EVERY_DAY }],
  });
  const countWrites = () => [
    phone.triggerScheduler.writeCount,
    phone.sqlDriver.statementCount,
  ];
  const initialWriteCounts = countWrites();

  await reconcileAlarms(getContext(phone));

  expect(countWrites()).toEqual(initialWriteCounts);
});

test("a cold start reaches the first lesson in at most 10 SQL statements", async () => {
  const phone = await createUserPhone({
    isPro: true,
    alarms: [{ questionCount: 5 }],
  });
  phone.forceQuit();
  phone.sqlDriver.statementCount = 0;
  let statementCount;
  phone.notifier.showRing = async () => {
    statementCount = phone.sqlDriver.statementCount;
  };

  await advanceTo(phone, "2027-01-11T07:00Z");

  expect(statementCount).toBeLessThanOrEqual(10);
});
