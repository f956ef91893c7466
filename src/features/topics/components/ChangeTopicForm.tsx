import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { toastAtom } from "../../../atoms/toast";
import {
  activeTopicIdsAtom,
  lessonLanguageAtom,
  storedTopicsAtom,
  topicsByIdAtom,
} from "../../../atoms/topics";
import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { StackHeader } from "../../../components/StackHeader";
import { useBackButton } from "../../../components/useBackButton";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import { SPACE } from "../../../theme/tokens";
import { replaceFirstTopic } from "../services/userTopics";
import { SingleTopicPicker } from "./SingleTopicPicker";

interface ChangeTopicFormProps {
  onClose: () => void;
}

/** Replaces the one active topic of a user without Pro, once the new one is downloaded. */
export function ChangeTopicForm({ onClose }: ChangeTopicFormProps) {
  const context = useAppContext();
  const { t } = useTranslation();
  const [currentTopicId = ""] = useAtomValue(activeTopicIdsAtom);
  const explainLang = useAtomValue(lessonLanguageAtom);
  const topicsById = useAtomValue(topicsByIdAtom);
  const showToast = useSetAtom(toastAtom);
  const [topicId, setTopicId] = useState(currentTopicId);
  const storedTopic = useAtomValue(storedTopicsAtom).get(topicId);
  const title = topicsById.get(topicId)?.title;
  const isChanged = topicId !== currentTopicId;
  useBackButton(onClose);

  const changeTopic = async () => {
    try {
      await replaceFirstTopic(context, topicId);
      showToast({ text: t("topics.change.done", { title }) });
      onClose();
    } catch (error) {
      showSaveError(context, error);
    }
  };

  return (
    <ScreenLayout
      header={
        <StackHeader
          title={t("topics.change.action")}
          exit="close"
          onExit={onClose}
        />
      }
      footer={
        <ActionButton
          label={
            isChanged
              ? t("topics.change.confirm", { title })
              : t("topics.change.select")
          }
          isDisabled={!isChanged || storedTopic?.explainLang !== explainLang}
          onPress={changeTopic}
        />
      }
    >
      <AppText tone="onSurfaceVariant" style={styles.hint}>
        {t("topics.change.hint", {
          title: topicsById.get(currentTopicId)?.title,
        })}
      </AppText>
      <SingleTopicPicker selectedTopicId={topicId} onSelect={setTopicId} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xs },
});
