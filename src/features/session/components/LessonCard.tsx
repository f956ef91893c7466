import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { ThemeProvider } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Overline } from "../../../components/Overline";
import { Touchable } from "../../../components/Touchable";
import { LESSON_CARD_COLOR } from "../../../theme/palette";
import { LIGHT_THEME } from "../../../theme/paperThemes";
import {
  DISPLAY_FONT_SCALE_LIMIT,
  RADIUS,
  SIZE,
  SPACE,
} from "../../../theme/tokens";

const CARD_PADDING = SPACE.xl;
const MAX_CARD_WIDTH = 334;

function getCardWidth(windowWidth: number): number {
  return Math.min(windowWidth - 2 * SPACE.lg, MAX_CARD_WIDTH);
}

export function getCardTextWidth(windowWidth: number): number {
  return getCardWidth(windowWidth) - 2 * CARD_PADDING;
}

interface LessonCardProps {
  title: string;
  /** A screen reader reaches only the current card. */
  isCurrent: boolean;
  isReview: boolean;
  /** The hint at the bottom, which can be pressed in place of a swipe. */
  next?: { label: string; onPress: () => void };
  children: ReactNode;
}

export function LessonCard({
  title,
  isCurrent,
  isReview,
  next,
  children,
}: LessonCardProps) {
  const { t } = useTranslation();
  const width = getCardWidth(useWindowDimensions().width);
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <View aria-hidden={!isCurrent} style={[styles.card, { width }]}>
        <View style={styles.header}>
          <Overline
            role="heading"
            tone="primary"
            maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
          >
            {title}
          </Overline>
          {isReview && (
            <Overline
              tone="tertiary"
              maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
            >
              {t("session.lesson.topicComplete")}
            </Overline>
          )}
        </View>
        <ScrollView contentContainerStyle={styles.content} persistentScrollbar>
          {children}
        </ScrollView>
        {next && (
          <Touchable onPress={next.onPress} style={styles.next}>
            <AppText
              variant="bodyMedium"
              tone="onSurfaceVariant"
              maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
              style={styles.nextLabel}
            >
              {next.label}
            </AppText>
            <AppIcon name="arrow-right" size={16} />
          </Touchable>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignSelf: "center",
    borderRadius: RADIUS.lessonCard,
    backgroundColor: LESSON_CARD_COLOR,
    overflow: "hidden",
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: CARD_PADDING,
    paddingTop: CARD_PADDING,
  },
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACE.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACE.md,
  },
  next: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.lg,
  },
  nextLabel: { flexShrink: 1 },
});
