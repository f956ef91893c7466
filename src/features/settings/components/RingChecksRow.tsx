import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { ringChecksAtom } from "../../../atoms/device";
import { ListRow } from "../../../components/ListRow";
import { sortBySeverity } from "../../alarms/services/ringChecks";

const STATUS_APPEARANCES = {
  ok: { icon: "shield-check-outline", tone: "tertiary" },
  warning: { icon: "shield-alert-outline", tone: "primary" },
  blocked: { icon: "shield-alert-outline", tone: "error" },
} as const;

export function RingChecksRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checks = useAtomValue(ringChecksAtom);
  const worstStatus = sortBySeverity(checks)[0]?.status ?? "ok";
  const count = checks.filter(({ status }) => status !== "ok").length;
  const { icon, tone } = STATUS_APPEARANCES[worstStatus];

  return (
    <ListRow
      icon={icon}
      title={t("settings.ringChecks.title")}
      value={
        checks.length > 0
          ? t(`settings.ringChecks.${worstStatus}`, { count })
          : undefined
      }
      valueTone={tone}
      onPress={() => navigation.navigate("AlarmDiagnostics")}
    />
  );
}
