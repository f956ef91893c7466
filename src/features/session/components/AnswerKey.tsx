import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import { FONT, RADIUS, SIZE, SPACE } from "../../../theme/tokens";

interface AnswerKeyProps {
  text: string;
  label?: string;
  /** "placed" is a token in the answer, and "vacant" the gap that it leaves among the available tokens. */
  state?: "available" | "placed" | "vacant";
  isCode?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A word token or an accented letter. */
export function AnswerKey({
  text,
  label,
  state = "available",
  isCode = false,
  onPress,
  style,
}: AnswerKeyProps) {
  const { colors } = useTheme();
  const stateColors = {
    available: {
      backgroundColor: colors.surfaceVariant,
      borderColor: colors.outlineVariant,
    },
    placed: {
      backgroundColor: colors.secondaryContainer,
      borderColor: colors.secondary,
    },
    vacant: { backgroundColor: colors.surface, borderColor: colors.surface },
  };
  const isVacant = state === "vacant";

  return (
    <Touchable
      aria-label={label}
      aria-hidden={isVacant}
      disabled={isVacant}
      onPress={onPress}
      style={[styles.key, stateColors[state], style]}
    >
      <AppText
        variant="titleMedium"
        style={[isCode && styles.code, isVacant && styles.hidden]}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: SIZE.touchTarget,
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.md + 2,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  code: { fontFamily: FONT.code },
  hidden: { opacity: 0 },
});
