import { formatShort } from "decoders";

import { DownloadError } from "../../../core/api/downloadError";
import { downloadVerifiedFile } from "../../../core/api/downloadVerifiedFile";
import { fetchJson } from "../../../core/api/fetchJson";
import { packSchema, versionListSchema } from "../../../core/api/topicSchemas";
import type { AppContext } from "../../../core/appContext";
import {
  DIFFICULTIES,
  type Difficulty,
  type LessonLanguage,
  type Pack,
} from "../../../models/lesson";

/** The version list, one request per level, and the caller's import. */
const STEP_COUNT = DIFFICULTIES.length + 2;

/**
 * Returns the topic's newest version with its items of every level, and stores
 * nothing. onProgress receives a fraction from 0 to 1.
 */
export async function fetchTopicPack(
  context: AppContext,
  topicId: string,
  explainLang: LessonLanguage,
  onProgress: (progress: number) => void,
): Promise<Pack> {
  const { versions } = await fetchJson(
    context,
    versionListSchema,
    (client, signal) =>
      client.GET("/packs/{topicId}/versions", {
        params: { path: { topicId } },
        signal,
      }),
  );
  const [newest] = versions;

  let completedStepCount = 1;
  const fetchLevel = async (difficulty: Difficulty) => {
    onProgress(completedStepCount / STEP_COUNT);
    const summary = newest?.packs.find(
      (pack) =>
        pack.explainLang === explainLang && pack.difficulty === difficulty,
    );
    const query = `topicId=${topicId}&explainLang=${explainLang}&difficulty=${difficulty}`;
    if (newest === undefined || summary === undefined) {
      throw new DownloadError("server", `No pack is published for ${query}`);
    }
    // The version is pinned, so that a publication in between cannot mix two.
    const pack = await fetchPackFile(context, {
      route: `/packs?${query}&version=${newest.version}`,
      sha256: summary.sha256,
      path: `pack-${topicId}.json`,
    });
    completedStepCount += 1;
    return pack;
  };

  const easy = await fetchLevel("easy");
  const normal = await fetchLevel("normal");
  const hard = await fetchLevel("hard");
  onProgress(completedStepCount / STEP_COUNT);
  return {
    topic: easy.topic,
    items: [...easy.items, ...normal.items, ...hard.items],
  };
}

async function fetchPackFile(
  context: AppContext,
  download: { route: string; sha256: string; path: string },
): Promise<Pack> {
  await downloadVerifiedFile(context, download);
  try {
    return parsePack(await context.fileStore.readText(download.path));
  } finally {
    await context.fileStore.deleteFile(download.path);
  }
}

function parsePack(json: string): Pack {
  try {
    return packSchema.verify(JSON.parse(json), formatShort);
  } catch {
    throw new DownloadError("invalid", "The body does not match packSchema");
  }
}
