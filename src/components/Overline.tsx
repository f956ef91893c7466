import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "./AppText";

/** The small capitals above a section, a card or a prompt. */
export function Overline({ style, ...props }: ComponentProps<typeof AppText>) {
  return (
    <AppText
      variant="labelMedium"
      tone="onSurfaceVariant"
      style={[styles.text, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 1, textTransform: "uppercase" },
});
