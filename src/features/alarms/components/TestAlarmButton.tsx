import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { testAlarmTimeAtom } from "../../../atoms/alarms";
import { toastAtom } from "../../../atoms/toast";
import { ActionButton } from "../../../components/ActionButton";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import { SECOND_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../core/time/useNowMs";
import { scheduleTestAlarm } from "../../session/services/sessionActions";

export function TestAlarmButton() {
  const { t } = useTranslation();
  const context = useAppContext();
  const testAlarmMs = useAtomValue(testAlarmTimeAtom);

  const handlePress = async () => {
    try {
      await scheduleTestAlarm(context);
      context.store.set(toastAtom, { text: t("diagnostics.test.hint") });
    } catch (error) {
      showSaveError(context, error);
    }
  };

  return testAlarmMs === null ? (
    <ActionButton
      icon="bell-ring-outline"
      label={t("diagnostics.test.action")}
      onPress={handlePress}
    />
  ) : (
    <TestAlarmCountdown testAlarmMs={testAlarmMs} />
  );
}

function TestAlarmCountdown({ testAlarmMs }: { testAlarmMs: number }) {
  const { t } = useTranslation();
  const remainingMs = Math.max(testAlarmMs - useNowMs(SECOND_MS), 0);
  const seconds = Math.ceil(remainingMs / SECOND_MS);
  return (
    <ActionButton
      isDisabled
      icon="timer-sand"
      label={t("diagnostics.test.countdown", { seconds })}
      onPress={() => {}}
    />
  );
}
