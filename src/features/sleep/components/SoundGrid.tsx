import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import {
  sleepSelectionAtom,
  soundDownloadsAtom,
  storedDigestsAtom,
} from "../../../atoms/sleep";
import { limitsAtom } from "../../../atoms/subscription";
import { useAppContext } from "../../../core/appContext";
import { SLEEP_SOUND_IDS } from "../../../models/sleep";
import { SPACE } from "../../../theme/tokens";
import { selectSound } from "../services/sleepActions";
import { SoundTile } from "./SoundTile";

/** In dp at a font scale of 1. Below it, a name would break inside a word. */
const MIN_FOUR_COLUMN_WIDTH = 320;
const MAX_TILE_HEIGHT = 78;

export function SoundGrid() {
  const { t } = useTranslation();
  const context = useAppContext();
  const { width, fontScale } = useWindowDimensions();
  const { canPlaySleepSounds } = useAtomValue(limitsAtom);
  const selection = useAtomValue(sleepSelectionAtom);
  const storedDigests = useAtomValue(storedDigestsAtom);
  const downloads = useAtomValue(soundDownloadsAtom);
  const columnCount = width / fontScale < MIN_FOUR_COLUMN_WIDTH ? 2 : 4;

  return (
    <View role="radiogroup" aria-label={t("sleep.sound")} style={styles.grid}>
      {SLEEP_SOUND_IDS.map((soundId) => {
        const download = downloads[soundId];
        const fileStatus =
          download?.state ?? (storedDigests[soundId] ? "stored" : "remote");
        return (
          <View key={soundId} style={{ width: `${100 / columnCount}%` }}>
            <SoundTile
              soundId={soundId}
              status={canPlaySleepSounds ? fileStatus : "locked"}
              progress={
                download?.state === "downloading" ? download.progress : 0
              }
              isSelected={canPlaySleepSounds && soundId === selection.soundId}
              height={Math.min(width / 5, MAX_TILE_HEIGHT)}
              onPress={() => selectSound(context, soundId)}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the tiles, not their outlines, with the screen margin.
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACE.sm,
    marginHorizontal: -SPACE.xs,
  },
});
