import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { RADIUS } from "../../../theme/tokens";
import type { DayStatus } from "../services/streak";

interface DayMarkerProps {
  status: DayStatus | undefined;
  diameter: number;
  /** Tints the marker while it has no status. */
  isTinted?: boolean;
  children?: ReactNode;
}

/** A disc for a day solved on the first ring, and a ring for one solved later. */
export function DayMarker({
  status,
  diameter,
  isTinted = false,
  children,
}: DayMarkerProps) {
  const { colors } = useTheme();
  const statusStyles = {
    firstRing: { backgroundColor: colors.primary },
    solvedLater: { borderWidth: 1.5, borderColor: colors.primary },
    unsolved: isTinted && { backgroundColor: colors.surfaceVariant },
  };
  return (
    <View
      style={[
        styles.marker,
        { width: diameter, height: diameter },
        statusStyles[status ?? "unsolved"],
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.full,
  },
});
