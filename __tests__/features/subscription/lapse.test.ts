import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { DAY_MS, MINUTE_MS } from "../../../src/core/time/durations";
import { setNextOccurrenceSkipped } from "../../../src/features/alarms/services/alarmActions";
import { buyPlan } from "../../../src/features/subscription/services/purchaseActions";
import { buildPack } from "../../support/builders";
import {
  advanceTo,
  createUserPhone,
  getContext,
  getPlayingSources,
  getSession,
  lapsePro,
} from "../../support/phone";

const RING_TIME = "2027-01-20T07:00:00Z";

const STORED_DATA_QUERIES = [
  "SELECT topicId, questionCount, returnMinutes, enabled FROM alarms",
  "SELECT * FROM dayRecords",
  "SELECT * FROM itemProgress",
  "SELECT * FROM items",
  "SELECT * FROM userTopics",
];

/** Its alarm rings at RING_TIME, with Hard lessons of the second topic. */
async function createProPhone() {
  const phone = await createUserPhone({
    now: "2027-01-12T08:00:00Z",
    isPro: true,
    settings: { difficulty: "hard" },
    packs: [buildPack(), buildPack({ id: "french", title: "French" })],
    alarms: [
      { weekdays: [3], topicId: "french", questionCount: 3, returnMinutes: 2 },
    ],
    solvedDays: [{ date: "2027-01-10" }, { date: "2027-01-11" }],
  });
  await setNextOccurrenceSkipped(getContext(phone), "alarm-0", true);
  return phone;
}

function readTables(phone: FakePhone) {
  return Promise.all(
    STORED_DATA_QUERIES.map((sql) => phone.sqlDriver.query(sql)),
  );
}

describe.each([
  ["a lapse that the store reports", lapsePro],
  [
    "7 days without the store",
    async (phone: FakePhone) => {
      phone.billing.isStoreAvailable = false;
      await phone.clock.advanceBy(7 * DAY_MS + MINUTE_MS);
      await phone.device.emit("enteredForeground");
    },
  ],
])("after %s", (_, endPro) => {
  async function createLapsedPhone() {
    const phone = await createProPhone();
    await endPro(phone);
    return phone;
  }

  test("teaches one Normal item of the first-added topic", async () => {
    const phone = await createLapsedPhone();

    await advanceTo(phone, RING_TIME);

    expect(getSession(phone)?.itemIds).toEqual(["spanish.normal-1"]);
  });

  test("does not ring again after silencing", async () => {
    const phone = await createLapsedPhone();
    await advanceTo(phone, RING_TIME);

    await phone.pressVolumeKey();
    await phone.clock.advanceBy(5 * MINUTE_MS);

    expect(getPlayingSources(phone)).toEqual([]);
  });

  test("keeps the alarm's values, the topics and the history", async () => {
    const phone = await createProPhone();
    const expectedTables = await readTables(phone);

    await endPro(phone);

    expect(await readTables(phone)).toEqual(expectedTables);
  });

  test("applies the stored values again on resubscription", async () => {
    const phone = await createLapsedPhone();
    await advanceTo(phone, "2027-01-19T22:00:00Z");
    phone.billing.isStoreAvailable = true;

    await buyPlan(getContext(phone), "pro_monthly");
    await advanceTo(phone, RING_TIME);

    expect(getSession(phone)).toMatchObject({
      itemIds: ["french.hard-1", "french.hard-2", "french.hard-3"],
      returnMinutes: 2,
    });
  });
});

test("schedules an alarm's returns as soon as Pro is bought", async () => {
  const phone = await createUserPhone({ alarms: [{ returnMinutes: 2 }] });

  await buyPlan(getContext(phone), "pro_annual");

  expect(phone.triggerScheduler.getPendingTimes()).toContain(
    Date.parse("2027-01-11T07:02:00Z"),
  );
});
