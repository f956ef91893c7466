import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import {
  type LandingScreen,
  landingScreenAtom,
} from "../../../atoms/navigation";
import { ActionButton } from "../../../components/ActionButton";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { SCREEN_CONTENT_STYLE } from "../../../components/ScreenLayout";
import { SunriseScene } from "../../../components/SunriseScene";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useAppContext } from "../../../core/appContext";
import { MINUTE_MS } from "../../../core/time/durations";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import type { AlarmSession } from "../../../models/session";
import { LIGHT_COLORS, SCENE_COLORS } from "../../../theme/palette";
import { COMPACT_WINDOW_HEIGHT, SPACE } from "../../../theme/tokens";
import { StreakCard } from "../../progress/components/StreakCard";
import { LearnedItemsCard } from "../components/LearnedItemsCard";
import { TopicCompleteCard } from "../components/TopicCompleteCard";
import { closeSolvedSession } from "../services/sessionActions";

/** The screen is kept on, and over the lock screen, until this screen closes. */
const CLOSE_TIMEOUT_MS = 2 * MINUTE_MS;

interface SolvedScreenProps {
  session: AlarmSession;
}

export function SolvedScreen({ session }: SolvedScreenProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const sceneHeight = height * (isCompact ? 0.26 : 0.34) - insets.top;
  const { formatTime, getTimeOfDay } = useTimeFormat();
  const setLandingScreen = useSetAtom(landingScreenAtom);
  useEffect(
    () =>
      context.clock.startTimer(CLOSE_TIMEOUT_MS, () =>
        closeSolvedSession(context),
      ),
    [context],
  );

  const solvedTime = getTimeOfDay(
    Date.parse(session.solvedAt ?? session.firedAt),
  );
  const greeting = t(
    solvedTime.hour < 12 ? "session.solved.morning" : "session.solved.later",
    {
      time: formatTime(solvedTime),
    },
  );
  const title =
    session.returns === 0
      ? t("session.solved.firstRing")
      : t("session.solved.afterReturns", { count: session.returns });
  useAnnouncement(title);
  const closeTo = (screen: LandingScreen) => {
    setLandingScreen(screen);
    void closeSolvedSession(context);
  };

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingBottom: insets.bottom },
      ]}
    >
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <View style={{ height: sceneHeight }}>
          <SunriseScene
            time="morning"
            horizon={80}
            sunY={57}
            sunDiameter={sceneHeight / 2.6}
            groundColor={colors.background}
          >
            <AppIcon
              name="check-bold"
              size={sceneHeight / 5}
              color={LIGHT_COLORS.primary}
            />
          </SunriseScene>
        </View>
        <View style={SCREEN_CONTENT_STYLE}>
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={isCompact ? "headlineMedium" : "headlineLarge"}
              style={styles.centred}
            >
              {title}
            </AppText>
            <AppText tone="onSurfaceVariant" style={styles.centred}>
              {session.isTest ? t("session.solved.test") : greeting}
            </AppText>
          </View>
          {!session.isTest && (
            <>
              <StreakCard />
              <LearnedItemsCard lessons={session.lessons} />
              {session.lessons.some(({ isReview }) => isReview) && (
                <TopicCompleteCard onOpen={closeTo} />
              )}
            </>
          )}
        </View>
      </ScrollView>
      <ActionButton
        label={t("common.done")}
        onPress={() => closeTo("alarms")}
        style={styles.done}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Keeps the light status bar icons legible while the content scrolls.
  statusBar: { backgroundColor: SCENE_COLORS.morning.sky[0].color },
  titles: { gap: SPACE.xs, paddingVertical: SPACE.sm },
  centred: { textAlign: "center" },
  done: { margin: SPACE.lg, marginTop: SPACE.sm },
});
