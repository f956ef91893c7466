import { useTranslation } from "react-i18next";

import { ListRow } from "../../../components/ListRow";
import { useTestAlarm } from "../../alarms/hooks/useTestAlarm";

export function TestAlarmRow() {
  const { t } = useTranslation();
  const { remainingSeconds, startTestAlarm } = useTestAlarm();
  return (
    <ListRow
      icon="bell-ring-outline"
      title={t("diagnostics.test.action")}
      value={
        remainingSeconds === null
          ? undefined
          : t("diagnostics.test.countdown", { seconds: remainingSeconds })
      }
      valueTone="primary"
      onPress={startTestAlarm}
    />
  );
}
