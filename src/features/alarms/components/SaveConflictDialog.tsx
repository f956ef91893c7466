import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { MAX_ALARM_COUNT } from "../../../models/alarm";
import type { SaveConflict } from "../hooks/useAlarmEditor";
import { useAlarmFormat } from "../hooks/useAlarmFormat";
import { DuplicateAlarmError } from "../services/alarmValidation";

interface SaveConflictDialogProps {
  conflict: SaveConflict;
  onEnableExisting: (alarmId: string) => void;
  onKeepEditing: () => void;
}

export function SaveConflictDialog({
  conflict,
  onEnableExisting,
  onKeepEditing,
}: SaveConflictDialogProps) {
  const { t } = useTranslation();
  const { formatName } = useAlarmFormat();
  const keepEditingLabel = t("alarms.editor.keepEditing");
  const singleButtonProps = {
    confirmLabel: keepEditingLabel,
    cancelLabel: null,
    onConfirm: onKeepEditing,
    onCancel: onKeepEditing,
  };

  if (!(conflict instanceof DuplicateAlarmError)) {
    return (
      <ConfirmDialog
        title={t("alarms.limit.title")}
        message={t("alarms.limit.message", { limit: MAX_ALARM_COUNT })}
        {...singleButtonProps}
      />
    );
  }
  const { existingAlarm } = conflict;
  const name = formatName(existingAlarm);
  return existingAlarm.enabled ? (
    <ConfirmDialog
      title={t("alarms.duplicate.title")}
      message={t("alarms.duplicate.isOn", { name })}
      {...singleButtonProps}
    />
  ) : (
    <ConfirmDialog
      title={t("alarms.duplicate.title")}
      message={t("alarms.duplicate.isOff", { name })}
      confirmLabel={t("alarms.duplicate.turnOn")}
      cancelLabel={keepEditingLabel}
      onConfirm={() => onEnableExisting(existingAlarm.id)}
      onCancel={onKeepEditing}
    />
  );
}
