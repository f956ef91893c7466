import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { DARK_COLORS, ON_IMAGE_OVERLAY_COLOR } from "../theme/palette";
import { RADIUS, SPACE } from "../theme/tokens";

interface StepBarProps {
  /** From 1 to stepCount. */
  step: number;
  stepCount: number;
}

/** For dark backgrounds. */
export function StepBar({ step, stepCount }: StepBarProps) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.step", { step, stepCount })}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, index < step && styles.reached]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: SPACE.sm },
  segment: {
    flex: 1,
    height: 6,
    borderRadius: RADIUS.full,
    backgroundColor: ON_IMAGE_OVERLAY_COLOR,
  },
  reached: { backgroundColor: DARK_COLORS.primary },
});
