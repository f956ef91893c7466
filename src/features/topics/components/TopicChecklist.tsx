import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { alarmListAtom } from "../../../atoms/alarms";
import { limitsAtom, paywallRequestAtom } from "../../../atoms/subscription";
import { toastAtom } from "../../../atoms/toast";
import {
  activeTopicIdsAtom,
  catalogAtom,
  topicsByIdAtom,
  userTopicsAtom,
} from "../../../atoms/topics";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import type { Topic } from "../../../models/lesson";
import { useTopicStatuses } from "../hooks/useTopicStatuses";
import { downloadTopic } from "../services/topicDownloads";
import { addTopic, removeTopic } from "../services/userTopics";
import { TopicList } from "./TopicList";
import { TopicRow } from "./TopicRow";

/** The offered and the chosen topics as checkboxes. */
export function TopicChecklist() {
  const context = useAppContext();
  const { t } = useTranslation();
  const activeTopicIds = useAtomValue(activeTopicIdsAtom);
  const alarms = useAtomValue(alarmListAtom);
  const catalog = useAtomValue(catalogAtom);
  const { maxTopicCount } = useAtomValue(limitsAtom);
  const topicsById = useAtomValue(topicsByIdAtom);
  const chosenIds = useAtomValue(userTopicsAtom).map(({ topicId }) => topicId);
  const openPaywall = useSetAtom(paywallRequestAtom);
  const showToast = useSetAtom(toastAtom);
  const getStatus = useTopicStatuses();
  const [topicToRemove, setTopicToRemove] = useState<Topic | null>(null);

  const reportSaveError = (error: unknown) => showSaveError(context, error);
  const countAlarms = ({ id }: Topic) =>
    alarms.filter(({ topicId }) => topicId === id).length;

  const checkTopic = ({ id }: Topic) => {
    const add = () => addTopic(context, id).catch(reportSaveError);
    if (chosenIds.length < maxTopicCount) {
      add();
    } else {
      openPaywall({ feature: "topics", onUnlocked: add });
    }
  };

  const commitRemoval = ({ id }: Topic) => {
    setTopicToRemove(null);
    removeTopic(context, id).catch(reportSaveError);
  };

  const uncheckTopic = (topic: Topic) => {
    if (activeTopicIds.length === 1) {
      showToast({ text: t("topics.remove.lastTopic") });
    } else if (countAlarms(topic) > 0) {
      setTopicToRemove(topic);
    } else {
      commitRemoval(topic);
    }
  };

  const renderRow = (topic: Topic) => {
    const status = getStatus(topic.id);
    const isChosen = chosenIds.includes(topic.id);
    const isActive = activeTopicIds.includes(topic.id);
    return (
      <TopicRow
        key={topic.id}
        role="checkbox"
        topic={topic}
        status={status}
        isChecked={isChosen}
        onPress={() => (isActive ? uncheckTopic(topic) : checkTopic(topic))}
        onDownload={() =>
          isChosen ? downloadTopic(context, topic.id) : checkTopic(topic)
        }
      />
    );
  };

  const successorId = chosenIds.find((id) => id !== topicToRemove?.id) ?? "";
  return (
    <>
      <TopicList
        topics={[...topicsById.values()].filter(
          ({ id }) => catalog.has(id) || chosenIds.includes(id),
        )}
        renderRow={renderRow}
      />
      {topicToRemove && (
        <ConfirmDialog
          title={t("topics.remove.title", { title: topicToRemove.title })}
          message={t("topics.remove.alarms", {
            count: countAlarms(topicToRemove),
            title: topicsById.get(successorId)?.title,
          })}
          confirmLabel={t("topics.remove.confirm")}
          onConfirm={() => commitRemoval(topicToRemove)}
          onCancel={() => setTopicToRemove(null)}
        />
      )}
    </>
  );
}
