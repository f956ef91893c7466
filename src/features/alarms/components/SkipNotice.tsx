import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { useAppContext } from "../../../core/appContext";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import type { LocalDateTime } from "../../../models/alarm";
import { SPACE } from "../../../theme/tokens";
import { cancelSkip } from "../services/alarmCommands";

interface SkipNoticeProps {
  alarmId: string;
  skippedOccurrenceAt: LocalDateTime;
}

export function SkipNotice({ alarmId, skippedOccurrenceAt }: SkipNoticeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const date = useTimeFormat().formatDate(
    skippedOccurrenceAt.slice(0, "YYYY-MM-DD".length),
    "weekdayAndDay",
  );

  return (
    <View style={[styles.notice, { backgroundColor: colors.surfaceVariant }]}>
      <AppText variant="bodyMedium" style={styles.text}>
        {t("alarms.skip.state", { date })}
      </AppText>
      <ActionButton
        kind="text"
        label={t("alarms.skip.cancel")}
        onPress={() => cancelSkip(context, alarmId)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: SPACE.lg + SPACE.xs,
    paddingRight: SPACE.sm,
  },
  text: { flexGrow: 1, flexBasis: 140, paddingVertical: SPACE.sm },
});
