import { alarmListAtom, storageStatusAtom } from "../../../src/atoms/alarms";
import { MINUTE_MS } from "../../../src/core/time/durations";
import { setNextOccurrenceSkipped } from "../../../src/features/alarms/services/alarmActions";
import { editAlarms } from "../../../src/features/alarms/services/editAlarms";
import {
  closeSolvedSession,
  scheduleTestAlarm,
  startLesson,
  TEST_ALARM_DELAY_MS,
} from "../../../src/features/session/services/sessionActions";
import { EVERY_DAY } from "../../support/builders";
import {
  advanceTo,
  answerQuestion,
  createRingingPhone,
  createUserPhone,
  getContext,
  getPlayingSources,
  getSession,
  restartApp,
  solveSession,
} from "../../support/phone";

/** Returns a phone at 07:01:30, where a one-time 07:01 alarm waits for a lesson. */
async function deferAlarm() {
  const phone = await createRingingPhone({ alarms: [{}, { minute: 1 }] });
  await startLesson(getContext(phone));
  await advanceTo(phone, "2027-01-11T07:01:30Z");
  return phone;
}

test("a deferred alarm does not teach the item whose answer ends the deferral", async () => {
  const phone = await deferAlarm();

  await answerQuestion(phone, true);

  expect(getSession(phone)).toMatchObject({
    alarmId: "alarm-1",
    itemIds: ["spanish.easy-2"],
  });
});

test("a deferred alarm still rings after its topic is changed", async () => {
  const phone = await deferAlarm();

  await editAlarms(getContext(phone), (alarms) =>
    alarms.map((alarm) => ({ ...alarm, topicId: "french" })),
  );
  await advanceTo(phone, "2027-01-11T07:03Z");

  expect(getSession(phone)?.alarmId).toBe("alarm-1");
});

test.each([
  ["an occurrence", "2027-01-11T06:59:30Z"],
  ["a return", "2027-01-11T07:00:30Z"],
])(
  "%s that is solved without the database does not ring again once it loads",
  async (_name, killTime) => {
    const phone = await createUserPhone({ isPro: true, alarms: [{}] });
    await advanceTo(phone, killTime);
    phone.forceQuit();
    phone.sqlDriver.failure = "all";
    await phone.clock.advanceBy(MINUTE_MS);
    expect(getSession(phone)).toMatchObject({
      state: "ringing",
      alarmId: null,
    });
    await solveSession(phone);
    await closeSolvedSession(getContext(phone));

    phone.sqlDriver.failure = "none";
    await phone.leaveApp();
    const { store } = await restartApp(phone);

    expect(store.get(storageStatusAtom)).toBe("ready");
    expect(store.get(alarmListAtom)).toMatchObject([{ enabled: false }]);
    expect(getSession(phone)).toBeNull();
    expect(phone.triggerScheduler.getPendingTimes()).toEqual([]);
  },
);

test("a test alarm rings once although the database rejects every write", async () => {
  const phone = await createUserPhone();
  await scheduleTestAlarm(getContext(phone));
  phone.sqlDriver.failure = "writes";
  await phone.clock.advanceBy(TEST_ALARM_DELAY_MS);
  await solveSession(phone);

  await restartApp(phone);

  expect(getPlayingSources(phone)).toEqual([]);
});

test("a skip persists after a change to a zone in which DST shifts its time", async () => {
  const phone = await createUserPhone({
    now: "2027-03-27T20:00Z",
    timeZone: "Europe/Berlin",
    alarms: [{ hour: 1, minute: 30, weekdays: EVERY_DAY }],
  });
  await setNextOccurrenceSkipped(getContext(phone), "alarm-0", true);

  phone.clock.timeZone = "Europe/London";
  await phone.device.emit("systemChanged");

  expect(phone.triggerScheduler.getPendingTimes()[0]).toBe(
    Date.parse("2027-03-29T00:30Z"),
  );
});
