import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { Touchable } from "../../../components/Touchable";
import { RADIUS, SIZE } from "../../../theme/tokens";

const TRACK = { width: 52, height: 32 };
const THUMB_DIAMETER = 24;
const OFF_THUMB_SCALE = 2 / 3;
const TIMING = { duration: 150 };

interface AlarmSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The Material 3 switch. Paper's Switch wraps the OS's older one. */
export function AlarmSwitch({ label, isOn, onChange }: AlarmSwitchProps) {
  const { colors } = useTheme();
  const offset = ((isOn ? 1 : -1) * (TRACK.width - TRACK.height)) / 2;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(offset, TIMING) },
      { scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, TIMING) },
    ],
  }));
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  const thumbColor = isOn ? colors.onPrimary : colors.outline;

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, trackColors]}>
        <Animated.View
          style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: SIZE.button, justifyContent: "center" },
  track: {
    ...TRACK,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.full,
  },
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: RADIUS.full,
  },
});
