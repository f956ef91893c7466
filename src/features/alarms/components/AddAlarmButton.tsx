import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { toastAtom } from "../../../atoms/toast";
import { AppIcon } from "../../../components/AppIcon";
import { Touchable } from "../../../components/Touchable";
import { RADIUS, SPACE } from "../../../theme/tokens";

export const ADD_BUTTON_SIZE = 64;

/** The height of a two-line toast. */
const TOAST_CLEARANCE = 68;

interface AddAlarmButtonProps {
  onPress: () => void;
}

/** The floating button. It moves above a toast, whose Undo would otherwise cover it. */
export function AddAlarmButton({ onPress }: AddAlarmButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offset = useAtomValue(toastAtom) === null ? 0 : -TOAST_CLEARANCE;
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(offset) }],
  }));

  return (
    <Animated.View style={[styles.anchor, offsetStyle]}>
      <Touchable
        aria-label={t("alarms.addAlarm")}
        onPress={onPress}
        style={[
          styles.button,
          {
            backgroundColor: colors.primary,
            boxShadow: `0 0 0 4px ${colors.background}`,
          },
        ]}
      >
        <AppIcon name="plus" size={30} color={colors.onPrimary} />
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", right: SPACE.lg, bottom: SPACE.lg },
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
});
