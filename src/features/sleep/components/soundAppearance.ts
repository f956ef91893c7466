import type { IconName } from "../../../components/AppIcon";
import type { SleepSoundId } from "../sleepModel";

interface SoundAppearance {
  icon: IconName;
  /** The tile's gradient, from its top to its bottom, in both themes. */
  gradient: [string, string];
}

export const SOUND_APPEARANCES: Record<SleepSoundId, SoundAppearance> = {
  rain: { icon: "weather-pouring", gradient: ["#3D6BC0", "#22326E"] },
  forest: { icon: "forest", gradient: ["#2F8463", "#17463C"] },
  fireplace: { icon: "fireplace", gradient: ["#C9602F", "#6B2430"] },
  ocean: { icon: "waves", gradient: ["#2289A3", "#164268"] },
  fan: { icon: "fan", gradient: ["#6A6DB4", "#35356E"] },
  "air-conditioner": {
    icon: "air-conditioner",
    gradient: ["#4B86A8", "#2B426B"],
  },
  "brown-noise": { icon: "sine-wave", gradient: ["#94673F", "#4C3028"] },
  "white-noise": { icon: "waveform", gradient: ["#7C7F99", "#424260"] },
};
