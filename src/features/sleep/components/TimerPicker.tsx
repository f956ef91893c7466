import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { sleepSelectionAtom } from "../../../atoms/sleep";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { OptionSheet } from "../../../components/OptionSheet";
import { Touchable } from "../../../components/Touchable";
import { useAppContext } from "../../../core/appContext";
import { SLEEP_MODES } from "../../../models/sleep";
import { RADIUS, SIZE, SPACE } from "../../../theme/tokens";
import { useNextAlarmText } from "../hooks/useNextAlarmText";
import { selectMode } from "../services/sleepActions";

export function TimerPicker() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const { mode } = useAtomValue(sleepSelectionAtom);
  const nextAlarmText = useNextAlarmText();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const modeLabel = t(`sleep.modes.${mode}`);

  const options = SLEEP_MODES.map((value) => ({
    value,
    label: t(`sleep.modes.${value}`),
    description:
      value === "untilAlarm"
        ? (nextAlarmText ?? t("sleep.noAlarm"))
        : t("sleep.fadesOut"),
  }));

  return (
    <>
      <Touchable
        aria-label={`${t("sleep.timer")}, ${modeLabel}`}
        onPress={() => setSheetOpen(true)}
        style={[styles.button, { backgroundColor: colors.surface }]}
      >
        <AppIcon name="timer-outline" size={22} />
        <View style={styles.texts}>
          <AppText variant="bodySmall" tone="onSurfaceVariant">
            {t("sleep.timer")}
          </AppText>
          <AppText variant="titleSmall">{modeLabel}</AppText>
        </View>
        <AppIcon name="chevron-down" size={20} />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet
          title={t("sleep.timerTitle")}
          options={options}
          selectedValue={mode}
          onSelect={(value) => {
            setSheetOpen(false);
            void selectMode(context, value);
          }}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
