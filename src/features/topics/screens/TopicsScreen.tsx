import { useAtomValue, useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { limitsAtom } from "../../../atoms/subscription";
import { toastAtom } from "../../../atoms/toast";
import { ActionButton } from "../../../components/ActionButton";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { StackHeader } from "../../../components/StackHeader";
import { useAppContext } from "../../../core/appContext";
import { ChangeTopicForm } from "../components/ChangeTopicForm";
import { TopicChecklist } from "../components/TopicChecklist";
import { clearDownloadFailures } from "../services/topicDownloads";

export function TopicsScreen() {
  const context = useAppContext();
  const { t } = useTranslation();
  const { maxTopicCount } = useAtomValue(limitsAtom);
  const setToast = useSetAtom(toastAtom);
  const [isChangingTopic, setIsChangingTopic] = useState(false);

  // Retry repeats an action of the list that showed the failure, and of no other.
  useEffect(() => clearDownloadFailures(context), [context, isChangingTopic]);

  if (isChangingTopic) {
    return <ChangeTopicForm onClose={() => setIsChangingTopic(false)} />;
  }
  return (
    <ScreenLayout
      header={<StackHeader title={t("topics.title")} />}
      footer={
        maxTopicCount === 1 && (
          <ActionButton
            icon="swap-horizontal"
            label={t("topics.change.action")}
            onPress={() => {
              setToast(null);
              setIsChangingTopic(true);
            }}
          />
        )
      }
    >
      <TopicChecklist />
    </ScreenLayout>
  );
}
