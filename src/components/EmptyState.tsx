import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { RADIUS, SPACE } from "../theme/tokens";
import { AppText } from "./AppText";
import { SunriseScene } from "./SunriseScene";

interface EmptyStateProps {
  title: string;
  message: string;
  /** False where the picture would push the button off the screen. */
  hasPicture?: boolean;
  /** The button that leads on. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to show, or that failed to load. */
export function EmptyState({
  title,
  message,
  hasPicture = true,
  children,
}: EmptyStateProps) {
  const diameter = Math.min(200, useWindowDimensions().height / 4.5);
  return (
    <View style={styles.container}>
      {hasPicture && (
        <View style={[styles.picture, { width: diameter, height: diameter }]}>
          <SunriseScene horizon={68} sunY={70} sunDiameter={diameter / 3} />
        </View>
      )}
      <AppText role="heading" variant="headlineSmall" style={styles.text}>
        {title}
      </AppText>
      <AppText tone="onSurfaceVariant" style={[styles.text, styles.message]}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  picture: {
    marginBottom: SPACE.lg,
    borderRadius: RADIUS.full,
    overflow: "hidden",
  },
  text: { textAlign: "center" },
  message: { marginBottom: SPACE.md },
});
