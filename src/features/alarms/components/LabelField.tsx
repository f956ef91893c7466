import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput as NativeTextInput } from "react-native";
import { TextInput, useTheme } from "react-native-paper";

import { ActionButton } from "../../../components/ActionButton";
import { DialogModal } from "../../../components/DialogModal";
import { ListRow } from "../../../components/ListRow";
import { MAX_LABEL_LENGTH } from "../../../models/alarm";
import { RADIUS } from "../../../theme/tokens";

interface LabelFieldProps {
  label: string;
  onChange: (label: string) => void;
}

/** Every keystroke reaches onChange, so no way of closing the dialog loses text. */
export function LabelField({ label, onChange }: LabelFieldProps) {
  const { t } = useTranslation();
  const { dark } = useTheme();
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
        <DialogModal
          title={title}
          position="top"
          onShow={() => inputRef.current?.focus()}
          onClose={closeDialog}
        >
          <TextInput
            ref={inputRef}
            mode="outlined"
            aria-label={title}
            placeholder={t("alarms.editor.labelPlaceholder")}
            maxLength={MAX_LABEL_LENGTH}
            keyboardAppearance={dark ? "dark" : "light"}
            returnKeyType="done"
            value={label}
            onChangeText={onChange}
            onSubmitEditing={closeDialog}
            outlineStyle={styles.outline}
          />
          <ActionButton label={t("common.done")} onPress={closeDialog} />
        </DialogModal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control },
});
