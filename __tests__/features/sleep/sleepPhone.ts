import type { FakePhone } from "../../../dev/fakes/FakePhone";
import type { UserSeed } from "../../../dev/seedUser";
import { sleepPlaybackAtom } from "../../../src/atoms/sleep";
import {
  selectMode,
  selectSound,
  startSleep,
} from "../../../src/features/sleep/services/sleepActions";
import {
  SLEEP_SOUND_IDS,
  type SleepMode,
  type SleepSoundId,
} from "../../../src/models/sleep";
import {
  createUserPhone,
  getContext,
  getPlayingSources,
  startFixtureServer,
} from "../../support/phone";

export const SLEEP_VOLUME = 0.8;

/** Returns a Pro user's phone on Monday at 06:00, and a server with every sound. */
export async function createSleepPhone(seed: Partial<UserSeed> = {}) {
  const { server, apiBaseUrl } = await startFixtureServer();
  for (const soundId of SLEEP_SOUND_IDS) {
    server.sounds.set(soundId, Buffer.from(soundId));
  }
  const phone = await createUserPhone({
    apiBaseUrl,
    isPro: true,
    settings: { sleepVolume: SLEEP_VOLUME },
    ...seed,
  });
  return { phone, server, context: getContext(phone) };
}

export async function playSleepSound(
  phone: FakePhone,
  soundId: SleepSoundId,
  mode: SleepMode = "15m",
) {
  await selectSound(getContext(phone), soundId);
  await selectMode(getContext(phone), mode);
  await startSleep(getContext(phone));
}

/** Returns each playing ring sound's id, and each playing file's content. */
export function listAudibleSounds(phone: FakePhone): string[] {
  return getPlayingSources(phone).map((source) => {
    const bytes = phone.fileStore.files.get(source);
    return bytes ? Buffer.from(bytes).toString() : source;
  });
}

export function getSleepState(phone: FakePhone) {
  return getContext(phone).store.get(sleepPlaybackAtom).state;
}
