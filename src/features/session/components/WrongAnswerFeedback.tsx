import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { SPACE } from "../../../theme/tokens";

const WRONG_ANSWERS_BEFORE_HINT = 3;

interface WrongAnswerFeedbackProps {
  wrongAnswerCount: number;
}

export function WrongAnswerFeedback({
  wrongAnswerCount,
}: WrongAnswerFeedbackProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasHint = wrongAnswerCount >= WRONG_ANSWERS_BEFORE_HINT;
  useAnnouncement(hasHint ? t("session.challenge.stuck") : null);
  if (wrongAnswerCount === 0) {
    return null;
  }
  return (
    <View style={styles.feedback}>
      <AppIcon name="alert-circle-outline" size={22} color={colors.error} />
      <View style={styles.texts}>
        <AppText variant="titleSmall" tone="error">
          {t("session.challenge.wrong")}
        </AppText>
        {hasHint && (
          <AppText variant="bodyMedium" tone="onSurfaceVariant">
            {t("session.challenge.stuck")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: {
    flexDirection: "row",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  texts: { flex: 1 },
});
