import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { StepBar } from "../../../components/StepBar";
import { TopicPill } from "../../../components/TopicPill";
import { MINUTE_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../core/time/useNowMs";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { DISPLAY_FONT_SCALE_LIMIT, SPACE } from "../../../theme/tokens";
import type { SessionStepProps } from "./sessionStepProps";

/** Three cards and the question. */
export const LESSON_STEP_COUNT = 4;

interface SessionHeaderProps extends SessionStepProps {
  step: number;
}

export function SessionHeader({ session, lesson, step }: SessionHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getTimeOfDay, getTimeParts } = useTimeFormat();
  const nowMs = useNowMs(MINUTE_MS);
  const stage = session.state === "challenge" ? "challenge" : "lesson";

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <TopicPill topic={lesson.topic} />
        {session.lessons.length > 1 && (
          <AppText
            variant="bodyMedium"
            tone="onSurfaceVariant"
            maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
          >
            {t(`session.${stage}.position`, {
              number: session.currentQuestionIndex + 1,
              total: session.lessons.length,
            })}
          </AppText>
        )}
        <View style={styles.clock}>
          <AppIcon
            name={session.isSilenced ? "bell-off-outline" : "bell-ring-outline"}
            size={20}
            color={colors.primary}
          />
          <AppText
            variant="labelLarge"
            tone="primary"
            maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
          >
            {getTimeParts(getTimeOfDay(nowMs)).digits}
          </AppText>
        </View>
      </View>
      <StepBar step={step} stepCount={LESSON_STEP_COUNT} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg, padding: SPACE.lg },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
  clock: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
