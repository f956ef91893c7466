import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import type { Palette } from "../theme/palette";
import { RADIUS, SIZE, SPACE } from "../theme/tokens";
import { AppIcon } from "./AppIcon";
import { AppText } from "./AppText";
import { ProBadge } from "./ProBadge";
import { Touchable } from "./Touchable";

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** Shows the Pro badge. The option can still be pressed, to open the paywall. */
  isLocked?: boolean;
}

interface OptionCardProps {
  option: SelectOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
}

export function getSelectionColors(colors: Palette, isSelected: boolean) {
  return isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
}

export function OptionCard({ option, isSelected, onPress }: OptionCardProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, getSelectionColors(colors, isSelected)]}
    >
      <View style={styles.texts}>
        <AppText variant="titleMedium">{option.label}</AppText>
        {option.description !== undefined && (
          <AppText variant="bodyMedium" tone="onSurfaceVariant">
            {option.description}
          </AppText>
        )}
      </View>
      {option.isLocked ? (
        <ProBadge />
      ) : (
        <AppIcon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          color={isSelected ? colors.primary : colors.onSurfaceVariant}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg + SPACE.xs,
    paddingVertical: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  texts: { flex: 1 },
});
