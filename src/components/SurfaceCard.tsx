import { StyleSheet, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";

import { RADIUS } from "../theme/tokens";

export function SurfaceCard({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: "hidden" },
});
