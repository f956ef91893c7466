import { atom } from "jotai";
import * as v from "valibot";

import {
  DownloadError,
  getDownloadFailure,
} from "../../../core/api/downloadError";
import { downloadVerifiedFile } from "../../../core/api/downloadVerifiedFile";
import { fetchJson } from "../../../core/api/fetchJson";
import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import {
  type BySoundId,
  type SoundDownload,
  soundDownloadsAtom,
  storedDigestsAtom,
} from "../sleepAtoms";
import { SLEEP_SOUND_IDS, type SleepSoundId } from "../sleepModel";

const DIGESTS_KEY = "sleepSoundDigests";

// A digest becomes part of a file name.
const sha256Schema = v.pipe(v.string(), v.regex(/^[0-9a-f]{64}$/));
const digestsSchema = v.record(v.picklist(SLEEP_SOUND_IDS), sha256Schema);
const catalogSchema = v.object({
  sounds: v.array(
    // Any id is valid, so that the server can add a sound for a later release.
    v.object({ id: v.string(), byteSize: v.number(), sha256: sha256Schema }),
  ),
});

type CatalogSound = v.InferOutput<typeof catalogSchema>["sounds"][number];

/** The server's sounds, as last fetched. */
const catalogAtom = atom<CatalogSound[]>([]);
const preparationsAtom = atom(
  () => new Map<SleepSoundId, Promise<string | null>>(),
);

/** Keeps only the sounds whose file exists: a backup restores the digests alone. */
export async function loadStoredSounds(context: AppContext): Promise<void> {
  const digests = await readStoredValue(context, DIGESTS_KEY, digestsSchema);
  const storedDigests: BySoundId<string> = {};
  for (const soundId of SLEEP_SOUND_IDS) {
    const sha256 = digests?.[soundId];
    if (sha256 && (await context.fileStore.hasFile(getPath(soundId, sha256)))) {
      storedDigests[soundId] = sha256;
    }
  }
  context.store.set(storedDigestsAtom, storedDigests);
}

/** Finds replaced sounds, which are then downloaded when they are next used. */
export async function checkForSoundUpdates(context: AppContext): Promise<void> {
  if (Object.keys(context.store.get(storedDigestsAtom)).length > 0) {
    // A failure is normal offline, and the stored sounds stay in use.
    await fetchCatalog(context).catch(() => null);
  }
}

/**
 * Resolves with the path of the sound's intact file, downloading it if needed.
 * Resolves with null if there is none; soundDownloadsAtom then has the failure.
 */
export function prepareSoundFile(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<string | null> {
  const preparations = context.store.get(preparationsAtom);
  const preparation =
    preparations.get(soundId) ??
    findOrDownloadFile(context, soundId).finally(() =>
      preparations.delete(soundId),
    );
  preparations.set(soundId, preparation);
  return preparation;
}

async function findOrDownloadFile(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<string | null> {
  const storedPath = await findIntactFile(context, soundId);
  const latest = findSound(context.store.get(catalogAtom), soundId);
  if (
    storedPath &&
    (!latest || getPath(soundId, latest.sha256) === storedPath)
  ) {
    return storedPath;
  }
  try {
    const path = await downloadSound(context, soundId);
    setDownload(context, soundId, undefined);
    return path;
  } catch (error) {
    // A failed update is not shown, because the stored version still plays.
    const failure = getDownloadFailure(error);
    const download = { state: "failed", failure } as const;
    setDownload(context, soundId, storedPath ? undefined : download);
    return storedPath;
  }
}

/** Discards a stored sound whose file is missing, unreadable or corrupt. */
async function findIntactFile(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<string | null> {
  const sha256 = context.store.get(storedDigestsAtom)[soundId];
  if (sha256 === undefined) {
    return null;
  }
  const path = getPath(soundId, sha256);
  if (
    (await context.fileStore.computeSha256(path).catch(() => "")) === sha256
  ) {
    return path;
  }
  await replaceStoredDigest(context, soundId, undefined);
  return null;
}

async function downloadSound(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<string> {
  const setProgress = (progress: number) =>
    setDownload(context, soundId, { state: "downloading", progress });

  setProgress(0);
  const sound = findSound(await fetchCatalog(context), soundId);
  if (sound === undefined) {
    throw new DownloadError("server", `/sounds has no id ${soundId}`);
  }
  const path = getPath(soundId, sound.sha256);
  await downloadVerifiedFile(context, {
    route: `/sounds/${soundId}`,
    sha256: sound.sha256,
    path,
    onProgress: (byteCount) => setProgress(byteCount / sound.byteSize),
  });
  await replaceStoredDigest(context, soundId, sound.sha256);
  return path;
}

async function fetchCatalog(context: AppContext): Promise<CatalogSound[]> {
  const { sounds } = await fetchJson(context, catalogSchema, (client, signal) =>
    client.GET("/sounds", { signal }),
  );
  context.store.set(catalogAtom, sounds);
  return sounds;
}

/** Records the sound's current file, if any, and deletes its previous one. */
async function replaceStoredDigest(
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
      await fileStore.deleteFile(getPath(soundId, previousSha256));
    }
  });
}

function setDownload(
  { store }: AppContext,
  soundId: SleepSoundId,
  download: SoundDownload | undefined,
): void {
  store.set(soundDownloadsAtom, (all) => ({ ...all, [soundId]: download }));
}

function findSound(catalog: CatalogSound[], soundId: SleepSoundId) {
  return catalog.find(({ id }) => id === soundId);
}

function getPath(soundId: SleepSoundId, sha256: string): string {
  return `sound-${soundId}-${sha256}.wav`;
}
