/**
 * Writes the SVG path of each Material Design icon that the app uses. Metro does not
 * tree-shake, so importing @mdi/js or an icon font would ship all 7,000 icons.
 */
import { writeFileSync } from "node:fs";

import * as mdi from "@mdi/js";

const OUTPUT_PATH = "src/generated/iconPaths.json";

/** Names from https://pictogrammers.com/library/mdi */
const ICON_NAMES = [
  "account-off-outline",
  "air-conditioner",
  "alarm",
  "alarm-off",
  "alert-circle",
  "alert-circle-outline",
  "arrow-left",
  "arrow-right",
  "atom",
  "battery-alert-variant-outline",
  "battery-check-outline",
  "bell-off-outline",
  "bell-outline",
  "bell-ring-outline",
  "book-open-page-variant-outline",
  "book-outline",
  "bug-outline",
  "calculator-variant-outline",
  "cellphone-lock",
  "cellphone-off",
  "check",
  "check-bold",
  "check-circle",
  "checkbox-blank-outline",
  "checkbox-marked",
  "chevron-down",
  "chevron-left",
  "chevron-right",
  "circle-outline",
  "close",
  "cloud-download-outline",
  "cloud-off-outline",
  "code-braces",
  "cog-outline",
  "creation-outline",
  "credit-card-outline",
  "debug-step-over",
  "dots-horizontal",
  "download",
  "earth",
  "eye-outline",
  "fan",
  "finance",
  "fire",
  "fireplace",
  "forest",
  "help-circle-outline",
  "information-outline",
  "lock",
  "lock-open-variant",
  "magnify",
  "menu-down",
  "minus-circle-outline",
  "music-note-outline",
  "open-in-new",
  "palette-outline",
  "pillar",
  "play",
  "plus",
  "radiobox-blank",
  "radiobox-marked",
  "refresh",
  "repeat",
  "repeat-off",
  "restore",
  "scale-balance",
  "shield-alert-outline",
  "shield-check-outline",
  "signal-cellular-2",
  "signal-cellular-3",
  "sine-wave",
  "stop",
  "store-off-outline",
  "swap-horizontal",
  "tag-outline",
  "theme-light-dark",
  "timer-outline",
  "timer-sand",
  "translate",
  "trash-can-outline",
  "tray-arrow-down",
  "trophy-outline",
  "volume-high",
  "volume-low",
  "volume-off",
  "waveform",
  "waves",
  "weather-night",
  "weather-pouring",
  "web",
];

function getIconPath(name: string): string {
  const exportName = `mdi-${name}`.replace(/-(.)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
  if (!(exportName in mdi)) {
    throw new Error(`@mdi/js has no icon named "${name}"`);
  }
  return mdi[exportName as Extract<keyof typeof mdi, `mdi${string}`>];
}

const iconPaths = Object.fromEntries(
  ICON_NAMES.map((name) => [name, getIconPath(name)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(iconPaths, null, 2)}\n`);
