import * as d from "decoders";
import { atom } from "jotai";

import { soundDownloadsAtom, storedDigestsAtom } from "../../../atoms/sleep";
import {
  DownloadError,
  type DownloadState,
  getDownloadFailure,
} from "../../../core/api/downloadError";
import { downloadVerifiedFile } from "../../../core/api/downloadVerifiedFile";
import { fetchJson } from "../../../core/api/fetchJson";
import type { AppContext } from "../../../core/appContext";
import { runDeduplicated } from "../../../core/runDeduplicated";
import type { SleepSoundId } from "../../../models/sleep";
import {
  findVerifiedFile,
  getSoundPath,
  replaceStoredDigest,
  sha256Schema,
} from "./storedSounds";

const catalogSchema = d.object({
  sounds: d.array(
    // Any id is valid, so that the server can add a sound for a later release.
    d.object({ id: d.string, byteSize: d.number, sha256: sha256Schema }),
  ),
});

type CatalogSound = d.DecoderType<typeof catalogSchema>["sounds"][number];

/** The server's sounds, as last fetched. */
const soundCatalogAtom = atom<CatalogSound[]>([]);
const preparationsAtom = atom(
  () => new Map<SleepSoundId, Promise<string | null>>(),
);

/** Finds replaced sounds, which are then downloaded when they are next used. */
export async function checkForSoundUpdates(context: AppContext): Promise<void> {
  if (Object.keys(context.store.get(storedDigestsAtom)).length > 0) {
    // A failure is normal offline, and the stored sounds stay in use.
    await fetchCatalog(context).catch(() => null);
  }
}

/**
 * Resolves with the path of the sound's verified file, downloading it if needed.
 * Resolves with null if there is none; soundDownloadsAtom then has the failure.
 */
export function prepareSoundFile(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<string | null> {
  return runDeduplicated(context.store.get(preparationsAtom), soundId, () =>
    findOrDownloadFile(context, soundId),
  );
}

async function findOrDownloadFile(
  context: AppContext,
  soundId: SleepSoundId,
): Promise<string | null> {
  const storedPath = await findVerifiedFile(context, soundId);
  const latest = findSound(context.store.get(soundCatalogAtom), soundId);
  if (
    storedPath &&
    (!latest || getSoundPath(soundId, latest.sha256) === storedPath)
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
  const path = getSoundPath(soundId, sound.sha256);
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
  context.store.set(soundCatalogAtom, sounds);
  return sounds;
}

function setDownload(
  { store }: AppContext,
  soundId: SleepSoundId,
  download: DownloadState | undefined,
): void {
  store.set(soundDownloadsAtom, (all) => ({ ...all, [soundId]: download }));
}

function findSound(catalog: CatalogSound[], soundId: SleepSoundId) {
  return catalog.find(({ id }) => id === soundId);
}
