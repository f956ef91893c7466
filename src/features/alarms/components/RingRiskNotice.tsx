import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { ringChecksAtom } from "../../../atoms/device";
import type { RingCheckId } from "../../../core/platform/permissions";
import { NoticeCard } from "./NoticeCard";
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

  const navigation = useNavigation();
  const warnings = useAtomValue(ringChecksAtom).filter(
    ({ id, status }) =>
      status === "warning" && !UNLISTED_CHECK_IDS.includes(id),
  );
  if (warnings.length === 0) {
    return null;
  }

  return (
    <NoticeCard
      notices={warnings.map(({ id }) => ({
        icon: RING_CHECK_ICONS[id].failing,
        text: t(`diagnostics.checks.${id}.warning`),
      }))}
      accessibilityHint={t("diagnostics.title")}
      onPress={() => navigation.navigate("AlarmDiagnostics")}
    />
  );
}
