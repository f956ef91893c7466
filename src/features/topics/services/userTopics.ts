import { userTopicsAtom } from "../../../atoms/topics";
import type { AppContext } from "../../../core/appContext";
import { buildUserTopicStatements } from "../../../core/database/userTopicTable";
import { toIsoString } from "../../../core/time/localTime";
import {
  commitAlarmEdit,
  runEngineEdit,
} from "../../alarms/services/editAlarms";
import { ensureTopicStored } from "./topicDownloads";

// Every action commits its change before it updates the atoms, and rejects if it cannot.

/** Downloads the topic if needed, and chooses it only if that succeeds. */
export async function addTopic(
  context: AppContext,
  topicId: string,
): Promise<void> {
  if (await ensureTopicStored(context, topicId)) {
    await editUserTopics(context, (topicIds) => [...topicIds, topicId]);
  }
}

/** Keeps the topic's pack and its learned items. Rejects for the last topic. */
export function removeTopic(
  context: AppContext,
  topicId: string,
): Promise<void> {
  return editUserTopics(context, (topicIds) =>
    topicIds.filter((id) => id !== topicId),
  );
}

/** Makes topicId the first-added topic, in place of the current one if there is one. */
export function replaceFirstTopic(
  context: AppContext,
  topicId: string,
): Promise<void> {
  return editUserTopics(context, (topicIds) => [topicId, ...topicIds.slice(1)]);
}

/** Alarms of a removed topic move to the first-added one, in the same transaction. */
function editUserTopics(
  context: AppContext,
  edit: (topicIds: string[]) => string[],
): Promise<void> {
  const { clock, store } = context;
  return runEngineEdit(context, async () => {
    const previousTopics = store.get(userTopicsAtom);
    const topicIds = [
      ...new Set(edit(previousTopics.map(({ topicId }) => topicId))),
    ];
    const [firstTopicId] = topicIds;
    if (firstTopicId === undefined) {
      throw new Error("userTopics must keep at least one topic");
    }
    const addedAt = toIsoString(clock.getNowMs());
    const userTopics = topicIds.map(
      (topicId) =>
        previousTopics.find((topic) => topic.topicId === topicId) ?? {
          topicId,
          addedAt,
        },
    );

    await commitAlarmEdit(
      context,
      (alarms) =>
        alarms.map((alarm) =>
          topicIds.includes(alarm.topicId)
            ? alarm
            : { ...alarm, topicId: firstTopicId },
        ),
      buildUserTopicStatements(userTopics),
    );
    store.set(userTopicsAtom, userTopics);
  });
}
