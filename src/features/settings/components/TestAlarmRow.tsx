import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { testAlarmTimeAtom } from "../../../atoms/alarms";
import { toastAtom } from "../../../atoms/toast";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import { SECOND_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../core/time/useNowMs";
import {
  scheduleTestAlarm,
  TEST_ALARM_DELAY_MS,
} from "../../session/services/sessionActions";

export function TestAlarmRow() {
  const { t } = useTranslation();
  const context = useAppContext();
  const testAlarmMs = useAtomValue(testAlarmTimeAtom);
  const setToast = useSetAtom(toastAtom);

  const startTestAlarm = async () => {
    try {
      await scheduleTestAlarm(context);
      const seconds = TEST_ALARM_DELAY_MS / SECOND_MS;
      setToast({ text: t("settings.testAlarm.scheduled", { seconds }) });
    } catch (error) {
      showSaveError(context, error);
    }
  };

  return (
    <ListRow
      icon="bell-ring-outline"
      title={t("settings.testAlarm.title")}
      trailing={
        testAlarmMs === null ? undefined : <Countdown endMs={testAlarmMs} />
      }
      onPress={startTestAlarm}
    />
  );
}

function Countdown({ endMs }: { endMs: number }) {
  const { t } = useTranslation();
  const remainingMs = Math.max(0, endMs - useNowMs(SECOND_MS));
  return (
    <AppText variant="titleSmall" tone="primary">
      {t("settings.testAlarm.countdown", {
        seconds: Math.floor(remainingMs / SECOND_MS),
      })}
    </AppText>
  );
}
