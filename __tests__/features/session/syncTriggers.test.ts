import { HEARTBEAT_INTERVAL_MS } from "../../../src/features/session/services/ringSchedule";
import { advanceTo, createUserPhone } from "../../support/phone";

test("moving the returns never lowers the count of pending ones", async () => {
  const phone = await createUserPhone({ isPro: true, alarms: [{}] });
  await advanceTo(phone, "2027-01-11T07:00Z");
  const scheduler = phone.triggerScheduler;
  const cancelTrigger = scheduler.cancelTrigger.bind(scheduler);
  const pendingCounts = [];
  scheduler.cancelTrigger = async (id) => {
    await cancelTrigger(id);
    pendingCounts.push(scheduler.getPendingTimes().length);
  };

  await phone.clock.advanceBy(HEARTBEAT_INTERVAL_MS);

  expect(pendingCounts).toEqual([5, 5, 5, 5, 5]);
});
