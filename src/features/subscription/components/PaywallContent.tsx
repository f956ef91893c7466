import { useTranslation } from "react-i18next";
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import { SCREEN_CONTENT_STYLE } from "../../../components/ScreenLayout";
import { SunriseScene } from "../../../components/SunriseScene";
import { ToastHost } from "../../../components/ToastHost";
import type { ProFeature } from "../../../models/entitlement";
import { ON_IMAGE_COLOR, SCENE_COLORS } from "../../../theme/palette";
import {
  COMPACT_WINDOW_HEIGHT,
  RADIUS,
  SIZE,
  SPACE,
} from "../../../theme/tokens";
import { BenefitList } from "./BenefitList";
import { PurchasePanel } from "./PurchasePanel";

interface PaywallContentProps {
  feature: ProFeature | null;
  onClose: () => void;
}

export function PaywallContent({ feature, onClose }: PaywallContentProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const sceneHeight = height * (isCompact ? 0.13 : 0.22);

  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.sky, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={{ height: sceneHeight }}>
          <SunriseScene
            horizon={74}
            sunDiameter={sceneHeight / 2.5}
            groundColor={colors.background}
          />
        </View>
        <View style={SCREEN_CONTENT_STYLE}>
          <View style={styles.offer}>
            <AppText
              role="heading"
              variant={isCompact ? "headlineSmall" : "headlineLarge"}
            >
              {t(`subscription.titles.${feature ?? "general"}`)}
            </AppText>
            <BenefitList feature={feature} isCompact={isCompact} />
          </View>
          <PurchasePanel />
        </View>
      </ScrollView>
      <View style={[styles.sky, styles.close, { top: insets.top }]}>
        <IconAction
          icon="close"
          label={t("common.close")}
          color={ON_IMAGE_COLOR}
          onPress={onClose}
        />
      </View>
      <View style={[styles.toastArea, { top: insets.top + SIZE.button }]}>
        <ToastHost />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Keeps the status bar and the close button legible while the content scrolls.
  sky: { backgroundColor: SCENE_COLORS.dawn.sky[0].color },
  content: { flexGrow: 1 },
  offer: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.xs },
  close: { position: "absolute", right: SPACE.sm, borderRadius: RADIUS.full },
  // At the top, where a toast covers neither the plans nor the Subscribe button.
  toastArea: { position: "absolute", left: 0, right: 0 },
});
