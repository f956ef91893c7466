import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { FIELD_ICONS } from "../../../components/FieldIcon";
import { Pill } from "../../../components/Pill";
import { SunriseScene } from "../../../components/SunriseScene";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useAppContext } from "../../../core/appContext";
import { MINUTE_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../core/time/useNowMs";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { DARK_COLORS, ON_IMAGE_COLOR } from "../../../theme/palette";
import { COMPACT_WINDOW_HEIGHT, FONT, SPACE } from "../../../theme/tokens";
import type { SessionStepProps } from "../components/sessionStepProps";
import { getSessionDeadline } from "../services/getNextDeadline";
import { startLesson } from "../services/sessionActions";

const MAX_TIME_FONT_SIZE = 112;

export function RingingScreen({ session, lesson }: SessionStepProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { formatDate, formatTime, getLocalDate, getTimeOfDay, getTimeParts } =
    useTimeFormat();
  const nowMs = useNowMs(MINUTE_MS);
  const silencedText = session.isSilenced
    ? t(
        session.nextReturnAt
          ? "session.ringing.returnsAt"
          : "session.ringing.expiresAt",
        { time: formatTime(getTimeOfDay(getSessionDeadline(session))) },
      )
    : null;
  useAnnouncement(silencedText);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <SunriseScene
        horizon={72}
        sunY={75}
        sunDiameter={height / 6.5}
        isSunRising
      />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: height < COMPACT_WINDOW_HEIGHT ? SPACE.lg : height / 12,
          },
        ]}
      >
        <AppText variant="headlineSmall" style={[styles.text, styles.date]}>
          {formatDate(getLocalDate(nowMs), "weekdayAndDay")}
        </AppText>
        <AppText
          role="heading"
          variant="displayLarge"
          allowFontScaling={false}
          style={[
            styles.text,
            { fontSize: Math.min(MAX_TIME_FONT_SIZE, width * 0.29) },
          ]}
        >
          {getTimeParts(getTimeOfDay(nowMs)).digits}
        </AppText>
        {session.label !== "" && (
          <AppText variant="headlineSmall" style={[styles.text, styles.label]}>
            {session.label}
          </AppText>
        )}
        <View style={styles.summary}>
          <Pill
            icon={FIELD_ICONS[lesson.topic.field]}
            text={t("session.ringing.summary", {
              topic: lesson.topic.title,
              count: session.lessons.length - session.currentQuestionIndex,
            })}
            color={ON_IMAGE_COLOR}
            // Opaque, because a long label pushes the pill onto the sun.
            backgroundColor={DARK_COLORS.surfaceVariant}
          />
        </View>
      </ScrollView>
      <View style={styles.footer}>
        {silencedText !== null && (
          <AppText role="alert" variant="labelLarge" style={styles.text}>
            {silencedText}
          </AppText>
        )}
        <ActionButton
          kind="large"
          label={t("session.startLesson")}
          onPress={() => startLesson(context)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { alignItems: "center", paddingHorizontal: SPACE.lg },
  text: { color: ON_IMAGE_COLOR, textAlign: "center" },
  date: { fontFamily: FONT.regular, fontSize: 18 },
  label: { marginBottom: SPACE.md },
  summary: { flexDirection: "row" },
  footer: { gap: SPACE.md, padding: SPACE.lg },
});
