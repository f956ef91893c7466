import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { ringChecksAtom } from "../../../atoms/device";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import type { RingCheckId } from "../../../core/platform/permissions";
import { RADIUS, SIZE, SPACE } from "../../../theme/tokens";
import { RING_CHECK_ICONS } from "./ringCheckIcons";

/**
 * Only the diagnostics screen shows these warnings. Battery optimization is Android's
 * default, and iOS warns of Do Not Disturb whenever it warns of silent mode.
 */
const UNLISTED_CHECK_IDS: RingCheckId[] = [
  "batteryOptimization",
  "doNotDisturb",
];

/** Lists whatever may affect a ring. It is calm, since some warnings never clear. */
export function RingRiskNotice() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const warnings = useAtomValue(ringChecksAtom).filter(
    ({ id, status }) =>
      status === "warning" && !UNLISTED_CHECK_IDS.includes(id),
  );
  if (warnings.length === 0) {
    return null;
  }

  return (
    <Touchable
      accessibilityHint={t("diagnostics.title")}
      onPress={() => navigation.navigate("AlarmDiagnostics")}
      style={[styles.notice, { borderColor: colors.outlineVariant }]}
    >
      <View style={styles.warnings}>
        {warnings.map(({ id }) => (
          <View key={id} style={styles.warning}>
            <AppIcon name={RING_CHECK_ICONS[id].failing} size={20} />
            <AppText
              variant="bodyMedium"
              tone="onSurfaceVariant"
              style={styles.text}
            >
              {t(`diagnostics.checks.${id}.warning`)}
            </AppText>
          </View>
        ))}
      </View>
      <AppIcon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: SIZE.touchTarget,
    padding: SPACE.md,
    paddingLeft: SPACE.lg + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  warnings: { flex: 1, gap: SPACE.sm },
  warning: { flexDirection: "row", gap: SPACE.md },
  text: { flex: 1 },
});
