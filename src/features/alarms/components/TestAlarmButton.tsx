import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { useTestAlarm } from "../hooks/useTestAlarm";

export function TestAlarmButton() {
  const { t } = useTranslation();
  const { remainingSeconds, startTestAlarm } = useTestAlarm();
  const isPending = remainingSeconds !== null;
  return (
    <ActionButton
      isDisabled={isPending}
      icon={isPending ? "timer-sand" : "bell-ring-outline"}
      label={
        isPending
          ? t("diagnostics.test.countdown", { seconds: remainingSeconds })
          : t("diagnostics.test.action")
      }
      onPress={startTestAlarm}
    />
  );
}
