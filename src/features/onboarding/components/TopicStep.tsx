import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { topicDownloadsAtom } from "../../../atoms/topics";
import type { Topic } from "../../../models/lesson";
import { SingleTopicPicker } from "../../topics/components/SingleTopicPicker";
import { OnboardingLayout } from "./OnboardingLayout";
import type { StepProps } from "./stepProps";

interface TopicStepProps extends StepProps {
  topic: Topic | undefined;
  onSelect: (topicId: string) => void;
}

/** The user can continue while the download runs, and after it has failed. */
export function TopicStep({ topic, onSelect, ...props }: TopicStepProps) {
  const { t } = useTranslation();
  const downloads = useAtomValue(topicDownloadsAtom);
  const hasFailed = topic && downloads.get(topic.id)?.state === "failed";

  return (
    <OnboardingLayout
      {...props}
      hasList
      title={t("onboarding.topic.title")}
      message={t("onboarding.topic.message")}
      footnote={
        hasFailed
          ? t("onboarding.topic.pending", { title: topic.title })
          : undefined
      }
      isDisabled={topic === undefined}
    >
      <SingleTopicPicker selectedTopicId={topic?.id} onSelect={onSelect} />
    </OnboardingLayout>
  );
}
