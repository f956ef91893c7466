import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput as NativeTextInput } from "react-native";
import Modal from "react-native-modal";
import { TextInput } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { ListRow } from "../../../components/ListRow";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { MAX_LABEL_LENGTH } from "../../../models/alarm";
import { RADIUS, SPACE } from "../../../theme/tokens";

interface LabelFieldProps {
  label: string;
  onChange: (label: string) => void;
}

/** Every keystroke reaches onChange, so no way of closing the dialog loses text. */
export function LabelField({ label, onChange }: LabelFieldProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const inputRef = useRef<NativeTextInput>(null);
  const [isOpen, setOpen] = useState(false);
  const closeDialog = () => setOpen(false);
  const title = t("alarms.editor.label");

  return (
    <>
      <ListRow
        icon="tag-outline"
        title={title}
        value={label.trim() || t("alarms.editor.noLabel")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Modal
          isVisible
          animationIn="fadeIn"
          useNativeDriver
          onBackButtonPress={closeDialog}
          onBackdropPress={closeDialog}
          onModalShow={() => inputRef.current?.focus()}
          style={[styles.modal, { marginTop: insets.top + SPACE.xl }]}
        >
          <SurfaceCard style={styles.dialog}>
            <AppText role="heading" variant="titleLarge">
              {title}
            </AppText>
            <TextInput
              ref={inputRef}
              mode="outlined"
              aria-label={title}
              placeholder={t("alarms.editor.labelPlaceholder")}
              maxLength={MAX_LABEL_LENGTH}
              returnKeyType="done"
              value={label}
              onChangeText={onChange}
              onSubmitEditing={closeDialog}
              outlineStyle={styles.outline}
            />
            <ActionButton label={t("common.done")} onPress={closeDialog} />
          </SurfaceCard>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At the top, where no keyboard covers it.
  modal: { justifyContent: "flex-start" },
  dialog: { gap: SPACE.lg, padding: SPACE.xl },
  outline: { borderRadius: RADIUS.control },
});
