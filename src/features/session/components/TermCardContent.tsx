import { StyleSheet, View } from "react-native";

import { FieldIcon } from "../../../components/FieldIcon";
import type { SessionLesson } from "../../../models/session";
import { SPACE } from "../../../theme/tokens";
import { useCardTypography } from "../hooks/useCardTypography";
import { SubjectText } from "./SubjectText";

interface TermCardContentProps {
  lesson: SessionLesson;
}

export function TermCardContent({ lesson }: TermCardContentProps) {
  const { termStyle } = useCardTypography(lesson);
  return (
    <View style={styles.content}>
      <FieldIcon field={lesson.topic.field} />
      <SubjectText
        lesson={lesson}
        text={lesson.item.term}
        variant="displaySmall"
        allowFontScaling={false}
        style={[styles.term, termStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: "center", gap: SPACE.lg },
  term: { textAlign: "center" },
});
