import { createHash } from "node:crypto";

import type { Profile } from "../../dev/fakes/libraries/SimulatedPhone";
import { storedDigestsAtom } from "../../src/atoms/sleep";
import {
  selectMode,
  selectSound,
  startSleep,
} from "../../src/features/sleep/services/sleepActions";
import { installApp } from "./runningApp";
import { advanceTo, getAudibleNames } from "./simulatedPhone";

/** Returns a locked phone on which a sleep sound keeps the app running until 07:00. */
export async function playSleepSoundUntilAlarm(profile: Profile) {
  const { phone, app } = await installApp(profile, { isPro: true });
  await phone.openApp();
  const sha256 = createHash("sha256").update("audio").digest("hex");
  const fileName = `sound-rain-${sha256}`;
  const directory = profile === "android" ? "Documents" : "Library";
  phone.fileSystem.files.set(
    `/app/${directory}/downloads/${fileName}.wav`,
    "audio",
  );
  app.getContext().store.set(storedDigestsAtom, { rain: sha256 });
  await app.run((context) => selectSound(context, "rain"));
  await app.run((context) => selectMode(context, "untilAlarm"));
  await app.run(startSleep);
  await phone.lockScreen();
  await advanceTo(phone, "06:59:59");
  expect(getAudibleNames(phone)).toEqual([fileName]);
  return { phone, app };
}
