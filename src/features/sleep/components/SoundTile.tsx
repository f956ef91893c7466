import { useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { useTheme } from "react-native-paper";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { AppIcon, type IconName } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { Touchable } from "../../../components/Touchable";
import type { SleepSoundId } from "../../../models/sleep";
import {
  ON_IMAGE_COLOR,
  ON_IMAGE_OVERLAY_COLOR,
  SLEEP_SOUND_GRADIENTS,
} from "../../../theme/palette";
import { RADIUS, SPACE } from "../../../theme/tokens";

type SoundStatus = "locked" | "remote" | "downloading" | "failed" | "stored";

const SOUND_ICONS: Record<SleepSoundId, IconName> = {
  rain: "weather-pouring",
  forest: "forest",
  fireplace: "fireplace",
  ocean: "waves",
  fan: "fan",
  "air-conditioner": "air-conditioner",
  "brown-noise": "sine-wave",
  "white-noise": "waveform",
};
const BADGE_ICONS: Partial<Record<SoundStatus, IconName>> = {
  locked: "lock",
  remote: "download",
  failed: "alert-circle",
};
const TILE_RADIUS = RADIUS.card - SPACE.xs;

interface SoundTileProps {
  soundId: SleepSoundId;
  status: SoundStatus;
  /** From 0 to 1, while status is "downloading". */
  progress: number;
  isSelected: boolean;
  height: number;
  onPress: () => void;
}

export function SoundTile({
  soundId,
  status,
  progress,
  isSelected,
  height,
  onPress,
}: SoundTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gradientId = useId();
  const icon = SOUND_ICONS[soundId];
  const gradient = SLEEP_SOUND_GRADIENTS[soundId];
  const name = t(`sleep.sounds.${soundId}`);
  const percent = Math.round(progress * 100);
  const badgeIcon = BADGE_ICONS[status];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`sleep.soundStatus.${status}`, { name, percent })}
      onPress={onPress}
    >
      <View
        style={[styles.outline, isSelected && { borderColor: colors.primary }]}
      >
        <View style={[styles.tile, { height }]}>
          <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id={gradientId} x1="0.3" y1="0" x2="0.7" y2="1">
                <Stop offset={0} stopColor={gradient[0]} />
                <Stop offset={1} stopColor={gradient[1]} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
          {status === "downloading" ? (
            <CircularProgress
              size={48}
              width={3}
              rotation={0}
              lineCap="round"
              fill={percent}
              tintColor={ON_IMAGE_COLOR}
              backgroundColor={ON_IMAGE_OVERLAY_COLOR}
            >
              {() => <AppIcon name={icon} size={24} color={ON_IMAGE_COLOR} />}
            </CircularProgress>
          ) : (
            <AppIcon
              name={status === "failed" ? "refresh" : icon}
              size={Math.round(height * 0.44)}
              color={ON_IMAGE_COLOR}
            />
          )}
          {badgeIcon && (
            <View style={styles.badge}>
              <AppIcon name={badgeIcon} size={14} color={ON_IMAGE_COLOR} />
            </View>
          )}
        </View>
      </View>
      <AppText
        variant="labelMedium"
        tone={isSelected ? "onSurface" : "onSurfaceVariant"}
        style={styles.name}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: {
    padding: 2,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: RADIUS.card,
  },
  tile: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TILE_RADIUS,
    overflow: "hidden",
  },
  badge: { position: "absolute", right: 6, bottom: 6 },
  name: { paddingTop: 2, paddingHorizontal: 2, textAlign: "center" },
});
