import { Text, type TextProps, useTheme } from "react-native-paper";

import type { Palette } from "../theme/palette";
import { DISPLAY_FONT_SCALE_LIMIT } from "../theme/tokens";

interface AppTextProps extends TextProps<never> {
  /** The theme colour of the text. */
  tone?: keyof Palette;
}

export function AppText({
  variant = "bodyLarge",
  tone = "onSurface",
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  const isLarge = /^(display|headline|titleLarge)/.test(variant);
  return (
    <Text
      variant={variant}
      maxFontSizeMultiplier={isLarge ? DISPLAY_FONT_SCALE_LIMIT : undefined}
      style={[{ color: colors[tone] }, style]}
      {...props}
    />
  );
}
