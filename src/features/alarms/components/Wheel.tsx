import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
  clamp,
  Easing,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { WHEEL_ITEM_HEIGHT, WheelItem, wrapIndex } from "./WheelItem";

const WHEEL_HEIGHT = WHEEL_ITEM_HEIGHT * 2.8;
/** A released wheel travels as far as it would in this time at its release velocity. */
const FLING_SECONDS = 0.18;
/** Below the OS's scroll threshold, so that the wheel wins over the scrolling form. */
const ACTIVATION_DISTANCE = 4;
const SNAP_TIMING = { duration: 400, easing: Easing.out(Easing.cubic) };
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface WheelProps {
  label: string;
  options: string[];
  /** Only onSelect may change it. Remount the wheel to set another. */
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** A "digits" wheel is large and endless. A "words" wheel stops at its ends. */
  kind?: "digits" | "words";
}

/** A picker that is dragged, flung or tapped, and adjustable by a screen reader. */
export function Wheel({
  label,
  options,
  selectedIndex,
  onSelect,
  kind = "digits",
}: WheelProps) {
  const optionCount = options.length;
  const isLooping = kind === "digits";
  // Both count items, and keep counting past the ends of a looping wheel.
  const position = useSharedValue(selectedIndex);
  const snappedPosition = useSharedValue(selectedIndex);

  const limitPosition = (value: number) => {
    "worklet";
    return isLooping ? value : clamp(value, 0, optionCount - 1);
  };
  // Selects before the animation ends, so that a quick Save stores the final value.
  const snapTo = (value: number) => {
    "worklet";
    const target = Math.round(limitPosition(value));
    snappedPosition.value = target;
    position.value = withTiming(target, SNAP_TIMING);
    scheduleOnRN(onSelect, wrapIndex(target, optionCount));
  };

  const pan = Gesture.Pan()
    .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeY }) => {
      position.value = limitPosition(
        position.value - changeY / WHEEL_ITEM_HEIGHT,
      );
    })
    .onEnd(({ velocityY }) => {
      snapTo(position.value - (velocityY * FLING_SECONDS) / WHEEL_ITEM_HEIGHT);
    });
  const tap = Gesture.Tap().onStart(({ y }) => {
    const stepCount = Math.round((y - WHEEL_HEIGHT / 2) / WHEEL_ITEM_HEIGHT);
    snapTo(snappedPosition.value + stepCount);
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={options[selectedIndex]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const stepCount = nativeEvent.actionName === "increment" ? 1 : -1;
          snapTo(snappedPosition.value + stepCount);
        }}
        style={styles.wheel}
      >
        <View aria-hidden style={styles.selectedSlot}>
          {options.map((option, index) => (
            <WheelItem
              key={option}
              text={option}
              index={index}
              position={position}
              loopLength={isLooping ? optionCount : null}
              isLarge={kind === "digits"}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: {
    width: 88,
    height: WHEEL_HEIGHT,
    justifyContent: "center",
    overflow: "hidden",
  },
  selectedSlot: { height: WHEEL_ITEM_HEIGHT },
});
