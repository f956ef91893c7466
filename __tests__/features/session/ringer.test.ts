import { MINUTE_MS, SECOND_MS } from "../../../src/core/time/durations";
import { registerTouch } from "../../../src/features/session/services/ringer";
import {
  closeSolvedSession,
  startLesson,
} from "../../../src/features/session/services/sessionActions";
import {
  advanceTo,
  createRingingPhone,
  createUserPhone,
  getContext,
  getPlayingSources,
  getSession,
  getVolume,
  solveSession,
} from "../../support/phone";

test("the ring plays the alarm's sound at full volume", async () => {
  const phone = await createRingingPhone({ alarms: [{ sound: "marimba" }] });

  expect(phone.audioPlayer.playingSounds).toMatchObject([
    { source: "marimba", volume: 1 },
  ]);
});

test("the ring vibrates", async () => {
  const phone = await createRingingPhone();

  expect(phone.device.isVibrating).toBe(true);
});

test("the ring drops to 25% when the lesson starts", async () => {
  const phone = await createRingingPhone();

  await startLesson(getContext(phone));

  expect(getVolume(phone)).toBe(0.25);
});

test("the ring is at full volume again after 20 s without a touch", async () => {
  const phone = await createRingingPhone();
  await startLesson(getContext(phone));

  await phone.clock.advanceBy(20 * SECOND_MS);

  expect(getVolume(phone)).toBe(1);
});

test("a touch restarts the 20 s idle timeout", async () => {
  const phone = await createRingingPhone();
  await startLesson(getContext(phone));
  await phone.clock.advanceBy(15 * SECOND_MS);

  registerTouch(getContext(phone));
  await phone.clock.advanceBy(15 * SECOND_MS);

  expect(getVolume(phone)).toBe(0.25);
});

test("a touch on the Ringing screen does not lower the ring", async () => {
  const phone = await createRingingPhone();

  registerTouch(getContext(phone));

  expect(getVolume(phone)).toBe(1);
});

test("solving stops the sound, the vibration and the notification", async () => {
  const phone = await createRingingPhone();

  await solveSession(phone);

  expect(getPlayingSources(phone)).toEqual([]);
  expect(phone.device.isVibrating).toBe(false);
  expect(phone.notifier.ring).toBeNull();
});

test("an untouched Pro ring counts as silenced after 10 minutes", async () => {
  const phone = await createRingingPhone({ isPro: true });

  await phone.clock.advanceBy(10 * MINUTE_MS);

  expect(getSession(phone)).toMatchObject({
    state: "snoozedUnsolved",
    returns: 0,
  });
});

test("a silenced free session resumes without sound", async () => {
  const phone = await createRingingPhone();
  await phone.pressVolumeKey();

  await startLesson(getContext(phone));

  expect(getPlayingSources(phone)).toEqual([]);
});

test("a silenced Pro session rings again when it is resumed", async () => {
  const phone = await createRingingPhone({
    isPro: true,
    alarms: [{ sound: "marimba" }],
  });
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
  const phone = await createRingingPhone({ alarms: [{ sound: "marimba" }] });

  await phone.audioPlayer.playingSounds[0].onError(
    new Error("media server died"),
  );

  expect(phone.notifier.ring.fallbackSound).toBe("marimba");
});

describe("the window over the lock screen", () => {
  test("is disabled before the ring", async () => {
    const phone = await createUserPhone({ alarms: [{}] });

    expect(phone.device.isSessionWindowEnabled).toBe(false);
  });

  test("stays enabled after the solve", async () => {
    const phone = await createRingingPhone();

    await solveSession(phone);

    expect(phone.device.isSessionWindowEnabled).toBe(true);
  });

  test("is disabled when Solved closes", async () => {
    const phone = await createRingingPhone();
    await solveSession(phone);

    await closeSolvedSession(getContext(phone));

    expect(phone.device.isSessionWindowEnabled).toBe(false);
  });
});
