import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/durations";
import { registerTouch } from "../../../src/features/session/services/ringer";
import {
  closeSolvedSession,
  startLesson,
} from "../../../src/features/session/services/sessionActions";
import {
  advanceTo,
  createUserPhone,
  getContext,
  getPlayingSources,
  getSession,
  solveSession,
} from "../../support/phone";

async function ringAlarm(seed = {}) {
  const phone = await createUserPhone({
    alarms: [{ sound: "marimba" }],
    ...seed,
  });
  await advanceTo(phone, "2027-01-11T07:00Z");
  return phone;
}

const getVolume = (phone) => phone.audioPlayer.playingSounds[0].volume;

test("the ring plays the alarm's sound at full volume", async () => {
  const phone = await ringAlarm();

  expect(phone.audioPlayer.playingSounds).toMatchObject([
    { source: "marimba", volume: 1 },
  ]);
});

test("the ring vibrates", async () => {
  expect((await ringAlarm()).device.isVibrating).toBe(true);
});

test("the ring drops to 25% when the lesson starts", async () => {
  const phone = await ringAlarm();

  await startLesson(getContext(phone));

  expect(getVolume(phone)).toBe(0.25);
});

test("the ring is at full volume again after 20 s without a touch", async () => {
  const phone = await ringAlarm();
  await startLesson(getContext(phone));

  await phone.clock.advanceBy(20 * SECOND_MS);

  expect(getVolume(phone)).toBe(1);
});

test("a touch restarts the 20 s", async () => {
  const phone = await ringAlarm();
  await startLesson(getContext(phone));
  await phone.clock.advanceBy(15 * SECOND_MS);

  registerTouch(getContext(phone));
  await phone.clock.advanceBy(15 * SECOND_MS);

  expect(getVolume(phone)).toBe(0.25);
});

test("a touch on the Ringing screen does not lower the ring", async () => {
  const phone = await ringAlarm();

  registerTouch(getContext(phone));

  expect(getVolume(phone)).toBe(1);
});

test("solving stops the sound, the vibration and the notification", async () => {
  const phone = await ringAlarm();

  await solveSession(phone);

  expect([
    getPlayingSources(phone),
    phone.device.isVibrating,
    phone.notifier.ring,
  ]).toEqual([[], false, null]);
});

test("an untouched Pro ring counts as silenced after 10 minutes", async () => {
  const phone = await ringAlarm({ isPro: true });

  await phone.clock.advanceBy(10 * MINUTE_MS);

  expect(getSession(phone)).toMatchObject({
    state: "snoozedUnsolved",
    returns: 0,
  });
});

test("a silenced free session resumes without sound", async () => {
  const phone = await ringAlarm();
  await phone.pressVolumeKey();

  await startLesson(getContext(phone));

  expect(getPlayingSources(phone)).toEqual([]);
});

test("a silenced Pro session rings again when it is resumed", async () => {
  const phone = await ringAlarm({ isPro: true });
  await phone.pressVolumeKey();

  await startLesson(getContext(phone));

  expect(getPlayingSources(phone)).toEqual(["marimba"]);
});

test("the notification rings when the sound cannot be loaded", async () => {
  const phone = await createUserPhone({ alarms: [{ sound: "marimba" }] });
  phone.audioPlayer.shouldFail = true;

  await advanceTo(phone, "2027-01-11T07:00Z");

  expect(phone.notifier.ring.fallbackSound).toBe("marimba");
});

test("the notification takes over when the player fails mid-ring", async () => {
  const phone = await ringAlarm();

  await phone.audioPlayer.playingSounds[0].onError(
    new Error("media server died"),
  );

  expect(phone.notifier.ring.fallbackSound).toBe("marimba");
});

test("the app shows over the lock screen from the ring until Solved closes", async () => {
  const phone = await createUserPhone({ alarms: [{}] });
  const windowStates = [phone.device.isSessionWindowEnabled];

  await advanceTo(phone, "2027-01-11T07:00Z");
  await solveSession(phone);
  windowStates.push(phone.device.isSessionWindowEnabled);
  await closeSolvedSession(getContext(phone));
  windowStates.push(phone.device.isSessionWindowEnabled);

  expect(windowStates).toEqual([false, true, false]);
});
