import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Overline } from "../../../components/Overline";
import { SunriseScene } from "../../../components/SunriseScene";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { ON_IMAGE_COLOR } from "../../../theme/palette";
import { SIZE, SPACE } from "../../../theme/tokens";

/** Keeps the message off the sun, however many lines it takes. */
const SUN_CLEARANCE = "24%";

interface SkyBannerProps {
  overline: string;
  title: string;
  message: string;
  /** Drawn on the hills. */
  action?: ReactNode;
}

export function SkyBanner({
  overline,
  title,
  message,
  action,
}: SkyBannerProps) {
  return (
    <SurfaceCard>
      <SunriseScene time="night" horizon={79} sunX={82} sunDiameter={54} />
      <View accessible style={styles.texts}>
        <Overline style={styles.text}>{overline}</Overline>
        <AppText variant="headlineMedium" style={styles.text}>
          {title}
        </AppText>
        <AppText variant="bodyMedium" style={[styles.text, styles.message]}>
          {message}
        </AppText>
      </View>
      <View style={styles.action}>{action}</View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  texts: { padding: SPACE.lg + SPACE.xs, paddingBottom: 0 },
  text: { color: ON_IMAGE_COLOR },
  message: { marginRight: SUN_CLEARANCE },
  action: {
    alignItems: "flex-start",
    justifyContent: "center",
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg + SPACE.xs,
  },
});
