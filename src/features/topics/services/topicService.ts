import { atom } from "jotai";

import { hasOpenSessionAtom, storageStatusAtom } from "../../../atoms/alarms";
import { activeDifficultyAtom } from "../../../atoms/settings";
import {
  catalogAtom,
  indexById,
  lessonLanguageAtom,
  storedTopicsAtom,
  userTopicsAtom,
} from "../../../atoms/topics";
import type { AppContext } from "../../../core/appContext";
import {
  selectItemCandidates,
  selectStoredTopics,
} from "../../../core/database/packTables";
import { runReported } from "../../../core/runReported";
import { reconcileAlarms } from "../../session/services/reconcileAlarms";
import { loadCachedCatalogs, refreshCatalog } from "./topicCatalog";
import { downloadTopic, isTopicStored } from "./topicDownloads";
import { isPackCurrent } from "./topicStatus";

/** A newer pack is prefetched at this many unretired items, or fewer. */
const PREFETCH_THRESHOLD = 7;

const isLoadedAtom = atom(false);

/** Runs syncTopics at launch, on foreground and reconnection, and after a session or a language change. */
export async function startTopicService(context: AppContext): Promise<void> {
  const { clock, device, store } = context;
  // The reconciliation starts a session that is due, and commits a solved one.
  const syncAfterAlarms = async () => {
    await reconcileAlarms(context);
    await syncTopics(context);
  };

  device.subscribe(async (event) => {
    if (event === "enteredForeground" || event === "networkReconnected") {
      await syncAfterAlarms();
    }
  });
  store.sub(hasOpenSessionAtom, () => {
    if (!store.get(hasOpenSessionAtom)) {
      // This listener runs inside the engine's lock.
      clock.startTimer(0, syncAfterAlarms);
    }
  });
  store.sub(lessonLanguageAtom, () => syncTopics(context));
  await syncAfterAlarms();
}

/**
 * Downloads the chosen topics whose pack is missing, is in another lesson language,
 * or is at PREFETCH_THRESHOLD and has a newer version. It never rejects, and starts no
 * download during a session, so that an import does not delay the session's queries.
 */
export async function syncTopics(context: AppContext): Promise<void> {
  const { store } = context;
  if (
    store.get(storageStatusAtom) !== "ready" ||
    store.get(hasOpenSessionAtom)
  ) {
    return;
  }
  await runReported(context, "sync topics", async () => {
    await loadTopicsOnce(context);
    const topicIds = await findTopicIdsToCheck(context);
    if (topicIds.length > 0) {
      await refreshCatalog(context);
    }
    for (const topicId of topicIds) {
      if (
        !store.get(hasOpenSessionAtom) &&
        hasPackToDownload(context, topicId)
      ) {
        await downloadTopic(context, topicId);
      }
    }
  });
}

async function loadTopicsOnce(context: AppContext): Promise<void> {
  const { sqlDriver, store } = context;
  if (!store.get(isLoadedAtom)) {
    const [storedTopics] = await Promise.all([
      selectStoredTopics(sqlDriver),
      loadCachedCatalogs(context),
    ]);
    // A download that completed in the meantime is newer than its row.
    store.set(storedTopicsAtom, (downloaded) =>
      indexById([...storedTopics, ...downloaded.values()]),
    );
    store.set(isLoadedAtom, true);
  }
}

async function findTopicIdsToCheck(context: AppContext): Promise<string[]> {
  const { store } = context;
  const topicIds: string[] = [];
  for (const { topicId } of store.get(userTopicsAtom)) {
    if (
      !isTopicStored(context, topicId) ||
      (await isPrefetchDue(context, topicId))
    ) {
      topicIds.push(topicId);
    }
  }
  return topicIds;
}

/** Reads a bounded number of rows, whatever the size of the pack. */
async function isPrefetchDue(
  { sqlDriver, store }: AppContext,
  topicId: string,
): Promise<boolean> {
  const candidates = await selectItemCandidates(sqlDriver, {
    topicIds: [topicId],
    difficulty: store.get(activeDifficultyAtom),
    limit: PREFETCH_THRESHOLD + 1,
  });
  const unretired = candidates.filter(({ retiredAt }) => retiredAt === null);
  return unretired.length <= PREFETCH_THRESHOLD;
}

function hasPackToDownload({ store }: AppContext, topicId: string): boolean {
  const catalogTopic = store.get(catalogAtom).get(topicId);
  return (
    catalogTopic !== undefined &&
    !isPackCurrent(
      store.get(storedTopicsAtom).get(topicId),
      catalogTopic,
      store.get(lessonLanguageAtom),
    )
  );
}
