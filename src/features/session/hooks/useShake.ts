import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

const SHAKE_DURATION_MS = 400;
const SHAKE_OFFSETS = [-12, 12, -8, 8, 0];

/** Reanimated skips the animation when the system asks for reduced motion. */
export function useShake() {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));
  const startShake = () => {
    const duration = SHAKE_DURATION_MS / SHAKE_OFFSETS.length;
    offset.value = withSequence(
      ...SHAKE_OFFSETS.map((target) => withTiming(target, { duration })),
    );
  };
  return { shakeStyle, startShake };
}
