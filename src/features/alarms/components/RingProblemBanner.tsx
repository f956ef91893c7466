import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { ringChecksAtom } from "../../../atoms/device";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { Touchable } from "../../../components/Touchable";
import { useAppContext } from "../../../core/appContext";
import { SIZE, SPACE } from "../../../theme/tokens";
import {
  openCheckSettings,
  PERMISSION_CHECK_IDS,
} from "../services/ringChecks";
import { RING_CHECK_ICONS } from "./ringCheckIcons";

/** Lists whatever stops a ring, each with a link to its system page. */
export function RingProblemBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const blockedIds = useAtomValue(ringChecksAtom)
    .filter(({ status }) => status === "blocked")
    .map(({ id }) => id);
  const [firstId] = blockedIds;
  if (firstId === undefined) {
    return null;
  }
  const lacksPermission = blockedIds.some((id) =>
    PERMISSION_CHECK_IDS.includes(id),
  );

  return (
    <SurfaceCard
      style={[styles.banner, { backgroundColor: colors.errorContainer }]}
    >
      <AppIcon name={RING_CHECK_ICONS[firstId].failing} color={colors.error} />
      <View style={styles.texts}>
        <AppText role="alert" variant="titleSmall">
          {t(`diagnostics.banner.${lacksPermission ? "noRing" : "atRisk"}`)}
        </AppText>
        {blockedIds.map((id) => (
          <Touchable
            key={id}
            onPress={() => openCheckSettings(context, id)}
            style={styles.problem}
          >
            <AppText variant="bodyMedium" tone="onSurfaceVariant">
              {t(`diagnostics.checks.${id}.blocked`)}
            </AppText>
            <AppText variant="titleSmall" tone="error">
              {t("diagnostics.openSettings")}
            </AppText>
          </Touchable>
        ))}
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.sm,
  },
  texts: { flex: 1 },
  problem: {
    gap: SPACE.xs,
    minHeight: SIZE.touchTarget,
    paddingBottom: SPACE.sm,
  },
});
