import { useAtomValue } from "jotai";

import { testAlarmTimeAtom } from "../../../atoms/alarms";
import { toastAtom } from "../../../atoms/toast";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import { DAY_MS, SECOND_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../core/time/useNowMs";
import {
  scheduleTestAlarm,
  TEST_ALARM_DELAY_MS,
} from "../../session/services/sessionActions";

/** remainingSeconds is null while no test alarm is pending. */
export function useTestAlarm() {
  const context = useAppContext();
  const testAlarmMs = useAtomValue(testAlarmTimeAtom);
  const nowMs = useNowMs(testAlarmMs === null ? DAY_MS : SECOND_MS);

  const startTestAlarm = async () => {
    try {
      await scheduleTestAlarm(context);
      const seconds = TEST_ALARM_DELAY_MS / SECOND_MS;
      context.store.set(toastAtom, {
        text: context.i18n.t("diagnostics.test.scheduled", { seconds }),
      });
    } catch (error) {
      showSaveError(context, error);
    }
  };
  const remainingSeconds =
    testAlarmMs === null
      ? null
      : Math.max(0, Math.floor((testAlarmMs - nowMs) / SECOND_MS));
  return { remainingSeconds, startTestAlarm };
}
