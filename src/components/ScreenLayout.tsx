import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "../theme/tokens";

interface ScreenLayoutProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the children scroll by themselves. They then get no padding. */
  isScrollable?: boolean;
  /** The tab bar already clears the home bar. */
  isTab?: boolean;
  children: ReactNode;
}

export function ScreenLayout({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  children,
}: ScreenLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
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
        {isScrollable ? (
          <ScrollView
            contentContainerStyle={SCREEN_CONTENT_STYLE}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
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
  footer: { gap: SPACE.xs, padding: SPACE.lg, paddingTop: SPACE.sm },
});
