import type { IconName } from "../../../components/AppIcon";
import type { RingCheckId } from "../../../core/platform/permissions";

export const RING_CHECK_ICONS: Record<
  RingCheckId,
  { passing: IconName; failing: IconName }
> = {
  notifications: { passing: "bell-outline", failing: "bell-off-outline" },
  exactAlarms: { passing: "alarm", failing: "alarm-off" },
  fullScreen: { passing: "cellphone-lock", failing: "cellphone-off" },
  batteryOptimization: {
    passing: "battery-check-outline",
    failing: "battery-alert-variant-outline",
  },
  alarmVolume: { passing: "volume-high", failing: "volume-low" },
  silentMode: { passing: "bell-ring-outline", failing: "volume-off" },
  doNotDisturb: {
    passing: "minus-circle-outline",
    failing: "minus-circle-outline",
  },
};
