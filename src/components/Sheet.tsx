import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useSetAtom } from "jotai";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { openSheetCountAtom } from "../atoms/sheet";
import { BACKDROP_OPACITY, RADIUS, SPACE } from "../theme/tokens";
import { AppText } from "./AppText";
import { IconAction } from "./IconAction";
import { useAnnouncement } from "./useAnnouncement";
import { useBackButton } from "./useBackButton";

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const setOpenSheetCount = useSetAtom(openSheetCountAtom);
  const sheetRef = useRef<BottomSheetModal>(null);

  useEffect(() => sheetRef.current?.present(), []);
  useEffect(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [setOpenSheetCount]);
  useBackButton(onClose);
  useAnnouncement(title);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide its controls from VoiceOver.
      accessible={false}
      topInset={insets.top}
      backdropComponent={Backdrop}
      backgroundStyle={[
        styles.background,
        { backgroundColor: colors.background },
      ]}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      onDismiss={onClose}
    >
      <StatusBar barStyle="light-content" />
      <BottomSheetScrollView>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="titleLarge" style={styles.title}>
              {title}
            </AppText>
            <IconAction
              icon="close"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={BACKDROP_OPACITY}
    />
  );
}

const styles = StyleSheet.create({
  background: { borderRadius: RADIUS.lessonCard },
  content: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  header: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1, paddingLeft: SPACE.xs },
});
