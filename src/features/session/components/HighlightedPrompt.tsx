import { StyleSheet, Text } from "react-native";
import { useTheme } from "react-native-paper";

import type { SessionLesson } from "../../../models/session";
import { FONT } from "../../../theme/tokens";
import { splitAroundTerm } from "../services/lessonText";
import { QuestionPrompt } from "./QuestionPrompt";

interface HighlightedPromptProps {
  lesson: SessionLesson;
}

/** The prompt, with the lesson's term in the accent colour where it names it. */
export function HighlightedPrompt({ lesson }: HighlightedPromptProps) {
  const { colors } = useTheme();
  const [before, term, after] = splitAroundTerm(lesson.question.prompt, [
    lesson.item.term,
  ]);
  return (
    <QuestionPrompt lesson={lesson}>
      {before}
      <Text
        style={[
          { color: colors.primary },
          lesson.topic.field === "code" && styles.code,
        ]}
      >
        {term}
      </Text>
      {after}
    </QuestionPrompt>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT.code },
});
