import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  clamp,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { AppText } from "../../../components/AppText";
import { DISPLAY_FONT_SCALE_LIMIT, FONT } from "../../../theme/tokens";

export const WHEEL_ITEM_HEIGHT = 60;

/** Items further than this from the selection are invisible, and get no updates. */
const MAX_DISTANCE = 2;

/** Returns index modulo length, from 0 to below length also for a negative index. */
export function wrapIndex(index: number, length: number): number {
  "worklet";
  return ((index % length) + length) % length;
}

interface WheelItemProps {
  text: string;
  index: number;
  /** The fractional index at the wheel's centre. */
  position: SharedValue<number>;
  /** Null for a wheel that does not loop. */
  loopLength: number | null;
  isLarge: boolean;
}

export const WheelItem = memo(function WheelItemContent({
  text,
  index,
  position,
  loopLength,
  isLarge,
}: WheelItemProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const difference = index - position.value;
    const shortestDifference =
      loopLength === null
        ? difference
        : wrapIndex(difference + loopLength / 2, loopLength) - loopLength / 2;
    const offset = clamp(shortestDifference, -MAX_DISTANCE, MAX_DISTANCE);
    const distance = Math.abs(offset);
    return {
      opacity: interpolate(distance, [0, 1, MAX_DISTANCE], [1, 0.7, 0]),
      transform: [
        { translateY: offset * WHEEL_ITEM_HEIGHT },
        { scale: interpolate(distance, [0, 1], [1, 0.62], "clamp") },
      ],
    };
  });

  return (
    <Animated.View style={[styles.item, animatedStyle]}>
      <AppText
        selectable={false}
        maxFontSizeMultiplier={isLarge ? 1 : DISPLAY_FONT_SCALE_LIMIT}
        style={isLarge ? styles.largeText : styles.text}
      >
        {text}
      </AppText>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  item: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
  },
  text: { fontFamily: FONT.semiBold, fontSize: 24, lineHeight: 32 },
  largeText: { fontFamily: FONT.regular, fontSize: 52, lineHeight: 60 },
});
