import {
  activeDifficultyAtom,
  userSettingsAtom,
} from "../../../atoms/settings";
import { activeTopicIdsAtom } from "../../../atoms/topics";
import type { AppContext } from "../../../core/appContext";
import {
  type ItemCandidate,
  selectItemCandidates,
} from "../../../core/database/packTables";
import { selectRetirementTimes } from "../../../core/database/progressTables";
import { getStarterContent } from "../../../core/starterContent";
import type { SessionLesson } from "../../../models/session";
import { getTaughtTopicId } from "../../topics/services/taughtTopic";
import { shuffleItems } from "./shuffle";
import { runWithTimeout } from "./withTimeout";

/**
 * Returns from 1 to count lessons, without the network and even if storage fails.
 * Order: the given topic, the other active topics, retired items, any stored
 * topic, the starter pack.
 */
export async function selectLessons(
  context: AppContext,
  topicId: string | null,
  count: number,
): Promise<SessionLesson[]> {
  const candidates = await runWithTimeout(context, "select items", () =>
    selectStoredCandidates(context, topicId, count),
  );
  return candidates?.length
    ? toLessons(candidates, count)
    : selectStarterLessons(context, count);
}

export async function selectStarterLessons(
  context: AppContext,
  count: number,
): Promise<SessionLesson[]> {
  const { explainLang } = context.store.get(userSettingsAtom);
  const difficulty = context.store.get(activeDifficultyAtom);
  const { topic, items } = getStarterContent(explainLang).pack;
  const levelItems = items.filter((item) => item.difficulty === difficulty);

  const retirementTimes = await runWithTimeout(context, "select progress", () =>
    selectRetirementTimes(
      context.sqlDriver,
      levelItems.map(({ id }) => id),
    ),
  );
  const candidates = levelItems.map((item) => ({
    topic,
    item,
    retiredAt: retirementTimes?.get(item.id) ?? null,
  }));
  return toLessons(candidates, count);
}

async function selectStoredCandidates(
  { sqlDriver, store }: AppContext,
  topicId: string | null,
  limit: number,
): Promise<ItemCandidate[]> {
  const difficulty = store.get(activeDifficultyAtom);
  const selectFrom = (topicIds: string[] | null) =>
    selectItemCandidates(sqlDriver, { topicIds, difficulty, limit });

  const activeTopicIds = store.get(activeTopicIdsAtom);
  const taughtTopicId = getTaughtTopicId(topicId, activeTopicIds);
  const candidates = await selectFrom(taughtTopicId ? [taughtTopicId] : []);

  const unretiredCount = candidates.filter(
    ({ retiredAt }) => !retiredAt,
  ).length;
  if (unretiredCount < limit) {
    const otherTopicIds = activeTopicIds.filter((id) => id !== taughtTopicId);
    candidates.push(...(await selectFrom(otherTopicIds)));
  }
  return candidates.length > 0 ? candidates : selectFrom(null);
}

/** Takes the unretired candidates in their given order, then the oldest retired. */
function toLessons(
  candidates: ItemCandidate[],
  count: number,
): SessionLesson[] {
  const getRetiredMs = ({ retiredAt }: ItemCandidate) =>
    retiredAt === null ? 0 : Date.parse(retiredAt);

  return [...candidates]
    .sort((first, second) => getRetiredMs(first) - getRetiredMs(second))
    .slice(0, count)
    .flatMap(({ topic, item, retiredAt }) =>
      shuffleItems(item.questions)
        .slice(0, 1)
        .map((question) => ({
          topic,
          item,
          question,
          isReview: retiredAt !== null,
        })),
    );
}
