import Slider from "@react-native-community/slider";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { userSettingsAtom } from "../../../atoms/settings";
import { AppIcon } from "../../../components/AppIcon";
import { useAppContext } from "../../../core/appContext";
import { SIZE, SPACE } from "../../../theme/tokens";
import { setSleepVolume } from "../services/sleepActions";

export function VolumeSlider() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const { sleepVolume } = useAtomValue(userSettingsAtom);

  return (
    <View style={styles.row}>
      <AppIcon name={sleepVolume === 0 ? "volume-off" : "volume-low"} />
      <Slider
        accessibilityLabel={t("sleep.volume")}
        minimumValue={0}
        maximumValue={100}
        step={2}
        tapToSeek
        value={Math.round(sleepVolume * 100)}
        // A screen reader's adjustment never calls onSlidingComplete.
        onValueChange={(percent) => setSleepVolume(context, percent / 100)}
        minimumTrackTintColor={colors.secondary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.secondary}
        style={styles.slider}
      />
      <AppIcon name="volume-high" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  slider: { flex: 1, height: SIZE.touchTarget },
});
