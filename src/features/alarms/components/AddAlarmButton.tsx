import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { Touchable } from "../../../components/Touchable";
import { RADIUS, SPACE } from "../../../theme/tokens";

export const ADD_BUTTON_SIZE = 64;

interface AddAlarmButtonProps {
  onPress: () => void;
}

export function AddAlarmButton({ onPress }: AddAlarmButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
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
  );
}

const styles = StyleSheet.create({
  button: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignSelf: "flex-end",
    alignItems: "center",
    justifyContent: "center",
    marginRight: SPACE.lg,
    marginBottom: SPACE.lg,
    borderRadius: RADIUS.card,
  },
});
