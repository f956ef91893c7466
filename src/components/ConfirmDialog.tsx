import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Modal from "react-native-modal";

import { SPACE } from "../theme/tokens";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { SurfaceCard } from "./SurfaceCard";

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
    <Modal
      isVisible
      animationIn="fadeIn"
      useNativeDriver
      onBackButtonPress={onCancel}
      onBackdropPress={onCancel}
    >
      <SurfaceCard role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          <AppText tone="onSurfaceVariant" style={styles.message}>
            {message}
          </AppText>
          <ActionButton
            label={confirmLabel}
            onPress={onConfirm}
            style={cancelLabel === null && styles.singleButton}
          />
          {cancelLabel !== null && (
            <ActionButton
              kind="text"
              label={cancelLabel ?? t("common.cancel")}
              onPress={onCancel}
            />
          )}
        </ScrollView>
      </SurfaceCard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { flexShrink: 1 },
  content: { gap: SPACE.sm, padding: SPACE.xl, paddingBottom: SPACE.md },
  message: { marginBottom: SPACE.md },
  singleButton: { marginBottom: SPACE.md },
});
