import { sleepSelectionAtom } from "../../../src/atoms/sleep";
import { paywallRequestAtom } from "../../../src/atoms/subscription";
import { DAY_MS, MINUTE_MS } from "../../../src/core/time/durations";
import {
  selectSound,
  startSleep,
} from "../../../src/features/sleep/services/sleepActions";
import { stopSleep } from "../../../src/features/sleep/services/sleepPlayer";
import { DEFAULT_RING_SOUND } from "../../../src/models/alarm";
import { advanceTo, restartApp, solveSession } from "../../support/phone";
import {
  createSleepPhone,
  getSleepState,
  listAudibleSounds,
  playSleepSound,
} from "./sleepPhone";

describe("an alarm", () => {
  test.each(["60m", "untilAlarm"] as const)(
    "stops a sound with the %s timer",
    async (mode) => {
      const { phone } = await createSleepPhone({
        alarms: [{ hour: 6, minute: 30 }],
      });
      await playSleepSound(phone, "ocean", mode);
      await phone.leaveApp();

      await advanceTo(phone, "2027-01-11T06:30:00Z");

      expect(listAudibleSounds(phone)).toEqual([DEFAULT_RING_SOUND]);
      expect(phone.notifier.sleep).toBeNull();
    },
  );

  test("stops a sound mid-fade", async () => {
    const { phone } = await createSleepPhone({
      alarms: [{ hour: 6, minute: 16 }],
    });
    await advanceTo(phone, "2027-01-11T06:00:55Z");
    await playSleepSound(phone, "rain");
    await advanceTo(phone, "2027-01-11T06:15:59Z");
    expect(getSleepState(phone)).toBe("fading");

    await advanceTo(phone, "2027-01-11T06:16:00Z");

    expect(listAudibleSounds(phone)).toEqual([DEFAULT_RING_SOUND]);
  });

  test("cancels a sound that is still downloading", async () => {
    const { phone, context, server } = await createSleepPhone({
      alarms: [{ hour: 6, minute: 1 }],
    });
    await advanceTo(phone, "2027-01-11T06:00:59Z");
    server.setFault({ type: "delay", delayMs: 200 }, /^\/sounds/);
    const startPromise = startSleep(context);

    await advanceTo(phone, "2027-01-11T06:01:00Z");
    await startPromise;

    expect(listAudibleSounds(phone)).toEqual([DEFAULT_RING_SOUND]);
  });

  test("rings although the sleep sound cannot be stopped", async () => {
    const { phone } = await createSleepPhone({
      alarms: [{ hour: 6, minute: 5 }],
    });
    jest.spyOn(phone.audioPlayer, "playFile").mockResolvedValue({
      setVolume: () => {},
      stop: () => {
        throw new Error("The player is released");
      },
    });
    await playSleepSound(phone, "rain");

    await advanceTo(phone, "2027-01-11T06:05:00Z");

    expect(listAudibleSounds(phone)).toEqual([DEFAULT_RING_SOUND]);
  });

  test("keeps a sound from starting while it waits to return", async () => {
    const { phone, context } = await createSleepPhone({ alarms: [{}] });
    await advanceTo(phone, "2027-01-11T07:00:00Z");
    await phone.pressVolumeKey();

    await startSleep(context);

    expect(listAudibleSounds(phone)).toEqual([]);
  });

  test("leaves the sound stopped once it is solved", async () => {
    const { phone } = await createSleepPhone({
      alarms: [{ hour: 6, minute: 5 }],
    });
    await playSleepSound(phone, "rain");
    await advanceTo(phone, "2027-01-11T06:05:00Z");

    await solveSession(phone);

    expect(listAudibleSounds(phone)).toEqual([]);
  });
});

describe("the notification", () => {
  test("names the sound and the time of the fade", async () => {
    const { phone } = await createSleepPhone();

    await playSleepSound(phone, "brown-noise");

    expect(phone.notifier.sleep).toEqual({
      title: "Brown noise",
      body: "Fades out at 6:15 AM",
    });
  });

  test("is not posted again on each step of the fade", async () => {
    const { phone } = await createSleepPhone();
    const showSleep = jest.spyOn(phone.notifier, "showSleep");
    await playSleepSound(phone, "rain");

    await phone.clock.advanceBy(16 * MINUTE_MS);

    expect(showSleep).toHaveBeenCalledTimes(1);
  });

  test("stops the sound with its Stop action", async () => {
    const { phone } = await createSleepPhone();
    await playSleepSound(phone, "rain");

    await phone.device.emit("sleepStopPressed");

    expect(listAudibleSounds(phone)).toEqual([]);
    expect(phone.notifier.sleep).toBeNull();
  });

  test("does not keep the sound from playing when the OS refuses it", async () => {
    const { phone } = await createSleepPhone();
    jest
      .spyOn(phone.notifier, "showSleep")
      .mockRejectedValue(new Error("Not allowed"));

    await playSleepSound(phone, "rain");

    expect(listAudibleSounds(phone)).toEqual(["rain"]);
  });
});

describe("overlapping actions", () => {
  test("play only the last selected sound", async () => {
    const { phone, context, server } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    server.setFault({ type: "delay", delayMs: 200 }, /forest/);

    await Promise.all([
      selectSound(context, "forest"),
      selectSound(context, "fan"),
    ]);

    expect(listAudibleSounds(phone)).toEqual(["fan"]);
  });

  test("release a sound that finishes loading after Stop", async () => {
    const { phone, context } = await createSleepPhone();
    const { audioPlayer } = phone;
    const playFile = audioPlayer.playFile.bind(audioPlayer);
    jest.spyOn(audioPlayer, "playFile").mockImplementation((path, options) => {
      stopSleep(context);
      return playFile(path, options);
    });

    await startSleep(context);

    expect(listAudibleSounds(phone)).toEqual([]);
  });
});

describe("a relaunch", () => {
  test("is stopped although a sound was playing yesterday", async () => {
    const { phone } = await createSleepPhone();
    await playSleepSound(phone, "rain");
    phone.forceQuit();
    await phone.clock.advanceBy(DAY_MS);

    await phone.openApp();

    expect(getSleepState(phone)).toBe("stopped");
    expect(listAudibleSounds(phone)).toEqual([]);
  });

  test("keeps the selected sound and timer", async () => {
    const { phone } = await createSleepPhone();
    await playSleepSound(phone, "fan", "untilAlarm");

    const { store } = await restartApp(phone);

    expect(store.get(sleepSelectionAtom)).toEqual({
      soundId: "fan",
      mode: "untilAlarm",
    });
  });
});

describe("a free user", () => {
  test("gets the paywall and no download", async () => {
    const { phone, context } = await createSleepPhone({ isPro: false });

    await startSleep(context);

    expect(context.store.get(paywallRequestAtom)?.feature).toBe("sleep");
    expect(listAudibleSounds(phone)).toEqual([]);
    expect(phone.fileStore.files.size).toBe(0);
  });
});
