import { useIsFocused } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { useTheme } from "react-native-paper";

import { alarmListAtom } from "../../../atoms/alarms";
import {
  sleepPlaybackAtom,
  sleepSelectionAtom,
  startRequestAtom,
} from "../../../atoms/sleep";
import { AppText } from "../../../components/AppText";
import { Overline } from "../../../components/Overline";
import { useAppContext } from "../../../core/appContext";
import { HOUR_MS, SECOND_MS } from "../../../core/time/durations";
import { padTwoDigits } from "../../../core/time/timeFormat";
import { useNowMs } from "../../../core/time/useNowMs";
import { DISPLAY_FONT_SCALE_LIMIT } from "../../../theme/tokens";
import { getSleepTimer } from "../services/sleepTimer";

const MIN_SIZE = 148;
const MAX_SIZE = 240;

export function RemainingTimeRing() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { clock, device } = useAppContext();
  const { height } = useWindowDimensions();
  const alarms = useAtomValue(alarmListAtom);
  const playback = useAtomValue(sleepPlaybackAtom);
  const selection = useAtomValue(sleepSelectionAtom);
  const isStarting = useAtomValue(startRequestAtom) !== null;
  // Clock timers also fire with the screen off, where ticks only cost battery.
  const isVisible = useIsFocused() && device.isInForeground();
  const nowMs = useNowMs(isVisible ? SECOND_MS : HOUR_MS);

  const isStopped = playback.state === "stopped";
  const { soundId, mode } = isStopped ? selection : playback;
  const startedAtMs = isStopped ? nowMs : Date.parse(playback.startedAt);
  const { endMs } = getSleepTimer(
    mode,
    startedAtMs,
    alarms,
    clock.getUtcOffsetMinutes,
  );
  const remainingMs = Math.max(endMs - nowMs, 0);
  const countdown = formatRemainingTime(remainingMs);
  const status = isStopped && isStarting ? "starting" : playback.state;
  const size = Math.min(
    Math.max(Math.round(height * 0.26), MIN_SIZE),
    MAX_SIZE,
  );
  // Sized to the ring, so that the digits fit it at any length and font scale.
  const fontSize = size * Math.min(0.22, 1.35 / countdown.length);

  return (
    <View accessible role="timer" style={styles.container}>
      <CircularProgress
        size={size}
        width={8}
        rotation={0}
        lineCap="round"
        fill={
          isStopped ? 0 : (100 * remainingMs) / Math.max(endMs - startedAtMs, 1)
        }
        tintColor={colors.secondary}
        backgroundColor={colors.secondaryContainer}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
      >
        {() => (
          <>
            <Overline maxFontSizeMultiplier={1}>
              {t(`sleep.sounds.${soundId}`)}
            </Overline>
            <AppText
              variant="displayMedium"
              allowFontScaling={false}
              style={[styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
            >
              {countdown}
            </AppText>
            <AppText
              variant="bodyMedium"
              tone="onSurfaceVariant"
              maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
            >
              {t(`sleep.status.${status}`)}
            </AppText>
          </>
        )}
      </CircularProgress>
    </View>
  );
}

/** Returns m:ss, or h:mm:ss from one hour. */
function formatRemainingTime(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  digits: { fontVariant: ["tabular-nums"] },
});
