import { StyleSheet, View } from "react-native";

import { DISPLAY_FONT_SCALE_LIMIT, RADIUS, SPACE } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";

interface PillProps {
  icon: IconName;
  text: string;
  color: string;
  backgroundColor: string;
}

export function Pill({ icon, text, color, backgroundColor }: PillProps) {
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      <AppIcon name={icon} size={16} color={color} />
      <AppText
        variant="labelLarge"
        maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
        numberOfLines={1}
        style={[styles.text, { color }]}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.full,
  },
  text: { flexShrink: 1 },
});
