import { useAtomValue } from "jotai";
import { useState } from "react";

import { catalogAtom } from "../../../atoms/topics";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import { DifficultyStep } from "../components/DifficultyStep";
import { LanguageStep } from "../components/LanguageStep";
import { PermissionsStep } from "../components/PermissionsStep";
import type { StepProps } from "../components/stepProps";
import { TopicStep } from "../components/TopicStep";
import { finishOnboarding } from "../services/finishOnboarding";

const STEPS = ["language", "topic", "difficulty", "permissions"] as const;

/** The topic is chosen only by the last step, so an interrupted run starts again. */
export function OnboardingScreen() {
  const context = useAppContext();
  const [stepIndex, setStepIndex] = useState(0);
  const [topicId, setTopicId] = useState("");
  const [isFinishing, setIsFinishing] = useState(false);
  // Undefined again if a change of the lesson language removes it from the catalog.
  const topic = useAtomValue(catalogAtom).get(topicId);

  const stepProps: StepProps = {
    step: stepIndex + 1,
    stepCount: STEPS.length,
    onBack: () => setStepIndex(stepIndex - 1),
    onContinue: () => setStepIndex(stepIndex + 1),
  };

  const submitChoices = async () => {
    setIsFinishing(true);
    try {
      await finishOnboarding(context, topicId);
    } catch (error) {
      showSaveError(context, error);
      setIsFinishing(false);
    }
  };

  switch (STEPS[stepIndex]) {
    case "language":
      return <LanguageStep {...stepProps} />;
    case "topic":
      return <TopicStep {...stepProps} topic={topic} onSelect={setTopicId} />;
    case "difficulty":
      return <DifficultyStep {...stepProps} />;
    default:
      return (
        <PermissionsStep
          {...stepProps}
          isLoading={isFinishing}
          onContinue={submitChoices}
        />
      );
  }
}
