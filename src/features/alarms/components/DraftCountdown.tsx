import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "../../../components/AppText";
import { useAppContext } from "../../../core/appContext";
import { MINUTE_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../core/time/useNowMs";
import type { Alarm, AlarmSchedule } from "../../../models/alarm";
import {
  getKeptExclusions,
  getNextRingTime,
} from "../services/alarmOccurrences";
import { formatCountdown } from "../services/formatCountdown";

interface DraftCountdownProps {
  schedule: AlarmSchedule;
  storedAlarm: Alarm | undefined;
}

/** When the alarm would ring if it were saved now. */
export function DraftCountdown({ schedule, storedAlarm }: DraftCountdownProps) {
  const { t } = useTranslation();
  const { getUtcOffsetMinutes } = useAppContext().clock;
  const nowMs = useNowMs(MINUTE_MS);
  const ringMs = getNextRingTime(
    { ...schedule, ...getKeptExclusions(storedAlarm, schedule) },
    nowMs,
    getUtcOffsetMinutes,
  );
  return (
    <AppText variant="labelLarge" tone="primary" style={styles.text}>
      {t("alarms.ringsIn", { duration: formatCountdown(ringMs - nowMs, t) })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { textAlign: "center" },
});
