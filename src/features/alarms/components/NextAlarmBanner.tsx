import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { alarmListAtom } from "../../../atoms/alarms";
import { Pill } from "../../../components/Pill";
import { Touchable } from "../../../components/Touchable";
import { useAppContext } from "../../../core/appContext";
import { DAY_MS, MINUTE_MS } from "../../../core/time/durations";
import { getLocalWeekday, toLocalDateTime } from "../../../core/time/localTime";
import { useNowMs } from "../../../core/time/useNowMs";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { DARK_COLORS, ON_IMAGE_COLOR } from "../../../theme/palette";
import { SIZE } from "../../../theme/tokens";
import { useTaughtTopic } from "../hooks/useTaughtTopic";
import { skipNextRing } from "../services/alarmCommands";
import {
  canSkipNextRing,
  listPendingOccurrences,
  type Occurrence,
} from "../services/alarmOccurrences";
import { formatCountdown } from "../services/formatCountdown";
import { SkyBanner } from "./SkyBanner";

const DAYS_PER_WEEK = 7;

export function NextAlarmBanner() {
  const { t } = useTranslation();
  const { getUtcOffsetMinutes } = useAppContext().clock;
  const nowMs = useNowMs(MINUTE_MS);
  const alarms = useAtomValue(alarmListAtom);
  const [occurrence] = listPendingOccurrences(alarms, getUtcOffsetMinutes);

  return occurrence ? (
    <CountdownBanner occurrence={occurrence} nowMs={nowMs} />
  ) : (
    <SkyBanner
      overline={t("alarms.next.overline")}
      title={t("alarms.next.allOff")}
      message={t("alarms.next.allOffMessage")}
    />
  );
}

interface CountdownBannerProps {
  occurrence: Occurrence;
  nowMs: number;
}

function CountdownBanner({ occurrence, nowMs }: CountdownBannerProps) {
  const { alarm, instantMs } = occurrence;
  const { t } = useTranslation();
  const context = useAppContext();
  const { formatDate, formatTime, formatWeekday, getLocalDate, getTimeOfDay } =
    useTimeFormat();
  const topic = useTaughtTopic(alarm.topicId);

  const formatDay = () => {
    const date = getLocalDate(instantMs);
    const dayOffset =
      (Date.parse(date) - Date.parse(getLocalDate(nowMs))) / DAY_MS;
    if (dayOffset <= 1) {
      return t(dayOffset === 1 ? "alarms.next.tomorrow" : "alarms.next.today");
    }
    const weekday = getLocalWeekday(
      toLocalDateTime(instantMs, context.clock.getUtcOffsetMinutes),
    );
    const day =
      dayOffset < DAYS_PER_WEEK
        ? formatWeekday(weekday, "long")
        : formatDate(date, "weekdayAndDay");
    return t("alarms.next.laterDay", { day });
  };
  // A DST gap can shift the occurrence away from the alarm's own time.
  const dayAndTime = `${formatDay()}, ${formatTime(getTimeOfDay(instantMs))}`;

  return (
    <SkyBanner
      overline={t("alarms.next.overline")}
      title={t("alarms.next.countdown", {
        duration: formatCountdown(instantMs - nowMs, t),
      })}
      message={[dayAndTime, topic?.title].filter(Boolean).join(" · ")}
      action={
        canSkipNextRing(alarm) && (
          <Touchable
            onPress={() => skipNextRing(context, alarm.id)}
            style={styles.skipButton}
          >
            <Pill
              icon="debug-step-over"
              text={t("alarms.skip.action")}
              color={ON_IMAGE_COLOR}
              backgroundColor={DARK_COLORS.background}
            />
          </Touchable>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  skipButton: { minHeight: SIZE.touchTarget, justifyContent: "center" },
});
