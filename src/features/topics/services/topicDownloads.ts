import { atom } from "jotai";

import {
  lessonLanguageAtom,
  storedTopicsAtom,
  topicDownloadsAtom,
} from "../../../atoms/topics";
import {
  type DownloadState,
  getDownloadFailure,
} from "../../../core/api/downloadError";
import type { AppContext } from "../../../core/appContext";
import { buildTopicImportStatements } from "../../../core/database/packTables";
import { runDeduplicated } from "../../../core/runDeduplicated";
import { fetchTopicPack } from "./fetchTopicPack";

const runningDownloadsAtom = atom(() => new Map<string, Promise<boolean>>());

/**
 * Stores the topic's newest version in the lesson language, and resolves with
 * whether it succeeded. After a failure the stored items are unchanged, and
 * topicDownloadsAtom has the reason. Concurrent calls share one download.
 */
export function downloadTopic(
  context: AppContext,
  topicId: string,
): Promise<boolean> {
  return runDeduplicated(context.store.get(runningDownloadsAtom), topicId, () =>
    runDownload(context, topicId),
  );
}

/** Like downloadTopic, but needs no network if the topic is stored in the lesson language. */
export async function ensureTopicStored(
  context: AppContext,
  topicId: string,
): Promise<boolean> {
  return isTopicStored(context, topicId) || downloadTopic(context, topicId);
}

export function clearDownloadFailures({ store }: AppContext): void {
  store.set(
    topicDownloadsAtom,
    (downloads) =>
      new Map([...downloads].filter(([, { state }]) => state !== "failed")),
  );
}

/** Whether the topic is stored in the lesson language. */
export function isTopicStored({ store }: AppContext, topicId: string): boolean {
  const storedTopic = store.get(storedTopicsAtom).get(topicId);
  return storedTopic?.explainLang === store.get(lessonLanguageAtom);
}

async function runDownload(
  context: AppContext,
  topicId: string,
): Promise<boolean> {
  try {
    // It repeats if the lesson language has changed during the download.
    do {
      await importTopic(context, topicId);
    } while (!isTopicStored(context, topicId));
    setDownload(context, topicId, null);
    return true;
  } catch (error) {
    const failure = getDownloadFailure(error);
    if (failure === "storage") {
      context.crashReporter.reportError(error, "store pack");
    }
    setDownload(context, topicId, { state: "failed", failure });
    return false;
  }
}

async function importTopic(
  context: AppContext,
  topicId: string,
): Promise<void> {
  const { sqlDriver, store } = context;
  const explainLang = store.get(lessonLanguageAtom);
  const setProgress = (progress: number) =>
    setDownload(context, topicId, { state: "downloading", progress });

  setProgress(0);
  const { topic, items } = await fetchTopicPack(
    context,
    topicId,
    explainLang,
    setProgress,
  );
  await sqlDriver.executeBatch(
    buildTopicImportStatements(topic, explainLang, items),
  );
  store.set(storedTopicsAtom, (topics) =>
    new Map(topics).set(topicId, { ...topic, explainLang }),
  );
}

function setDownload(
  { store }: AppContext,
  topicId: string,
  download: DownloadState | null,
): void {
  const downloads = new Map(store.get(topicDownloadsAtom));
  if (download === null) {
    downloads.delete(topicId);
  } else {
    downloads.set(topicId, download);
  }
  store.set(topicDownloadsAtom, downloads);
}
