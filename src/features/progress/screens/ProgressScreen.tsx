import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { limitsAtom, paywallRequestAtom } from "../../../atoms/subscription";
import { ActionButton } from "../../../components/ActionButton";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { TabHeader } from "../../../components/TabHeader";
import { LockedPreview } from "../components/LockedPreview";
import { ProgressHistory } from "../components/ProgressHistory";

export function ProgressScreen() {
  const { t } = useTranslation();
  const { canViewStreak } = useAtomValue(limitsAtom);
  const setPaywallRequest = useSetAtom(paywallRequestAtom);

  return (
    <ScreenLayout
      isTab
      header={<TabHeader title={t("common.tabs.progress")} />}
      footer={
        !canViewStreak && (
          <ActionButton
            icon="lock-open-variant"
            label={t("progress.locked.unlock")}
            onPress={() => setPaywallRequest({ feature: "streak" })}
          />
        )
      }
    >
      {canViewStreak ? <ProgressHistory /> : <LockedPreview />}
    </ScreenLayout>
  );
}
