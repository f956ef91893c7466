import { type ReactNode, useState } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "../theme/tokens";
import { ScreenToastHost } from "./ScreenToastHost";

interface ScreenLayoutProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Floats over the children, above the toast. */
  floatingButton?: ReactNode;
  /** False when the children scroll by themselves. They then get no padding. */
  isScrollable?: boolean;
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  floatingButton,
  isScrollable = true,
  isTab = false,
  children,
}: ScreenLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const paddingBottom = isTab ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingBottom,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              contentContainerStyle={[
                SCREEN_CONTENT_STYLE,
                { paddingBottom: SPACE.lg + overlayHeight },
              ]}
              keyboardShouldPersistTaps="handled"
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View
            onLayout={({ nativeEvent }) =>
              setOverlayHeight(nativeEvent.layout.height)
            }
            style={styles.overlay}
          >
            {floatingButton}
            <ScreenToastHost />
          </View>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

/** The contentContainerStyle of a list that takes the place of the ScrollView. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACE.md,
  paddingHorizontal: SPACE.lg,
  paddingBottom: SPACE.lg,
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    pointerEvents: "box-none",
  },
  footer: { gap: SPACE.xs, padding: SPACE.lg, paddingTop: SPACE.sm },
});
