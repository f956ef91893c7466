import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { useAppContext } from "../../../core/appContext";
import type { RingCheck } from "../../../core/platform/permissions";
import { SPACE } from "../../../theme/tokens";
import { openCheckSettings } from "../services/ringChecks";
import { RING_CHECK_ICONS } from "./ringCheckIcons";

const STATUS_TONES = {
  ok: "tertiary",
  warning: "primary",
  blocked: "error",
} as const;

interface RingCheckRowProps {
  check: RingCheck;
}

export function RingCheckRow({ check: { id, status } }: RingCheckRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const isPassing = status === "ok";
  const tone = STATUS_TONES[status];

  return (
    <Touchable
      accessibilityHint={t("diagnostics.openSettings")}
      onPress={() => openCheckSettings(context, id)}
      style={styles.row}
    >
      <AppIcon
        name={RING_CHECK_ICONS[id][isPassing ? "passing" : "failing"]}
        color={isPassing ? undefined : colors[tone]}
      />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="titleSmall">
            {t(`diagnostics.checks.${id}.title`)}
          </AppText>
          <AppText variant="labelLarge" tone={tone}>
            {t(`diagnostics.status.${status}`)}
          </AppText>
        </View>
        <AppText variant="bodyMedium" tone="onSurfaceVariant">
          {t(`diagnostics.checks.${id}.${status}`)}
        </AppText>
        {!isPassing && (
          <AppText variant="titleSmall" tone={tone}>
            {t("diagnostics.openSettings")}
          </AppText>
        )}
      </View>
      <AppIcon name="open-in-new" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.md, padding: SPACE.lg },
  texts: { flex: 1, gap: SPACE.xs },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.sm,
  },
});
