import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, useTheme } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import { Overline } from "../../../components/Overline";
import type { SessionLesson } from "../../../models/session";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { useCardTypography } from "../hooks/useCardTypography";
import { SubjectText } from "./SubjectText";

interface MeaningCardContentProps {
  lesson: SessionLesson;
}

export function MeaningCardContent({ lesson }: MeaningCardContentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { meaningStyle, detailVariant } = useCardTypography(lesson);
  const { term, meaning, preciseSense, note } = lesson.item;

  return (
    <>
      <SubjectText
        lesson={lesson}
        text={term}
        variant="titleLarge"
        tone="primary"
      />
      <Divider bold />
      <AppText variant="headlineMedium" style={meaningStyle}>
        {meaning}
      </AppText>
      {preciseSense !== null && (
        <AppText variant={detailVariant} tone="onSurfaceVariant">
          {preciseSense}
        </AppText>
      )}
      {note !== null && (
        <View
          style={[styles.note, { backgroundColor: colors.primaryContainer }]}
        >
          <Overline tone="primary">{t("session.lesson.note")}</Overline>
          <AppText variant="bodyMedium">{note}</AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACE.xs, padding: SPACE.md, borderRadius: RADIUS.icon },
});
