import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { isSleepActiveAtom } from "../../../atoms/sleep";
import { ActionButton } from "../../../components/ActionButton";
import { useAppContext } from "../../../core/appContext";
import { SPACE } from "../../../theme/tokens";
import { startSleep } from "../services/sleepActions";
import { stopSleep } from "../services/sleepPlayer";
import { SleepNotice } from "./SleepNotice";
import { TimerPicker } from "./TimerPicker";

export function SleepControls() {
  const { t } = useTranslation();
  const context = useAppContext();
  const isActive = useAtomValue(isSleepActiveAtom);

  return (
    <>
      <SleepNotice />
      <View style={styles.row}>
        <TimerPicker />
        <ActionButton
          icon={isActive ? "stop" : "play"}
          label={t(isActive ? "sleep.stop" : "sleep.play")}
          onPress={() => (isActive ? stopSleep(context) : startSleep(context))}
          style={styles.playButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // With long or large text the two controls wrap onto a line each.
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  playButton: { flexGrow: 1, minWidth: 104, paddingHorizontal: SPACE.md },
});
