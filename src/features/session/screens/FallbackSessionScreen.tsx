import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { userSettingsAtom } from "../../../atoms/settings";
import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { useAppContext } from "../../../core/appContext";
import { getStarterContent } from "../../../core/starterContent";
import type { LessonItem, Question } from "../../../models/lesson";
import type { AlarmSession } from "../../../models/session";
import { TypedQuestion } from "../components/TypedQuestion";
import { WrongAnswerFeedback } from "../components/WrongAnswerFeedback";
import {
  checkAnswer,
  recordAnswer,
  startChallenge,
  startLesson,
} from "../services/sessionActions";

interface FallbackSessionScreenProps {
  session: AlarmSession;
}

/**
 * Lets a ring be answered when even a starter lesson fails to render. It uses bundled
 * data only, and no animation or gesture library. It is empty until the
 * session's lesson has been replaced by a starter lesson.
 */
export function FallbackSessionScreen({ session }: FallbackSessionScreenProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const { explainLang } = useAtomValue(userSettingsAtom);
  const { topic, items } = getStarterContent(explainLang).pack;
  const itemId = session.itemIds[session.currentQuestionIndex];
  const item = items.find(({ id }) => id === itemId);
  if (item === undefined) {
    return null;
  }

  if (session.state === "challenge") {
    const question = buildTermQuestion(item);
    const lesson = { topic, item, question, isReview: false };
    return (
      <TypedQuestion
        lesson={lesson}
        header={null}
        feedback={
          <WrongAnswerFeedback wrongAnswerCount={session.wrongAnswerCount} />
        }
        onSubmit={(response) => {
          const isCorrect = checkAnswer(lesson, response);
          void recordAnswer(context, isCorrect);
          return isCorrect;
        }}
      />
    );
  }

  const openChallenge = async () => {
    await startLesson(context);
    await startChallenge(context);
  };
  return (
    <ScreenLayout
      footer={
        <ActionButton
          label={t("session.lesson.answer")}
          onPress={openChallenge}
        />
      }
    >
      <AppText role="heading" variant="displaySmall" tone="primary">
        {item.term}
      </AppText>
      <AppText variant="headlineMedium">{item.meaning}</AppText>
      <AppText tone="onSurfaceVariant">{item.example}</AppText>
    </ScreenLayout>
  );
}

function buildTermQuestion({ id, term, meaning }: LessonItem): Question {
  return {
    id: `${id}.typed`,
    itemId: id,
    kind: "typed",
    prompt: meaning,
    hint: null,
    options: [],
    answer: term,
    acceptedAnswers: [term],
    tokens: [],
  };
}
