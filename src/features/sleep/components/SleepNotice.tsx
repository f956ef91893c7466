import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import {
  hasPlaybackFailedAtom,
  sleepSelectionAtom,
  soundDownloadsAtom,
} from "../../../atoms/sleep";
import { useAppContext } from "../../../core/appContext";
import { useNextAlarmText } from "../hooks/useNextAlarmText";
import { selectSound } from "../services/sleepActions";
import { NoticeRow } from "./NoticeRow";

/** The most urgent fact about the selected sound or timer, if there is one. */
export function SleepNotice() {
  const { t } = useTranslation();
  const context = useAppContext();
  const { soundId, mode } = useAtomValue(sleepSelectionAtom);
  const download = useAtomValue(soundDownloadsAtom)[soundId];
  const hasPlaybackFailed = useAtomValue(hasPlaybackFailedAtom);
  const nextAlarmText = useNextAlarmText();

  if (download?.state === "failed") {
    const text = t("sleep.downloadFailed", {
      name: t(`sleep.sounds.${soundId}`),
      reason: t(`common.downloadFailure.${download.failure}`),
    });
    return (
      <NoticeRow
        isError
        icon="alert-circle-outline"
        text={text}
        onRetry={() => selectSound(context, soundId)}
      />
    );
  }
  if (hasPlaybackFailed) {
    return (
      <NoticeRow
        isError
        icon="alert-circle-outline"
        text={t("sleep.playbackFailed")}
      />
    );
  }
  if (mode !== "untilAlarm") {
    return null;
  }
  return nextAlarmText === null ? (
    <NoticeRow icon="alarm-off" text={t("sleep.noAlarm")} />
  ) : (
    <NoticeRow
      icon="alarm"
      text={t("sleep.untilAlarm", { time: nextAlarmText })}
    />
  );
}
