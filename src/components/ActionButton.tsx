import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useTheme } from "react-native-paper";

import { DISPLAY_FONT_SCALE_LIMIT, RADIUS, SIZE, SPACE } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ActionButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has one "filled" or "large" button, at the bottom. */
  kind?: "filled" | "large" | "text";
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, it wraps a long label in place of truncating it. */
export function ActionButton({
  label,
  onPress,
  kind = "filled",
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ActionButtonProps) {
  const { colors } = useTheme();
  const isFilled = kind !== "text";
  const enabledColor = isFilled ? colors.onPrimary : colors.primary;
  const color = isDisabled ? colors.onSurfaceDisabled : enabledColor;
  const backgroundColor = isDisabled ? colors.surfaceDisabled : colors.primary;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[kind],
        isFilled && { backgroundColor },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {icon && !isLoading && <AppIcon name={icon} size={22} color={color} />}
      <AppText
        variant={isFilled ? "titleMedium" : "titleSmall"}
        maxFontSizeMultiplier={
          kind === "large" ? DISPLAY_FONT_SCALE_LIMIT : undefined
        }
        style={[styles.label, kind === "large" && styles.largeLabel, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.full,
  },
  filled: {
    minWidth: 2 * SIZE.button,
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.xl,
  },
  large: { minHeight: SIZE.largeButton, paddingHorizontal: SPACE.xl },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, textAlign: "center" },
  largeLabel: { fontSize: 20, lineHeight: 28 },
});
