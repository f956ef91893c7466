import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "../../../components/ActionButton";
import { useAppContext } from "../../../core/appContext";
import { SPACE } from "../../../theme/tokens";
import { startSleep } from "../services/sleepActions";
import { stopSleep } from "../services/sleepPlayer";
import { isSleepActiveAtom } from "../sleepAtoms";
import { SleepNotice } from "./SleepNotice";
import { TimerPicker } from "./TimerPicker";

interface SleepControlsProps {
  /** Puts the two controls on a line each, for large text. */
  isStacked: boolean;
}

export function SleepControls({ isStacked }: SleepControlsProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const isActive = useAtomValue(isSleepActiveAtom);

  return (
    <>
      <SleepNotice />
      <View style={[styles.controls, !isStacked && styles.row]}>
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
  controls: { gap: SPACE.sm },
  row: { flexDirection: "row" },
  playButton: { minWidth: "38%", paddingHorizontal: SPACE.md },
});
