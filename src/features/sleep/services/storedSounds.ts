import * as d from "decoders";

import { type BySoundId, storedDigestsAtom } from "../../../atoms/sleep";
import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import { SLEEP_SOUND_IDS, type SleepSoundId } from "../../../models/sleep";

const DIGESTS_KEY = "sleepSoundDigests";

// A digest becomes part of a file name.
export const sha256Schema = d.regex(
  /^[0-9a-f]{64}$/,
  "Must be a SHA-256 digest",
);
const digestsSchema = d.record(d.oneOf(SLEEP_SOUND_IDS), sha256Schema);

/** Keeps only the sounds whose file exists: a backup restores the digests alone. */
export async function loadStoredSounds(context: AppContext): Promise<void> {
  const digests = await readStoredValue(context, DIGESTS_KEY, digestsSchema);
  const storedDigests: BySoundId<string> = {};
  for (const soundId of SLEEP_SOUND_IDS) {
    const sha256 = digests?.[soundId];
    if (
      sha256 &&
      (await context.fileStore.hasFile(getSoundPath(soundId, sha256)))
    ) {
      storedDigests[soundId] = sha256;
    }
  }
  context.store.set(storedDigestsAtom, storedDigests);
}

/** Discards a stored sound whose file is missing, unreadable or corrupt. */
export async function findVerifiedFile(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<string | null> {
  const sha256 = context.store.get(storedDigestsAtom)[soundId];
  if (sha256 === undefined) {
    return null;
  }
  const path = getSoundPath(soundId, sha256);
  if (
    (await context.fileStore.computeSha256(path).catch(() => "")) === sha256
  ) {
    return path;
  }
  await replaceStoredDigest(context, soundId, undefined);
  return null;
}

/** Records the sound's current file, if any, and deletes its previous one. */
export async function replaceStoredDigest(
  context: AppContext,
  soundId: SleepSoundId,
  sha256: string | undefined,
): Promise<void> {
  const { fileStore, store } = context;
  const previousSha256 = store.get(storedDigestsAtom)[soundId];
  const digests = { ...store.get(storedDigestsAtom), [soundId]: sha256 };
  store.set(storedDigestsAtom, digests);
  await runReported(context, "store sleep sound", async () => {
    await writeStoredValue(context, DIGESTS_KEY, digests);
    if (previousSha256 !== undefined && previousSha256 !== sha256) {
      await fileStore.deleteFile(getSoundPath(soundId, previousSha256));
    }
  });
}

export function getSoundPath(soundId: SleepSoundId, sha256: string): string {
  return `sound-${soundId}-${sha256}.wav`;
}
