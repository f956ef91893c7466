import { type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StatusBar, StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ActionButton } from "../../../components/ActionButton";
import { AppText } from "../../../components/AppText";
import { IconAction } from "../../../components/IconAction";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { StepBar } from "../../../components/StepBar";
import { SunriseScene } from "../../../components/SunriseScene";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useBackButton } from "../../../components/useBackButton";
import { useIsKeyboardVisible } from "../../../components/useIsKeyboardVisible";
import { ON_IMAGE_COLOR } from "../../../theme/palette";
import {
  COMPACT_WINDOW_HEIGHT,
  DISPLAY_FONT_SCALE_LIMIT,
  SIZE,
  SPACE,
} from "../../../theme/tokens";
import type { StepProps } from "./stepProps";

/** Below the status bar. */
const SCENE_HEIGHTS = { tall: 230, short: 116 };

interface OnboardingLayoutProps extends StepProps {
  title: string;
  message?: string;
  /** Shown above the button. */
  footnote?: string;
  /** Shortens the scene, to leave room for a list. */
  hasList?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  children: ReactNode;
}

export function OnboardingLayout({
  step,
  stepCount,
  onBack,
  onContinue,
  title,
  message,
  footnote,
  hasList = false,
  isDisabled,
  isLoading,
  children,
}: OnboardingLayoutProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const sceneHeight = SCENE_HEIGHTS[isCompact || hasList ? "short" : "tall"];
  const canGoBack = step > 1;
  // On a small phone, the keyboard leaves room only for the search and its results.
  const hasIntroduction = !useIsKeyboardVisible();

  useBackButton(onBack, canGoBack);
  useAnnouncement(title);

  const header = (
    // The scene extends under the status bar.
    <View
      style={{ height: top + sceneHeight, marginTop: -top, paddingTop: top }}
    >
      <StatusBar barStyle="light-content" />
      <SunriseScene
        horizon={76}
        // The sun rises a little with each step.
        sunY={86 - (14 * step) / stepCount}
        sunDiameter={sceneHeight * 0.38}
        groundColor={colors.background}
      />
      <View style={[styles.bar, !canGoBack && styles.barWithoutBack]}>
        {canGoBack && (
          <IconAction
            icon="arrow-left"
            label={t("common.back")}
            color={ON_IMAGE_COLOR}
            onPress={onBack}
          />
        )}
        <View style={styles.steps}>
          <StepBar step={step} stepCount={stepCount} />
        </View>
      </View>
    </View>
  );

  const footer = (
    <>
      {footnote !== undefined && (
        <AppText
          variant="bodyMedium"
          tone="onSurfaceVariant"
          maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
      <ActionButton
        label={t("common.continue")}
        isDisabled={isDisabled}
        isLoading={isLoading}
        onPress={onContinue}
      />
    </>
  );

  return (
    <ScreenLayout header={hasIntroduction && header} footer={footer}>
      {hasIntroduction && (
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant={isCompact ? "headlineSmall" : "headlineLarge"}
          >
            {title}
          </AppText>
          {message !== undefined && (
            <AppText tone="onSurfaceVariant">{message}</AppText>
          )}
        </View>
      )}
      {children}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    height: SIZE.touchTarget,
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
  },
  barWithoutBack: { paddingLeft: SPACE.lg },
  steps: { flex: 1 },
  texts: { gap: SPACE.sm, padding: SPACE.xs },
  footnote: { paddingBottom: SPACE.xs, textAlign: "center" },
});
