import type { ComponentProps } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import type { SessionLesson } from "../../../models/session";
import { FONT, SPACE } from "../../../theme/tokens";
import { splitAroundTerm, splitReading } from "../services/lessonText";

interface SubjectTextProps extends Omit<
  ComponentProps<typeof AppText>,
  "children"
> {
  lesson: SessionLesson;
  text: string;
  isTermHighlighted?: boolean;
}

/** Text in the topic's own language: code in monospace, Japanese above its romaji. */
export function SubjectText({
  lesson,
  text,
  isTermHighlighted = false,
  style,
  ...props
}: SubjectTextProps) {
  const { colors } = useTheme();
  const { topic, item } = lesson;
  const parts = splitReading(text, topic);
  const spellings = [
    splitReading(item.term, topic).text,
    ...item.questions.flatMap((question) => question.acceptedAnswers),
  ];
  const [before, term, after] = splitAroundTerm(
    parts.text,
    isTermHighlighted ? spellings : [],
  );
  const { textAlign } = StyleSheet.flatten(style) ?? {};

  return (
    <View style={styles.lines}>
      <AppText
        accessibilityLanguage={topic.subjectLang}
        style={[topic.field === "code" && styles.code, style]}
        {...props}
      >
        {before}
        <Text style={{ color: colors.primary }}>{term}</Text>
        {after}
      </AppText>
      {parts.reading !== null && (
        <AppText variant="titleLarge" tone="secondary" style={{ textAlign }}>
          {parts.reading}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignSelf: "stretch", gap: SPACE.xs },
  code: { fontFamily: FONT.code },
});
