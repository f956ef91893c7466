import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { useAnnouncement } from "../../../components/useAnnouncement";
import { useAppContext } from "../../../core/appContext";
import { ChoiceQuestion } from "../components/ChoiceQuestion";
import { OrderQuestion } from "../components/OrderQuestion";
import { LESSON_STEP_COUNT, SessionHeader } from "../components/SessionHeader";
import type { SessionStepProps } from "../components/sessionStepProps";
import { TypedQuestion } from "../components/TypedQuestion";
import { WrongAnswerFeedback } from "../components/WrongAnswerFeedback";
import { useShake } from "../hooks/useShake";
import { registerTouch } from "../services/ringer";
import { checkAnswer, recordAnswer } from "../services/sessionActions";

const QUESTION_COMPONENTS = {
  choice: ChoiceQuestion,
  order: OrderQuestion,
  typed: TypedQuestion,
  gap: TypedQuestion,
};

export function ChallengeScreen({ session, lesson }: SessionStepProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const { shakeStyle, startShake } = useShake();
  const QuestionComponent = QUESTION_COMPONENTS[lesson.question.kind];

  useAnnouncement(t(`session.challenge.kind.${lesson.question.kind}`));

  const submitResponse = (response: string | string[]) => {
    const isCorrect = checkAnswer(lesson, response);
    registerTouch(context);
    void recordAnswer(context, isCorrect);
    if (!isCorrect) {
      startShake();
      context.device.vibrateOnce();
      AccessibilityInfo.announceForAccessibility(t("session.challenge.wrong"));
    }
    return isCorrect;
  };

  return (
    <Animated.View style={[styles.screen, shakeStyle]}>
      <QuestionComponent
        lesson={lesson}
        header={
          <SessionHeader
            session={session}
            lesson={lesson}
            step={LESSON_STEP_COUNT}
          />
        }
        feedback={
          <WrongAnswerFeedback wrongAnswerCount={session.wrongAnswerCount} />
        }
        onSubmit={submitResponse}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
