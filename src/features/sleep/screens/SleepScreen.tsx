import { useFocusEffect } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { isSleepActiveAtom } from "../../../atoms/sleep";
import { limitsAtom, paywallRequestAtom } from "../../../atoms/subscription";
import { ActionButton } from "../../../components/ActionButton";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { TabHeader } from "../../../components/TabHeader";
import { useAppContext } from "../../../core/appContext";
import { RemainingTimeRing } from "../components/RemainingTimeRing";
import { SleepControls } from "../components/SleepControls";
import { SleepOffer } from "../components/SleepOffer";
import { SoundGrid } from "../components/SoundGrid";
import { VolumeSlider } from "../components/VolumeSlider";
import { checkForSoundUpdates } from "../services/soundFiles";

/** In dp at a font scale of 1. Below it, fixed controls would cover most of the screen. */
const MIN_FOOTER_LAYOUT_HEIGHT = 520;

export function SleepScreen() {
  const { t } = useTranslation();
  const context = useAppContext();
  const { canPlaySleepSounds } = useAtomValue(limitsAtom);
  const isActive = useAtomValue(isSleepActiveAtom);
  const setPaywallRequest = useSetAtom(paywallRequestAtom);
  const { height, fontScale } = useWindowDimensions();
  const hasFooterControls = height / fontScale >= MIN_FOOTER_LAYOUT_HEIGHT;
  // A sound that plays through a lapse of Pro keeps its volume and Stop controls.
  const isLocked = !canPlaySleepSounds && !isActive;

  useFocusEffect(
    useCallback(() => {
      void checkForSoundUpdates(context);
    }, [context]),
  );

  const unlockButton = (
    <ActionButton
      icon="lock-open-variant"
      label={t("sleep.offer.unlock")}
      onPress={() => setPaywallRequest({ feature: "sleep" })}
    />
  );

  return (
    <ScreenLayout
      isTab
      header={<TabHeader title={t("common.tabs.sleep")} />}
      footer={isLocked ? unlockButton : hasFooterControls && <SleepControls />}
    >
      {isLocked ? <SleepOffer /> : <RemainingTimeRing />}
      {!isLocked && !hasFooterControls && <SleepControls />}
      <SoundGrid />
      {!isLocked && <VolumeSlider />}
    </ScreenLayout>
  );
}
