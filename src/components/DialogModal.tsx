import type { ReactNode } from "react";
import { ScrollView, StatusBar, StyleSheet } from "react-native";
import Modal from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BACKDROP_OPACITY, SPACE } from "../theme/tokens";
import { AppText } from "./AppText";
import { SurfaceCard } from "./SurfaceCard";

interface DialogModalProps {
  title: string;
  /** "top" keeps a dialog with a text input clear of the keyboard. */
  position?: "center" | "top";
  onShow?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. It fades in, which also suits reduced motion. */
export function DialogModal({
  title,
  position = "center",
  onShow,
  onClose,
  children,
}: DialogModalProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      isVisible
      animationIn="fadeIn"
      backdropOpacity={BACKDROP_OPACITY}
      useNativeDriver
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      onModalShow={() => onShow?.()}
      style={[
        position === "top" && styles.top,
        {
          marginTop: insets.top + SPACE.lg,
          marginBottom: insets.bottom + SPACE.lg,
        },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <SurfaceCard onAccessibilityEscape={onClose} style={styles.dialog}>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          <AppText role="heading" variant="titleLarge">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </SurfaceCard>
    </Modal>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: "flex-start" },
  dialog: { flexShrink: 1 },
  content: { gap: SPACE.md, padding: SPACE.xl },
});
