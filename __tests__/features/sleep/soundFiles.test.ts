import { waitFor } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import type { FixtureFault, FixtureServer } from "../../../dev/FixtureServer";
import {
  soundDownloadsAtom,
  storedDigestsAtom,
} from "../../../src/atoms/sleep";
import { REQUEST_TIMEOUT_MS } from "../../../src/core/api/runRequest";
import {
  selectSound,
  startSleep,
} from "../../../src/features/sleep/services/sleepActions";
import { checkForSoundUpdates } from "../../../src/features/sleep/services/soundFiles";
import { getContext } from "../../support/phone";
import {
  createSleepPhone,
  listAudibleSounds,
  playSleepSound,
} from "./sleepPhone";

function countDownloads(server: FixtureServer): number {
  return server.requestedUrls.filter((url) => url === "/sounds/rain").length;
}

async function timeOutDownload(phone: FakePhone, server: FixtureServer) {
  server.setFault({ type: "delay", delayMs: 60_000 }, /rain/);
  const startPromise = startSleep(getContext(phone));
  await waitFor(() => expect(countDownloads(server)).toBe(1));
  await phone.clock.advanceBy(REQUEST_TIMEOUT_MS);
  await startPromise;
}

test("plays a downloaded sound offline after a relaunch", async () => {
  const { phone, context } = await createSleepPhone();
  await selectSound(context, "rain");
  phone.forceQuit();
  phone.isOnline = false;

  await startSleep(await phone.openApp());

  expect(listAudibleSounds(phone)).toEqual(["rain"]);
});

test("downloads once when Play is pressed during the download", async () => {
  const { phone, context, server } = await createSleepPhone();

  await Promise.all([selectSound(context, "rain"), startSleep(context)]);

  expect(listAudibleSounds(phone)).toEqual(["rain"]);
  expect(countDownloads(server)).toBe(1);
});

test("downloads a missing file again", async () => {
  const { phone, context } = await createSleepPhone();
  await selectSound(context, "rain");
  phone.fileStore.files.clear();

  await startSleep(context);

  expect(listAudibleSounds(phone)).toEqual(["rain"]);
});

test("downloads a corrupt file again", async () => {
  const { phone, context } = await createSleepPhone();
  await selectSound(context, "rain");
  phone.fileStore.files.forEach((bytes) => bytes.fill(0));

  await startSleep(context);

  expect(listAudibleSounds(phone)).toEqual(["rain"]);
});

test("does not list a sound whose file a backup did not restore", async () => {
  const { phone, context } = await createSleepPhone();
  await selectSound(context, "rain");
  phone.forceQuit();
  phone.fileStore.files.clear();

  const { store } = await phone.openApp();

  expect(store.get(storedDigestsAtom)).toEqual({});
});

test.each<[FixtureFault, string]>([
  [{ type: "status", status: 404 }, "server"],
  [{ type: "status", status: 500 }, "server"],
  [{ type: "disconnect" }, "server"],
  [{ type: "truncate" }, "invalid"],
])("keeps no file after the fault %j", async (fault, failure) => {
  const { phone, context, server } = await createSleepPhone();
  server.setFault(fault, /rain/);

  await startSleep(context);

  expect(context.store.get(soundDownloadsAtom).rain).toEqual({
    state: "failed",
    failure,
  });
  expect(listAudibleSounds(phone)).toEqual([]);
  expect(phone.fileStore.files.size).toBe(0);
});

test("fails a stalled download after the timeout", async () => {
  const { phone, context, server } = await createSleepPhone();

  await timeOutDownload(phone, server);

  expect(context.store.get(soundDownloadsAtom).rain).toEqual({
    state: "failed",
    failure: "timeout",
  });
});

test("stays failed when a progress event arrives after the timeout", async () => {
  const { phone, context, server } = await createSleepPhone();
  const downloadFile = jest.spyOn(phone.fileStore, "downloadFile");
  await timeOutDownload(phone, server);

  downloadFile.mock.calls[0][0].onProgress(1);

  expect(context.store.get(soundDownloadsAtom).rain?.state).toBe("failed");
});

test("keeps playing the current sound when the next one cannot be downloaded", async () => {
  const { phone, context } = await createSleepPhone();
  await playSleepSound(phone, "rain");
  phone.isOnline = false;

  await selectSound(context, "ocean");

  expect(listAudibleSounds(phone)).toEqual(["rain"]);
});

describe("a sound that staff replaced", () => {
  async function createPhoneWithOutdatedRain() {
    const setup = await createSleepPhone();
    await selectSound(setup.context, "rain");
    setup.server.sounds.set("rain", Buffer.from("new rain"));
    await checkForSoundUpdates(setup.context);
    return setup;
  }

  test("replaces the stored file on its next use", async () => {
    const { phone, context } = await createPhoneWithOutdatedRain();

    await startSleep(context);

    expect(listAudibleSounds(phone)).toEqual(["new rain"]);
    expect(phone.fileStore.files.size).toBe(1);
  });

  test("plays in its stored version when the update fails", async () => {
    const { phone, context } = await createPhoneWithOutdatedRain();
    phone.isOnline = false;

    await startSleep(context);

    expect(listAudibleSounds(phone)).toEqual(["rain"]);
    expect(context.store.get(soundDownloadsAtom).rain).toBeUndefined();
  });
});
