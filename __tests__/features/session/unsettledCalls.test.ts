import { setImmediate } from "node:timers/promises";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { storageStatusAtom } from "../../../src/atoms/alarms";
import { SECOND_MS } from "../../../src/core/time/durations";
import { ENGINE_TIMEOUT_MS } from "../../../src/features/session/services/withTimeout";
import {
  advanceTo,
  createUserPhone,
  getContext,
  getPlayingSources,
  getSession,
  solveSession,
} from "../../support/phone";

const neverSettle = () => new Promise<never>(() => {});

/** FakeClock awaits each timer, which here waits for a later one, so nothing is awaited. */
async function advanceInSteps(phone: FakePhone, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SECOND_MS) {
    void phone.clock.advanceBy(SECOND_MS);
    await setImmediate();
  }
}

async function createPhoneBeforeAlarm() {
  const phone = await createUserPhone({ isPro: true, alarms: [{}] });
  await advanceTo(phone, "2027-01-11T06:59:59Z");
  return phone;
}

test.each([
  ["audioPlayer", "playRingSound"],
  ["notifier", "showRing"],
  ["notifier", "hideRing"],
  ["sqlDriver", "query"],
  ["sqlDriver", "executeBatch"],
  ["triggerScheduler", "getDeliveredTriggerIds"],
  ["triggerScheduler", "dismissDeliveredTrigger"],
  ["triggerScheduler", "getPendingTriggerIds"],
  ["triggerScheduler", "createTrigger"],
  ["triggerScheduler", "cancelTrigger"],
])(
  "an alarm can be solved although %s.%s never settles",
  async (name, method) => {
    const phone = await createPhoneBeforeAlarm();
    jest.spyOn(phone[name], method).mockImplementation(neverSettle);
    await advanceInSteps(phone, 3 * ENGINE_TIMEOUT_MS);
    expect(getSession(phone)?.state).toBe("ringing");

    void solveSession(phone);
    await advanceInSteps(phone, 15 * ENGINE_TIMEOUT_MS);

    expect(getSession(phone)?.state).toBe("solved");
    expect(getPlayingSources(phone)).toEqual([]);
    expect(phone.reportedErrors).not.toEqual([]);
  },
);

test("a sound that loads after the timeout is stopped, and the notification rings", async () => {
  const phone = await createPhoneBeforeAlarm();
  const { audioPlayer } = phone;
  const playRingSound = audioPlayer.playRingSound.bind(audioPlayer);
  let finishLoading = () => {};
  audioPlayer.playRingSound = (...parameters) =>
    new Promise((resolve) => {
      finishLoading = () => resolve(playRingSound(...parameters));
    });
  await advanceInSteps(phone, 2 * ENGINE_TIMEOUT_MS);

  finishLoading();
  await setImmediate();

  expect(getPlayingSources(phone)).toEqual([]);
  expect(phone.notifier.ring?.fallbackSound).toBe("first_light");
});

test("an alarm rings from a cold start although the database never responds", async () => {
  const phone = await createPhoneBeforeAlarm();
  phone.forceQuit();
  phone.sqlDriver.query = neverSettle;

  await advanceInSteps(phone, 3 * ENGINE_TIMEOUT_MS);

  expect(getContext(phone).store.get(storageStatusAtom)).toBe("failed");
  expect(getPlayingSources(phone)).toEqual(["first_light"]);
});

test("an alarm rings from a cold start although the settings never load", async () => {
  const phone = await createPhoneBeforeAlarm();
  phone.forceQuit();
  phone.keyValueStore.getItem = neverSettle;

  await advanceInSteps(phone, 2 * ENGINE_TIMEOUT_MS);

  expect(getSession(phone)?.alarmId).toBe("alarm-0");
  expect(getPlayingSources(phone)).toEqual(["first_light"]);
});
