import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACE } from "../theme/tokens";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { DialogModal } from "./DialogModal";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null leaves the confirm button alone, for a dialog that only informs. */
  cancelLabel?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A dialog that is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <DialogModal title={title} onClose={onCancel}>
      <AppText tone="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      <ActionButton label={confirmLabel} onPress={onConfirm} />
      {cancelLabel !== null && (
        <ActionButton
          kind="text"
          label={cancelLabel ?? t("common.cancel")}
          onPress={onCancel}
          style={styles.cancel}
        />
      )}
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: SPACE.sm },
  cancel: { marginTop: -SPACE.xs, marginBottom: -SPACE.md },
});
