import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { SIZE } from "../theme/tokens";
import { AppIcon, type IconName } from "./AppIcon";
import { Touchable } from "./Touchable";

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  isDisabled?: boolean;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  isDisabled,
}: IconActionProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <AppIcon
        name={icon}
        color={isDisabled ? colors.outlineVariant : (color ?? colors.onSurface)}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
