import { Divider } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import type { SessionLesson } from "../../../models/session";
import { useCardTypography } from "../hooks/useCardTypography";
import { SubjectText } from "./SubjectText";

const SHORT_EXAMPLE_STYLE = { fontSize: 18, lineHeight: 24 };

interface ExampleCardContentProps {
  lesson: SessionLesson;
}

export function ExampleCardContent({ lesson }: ExampleCardContentProps) {
  const { exampleStyle, detailVariant } = useCardTypography(lesson);
  const { example, exampleSentence, exampleTranslation } = lesson.item;

  return (
    <>
      {exampleSentence !== null && (
        <>
          <SubjectText
            lesson={lesson}
            text={example}
            variant="titleLarge"
            tone="onSurfaceVariant"
            style={SHORT_EXAMPLE_STYLE}
          />
          <Divider bold />
        </>
      )}
      <SubjectText
        lesson={lesson}
        text={exampleSentence ?? example}
        isTermHighlighted
        variant="headlineMedium"
        style={exampleStyle}
      />
      {exampleTranslation !== null && (
        <AppText variant={detailVariant} tone="onSurfaceVariant">
          {exampleTranslation}
        </AppText>
      )}
    </>
  );
}
