import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Path } from "react-native-svg";

import iconPaths from "../generated/iconPaths.json";

/** To add an icon, list it in scripts/generateIconPaths.ts and run `npm run generate`. */
export type IconName = keyof typeof iconPaths;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the accessibility label. */
export function AppIcon({ name, size = 24, color }: AppIconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.icon}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={iconPaths[name]} fill={color ?? colors.onSurfaceVariant} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: "none" },
});
