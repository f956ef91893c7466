import { buildAlarmDraft } from "../../../dev/seedUser";
import { userSettingsAtom } from "../../../src/atoms/settings";
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from "../../../src/core/time/durations";
import {
  deleteAlarm,
  saveAlarm,
} from "../../../src/features/alarms/services/alarmActions";
import {
  selectMode,
  selectSound,
  setSleepVolume,
} from "../../../src/features/sleep/services/sleepActions";
import { advanceTo, getVolume } from "../../support/phone";
import {
  createSleepPhone,
  getSleepState,
  listAudibleSounds,
  playSleepSound,
  SLEEP_VOLUME,
} from "./sleepPhone";

describe("a fixed timer", () => {
  test.each([
    ["15m", 15 * MINUTE_MS],
    ["60m", HOUR_MS],
  ] as const)(
    "%s keeps the full volume until its end",
    async (mode, durationMs) => {
      const { phone } = await createSleepPhone();
      await playSleepSound(phone, "rain", mode);

      await phone.clock.advanceBy(durationMs);

      expect(getSleepState(phone)).toBe("fading");
      expect(getVolume(phone)).toBe(SLEEP_VOLUME);
    },
  );

  test("is at half volume at 15:05 with the phone locked", async () => {
    const { phone } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    await phone.leaveApp();

    await advanceTo(phone, "2027-01-11T06:15:05Z");

    expect(getVolume(phone)).toBeCloseTo(SLEEP_VOLUME / 2);
  });

  test("is stopped at 15:10 with the phone locked", async () => {
    const { phone } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    await phone.leaveApp();

    await advanceTo(phone, "2027-01-11T06:15:10Z");

    expect(listAudibleSounds(phone)).toEqual([]);
    expect(phone.notifier.sleep).toBeNull();
  });

  test("fades linearly from the user's volume", async () => {
    const { phone } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    await phone.clock.advanceBy(15 * MINUTE_MS);

    for (let step = 1; step < 100; step += 1) {
      await phone.clock.advanceBy(100);
      expect(getVolume(phone)).toBeCloseTo(SLEEP_VOLUME * (1 - step / 100), 5);
    }
  });

  test("leaves sleepVolume unchanged by the fade", async () => {
    const { phone, context } = await createSleepPhone();
    await playSleepSound(phone, "rain");

    await phone.clock.advanceBy(16 * MINUTE_MS);

    expect(context.store.get(userSettingsAtom).sleepVolume).toBe(SLEEP_VOLUME);
  });

  test("does not raise the volume when the clock moves back mid-fade", async () => {
    const { phone } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    await advanceTo(phone, "2027-01-11T06:15:05Z");

    phone.clock.nowMs = Date.parse("2027-01-11T06:15:02Z");
    await phone.device.emit("systemChanged");

    expect(getVolume(phone)).toBeCloseTo(SLEEP_VOLUME / 2);
  });

  test("applies the fade to a volume that is set during it", async () => {
    const { phone, context } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    await advanceTo(phone, "2027-01-11T06:15:05Z");

    await setSleepVolume(context, 0.4);

    expect(getVolume(phone)).toBeCloseTo(0.2);
  });

  test("continues across a change of sound", async () => {
    const { phone, context } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    await phone.clock.advanceBy(10 * MINUTE_MS);

    await selectSound(context, "ocean");
    await phone.clock.advanceBy(5 * MINUTE_MS + 5 * SECOND_MS);

    expect(listAudibleSounds(phone)).toEqual(["ocean"]);
    expect(getVolume(phone)).toBeCloseTo(SLEEP_VOLUME / 2);
  });

  test("restarts at full volume when a timer is selected mid-fade", async () => {
    const { phone, context } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    await advanceTo(phone, "2027-01-11T06:15:05Z");

    await selectMode(context, "15m");
    await advanceTo(phone, "2027-01-11T06:30:04Z");

    expect(getVolume(phone)).toBe(SLEEP_VOLUME);
  });
});

describe("the until-alarm timer", () => {
  test("plays at full volume until the alarm", async () => {
    const { phone } = await createSleepPhone({ alarms: [{ hour: 14 }] });
    await playSleepSound(phone, "ocean", "untilAlarm");

    await advanceTo(phone, "2027-01-11T13:59:59Z");

    expect(listAudibleSounds(phone)).toEqual(["ocean"]);
    expect(getVolume(phone)).toBe(SLEEP_VOLUME);
  });

  test("follows an edit of the alarm", async () => {
    const { phone, context } = await createSleepPhone({
      alarms: [{ hour: 7 }],
    });
    await playSleepSound(phone, "ocean", "untilAlarm");

    await saveAlarm(context, buildAlarmDraft({ hour: 9 }), "alarm-0");
    await advanceTo(phone, "2027-01-11T08:59:00Z");

    expect(listAudibleSounds(phone)).toEqual(["ocean"]);
    expect(phone.notifier.sleep?.body).toBe("Stops for your alarm, 9:00 AM");
  });

  test("waits for the next alarm when the awaited one is deleted", async () => {
    const { phone, context } = await createSleepPhone({
      alarms: [{ hour: 7 }, { hour: 10 }],
    });
    await playSleepSound(phone, "ocean", "untilAlarm");

    await deleteAlarm(context, "alarm-0");

    expect(phone.notifier.sleep?.body).toBe("Stops for your alarm, 10:00 AM");
  });

  test("fades one hour after the last alarm is deleted", async () => {
    const { phone, context } = await createSleepPhone({
      alarms: [{ hour: 14 }],
    });
    await playSleepSound(phone, "ocean", "untilAlarm");
    await advanceTo(phone, "2027-01-11T08:00:00Z");

    await deleteAlarm(context, "alarm-0");
    await advanceTo(phone, "2027-01-11T09:00:05Z");

    expect(getVolume(phone)).toBeCloseTo(SLEEP_VOLUME / 2);
  });

  test("waits for an alarm that is set after the sound started", async () => {
    const { phone, context } = await createSleepPhone();
    await playSleepSound(phone, "ocean", "untilAlarm");

    await saveAlarm(context, buildAlarmDraft({ hour: 9 }));
    await advanceTo(phone, "2027-01-11T08:59:00Z");

    expect(listAudibleSounds(phone)).toEqual(["ocean"]);
  });
});
