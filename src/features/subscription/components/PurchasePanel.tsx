import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { ActionButton } from "../../../components/ActionButton";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useAppContext } from "../../../core/appContext";
import type { Plan } from "../../../core/platform/billing";
import { SPACE } from "../../../theme/tokens";
import { usePendingAction } from "../hooks/usePendingAction";
import { usePlans } from "../hooks/usePlans";
import { buyPlan, restorePurchases } from "../services/purchaseActions";
import { PlanCard } from "./PlanCard";

/** The plans, with the buttons that buy and restore. */
export function PurchasePanel() {
  const { t } = useTranslation();
  const context = useAppContext();
  const { status, value: plans, retry } = usePlans();
  const { pendingAction, runAction } = usePendingAction<"buy" | "restore">();
  const [period, setPeriod] = useState<Plan["period"]>("annual");
  const selectedPlan =
    plans?.find((plan) => plan.period === period) ?? plans?.[0];

  return (
    <View>
      {status === "ready" ? (
        <View role="radiogroup" style={styles.plans}>
          {plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              isSelected={plan === selectedPlan}
              isDisabled={pendingAction !== null}
              onPress={() => setPeriod(plan.period)}
            />
          ))}
        </View>
      ) : (
        <StoreNotice status={status} />
      )}
      {status === "failed" ? (
        <ActionButton label={t("common.retry")} onPress={retry} />
      ) : (
        <ActionButton
          label={t(
            pendingAction === "buy"
              ? "subscription.purchasing"
              : "subscription.subscribe",
          )}
          isDisabled={status === "loading" || pendingAction === "restore"}
          isLoading={pendingAction === "buy"}
          onPress={() =>
            selectedPlan &&
            runAction("buy", () => buyPlan(context, selectedPlan.id))
          }
        />
      )}
      <ActionButton
        kind="text"
        label={t("subscription.restore")}
        isDisabled={pendingAction === "buy"}
        isLoading={pendingAction === "restore"}
        onPress={() => runAction("restore", () => restorePurchases(context))}
      />
      <AppText variant="bodySmall" tone="onSurfaceVariant" style={styles.terms}>
        {t("subscription.terms")}
      </AppText>
    </View>
  );
}

function StoreNotice({ status }: { status: "loading" | "failed" }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = t(`subscription.store.${status}.title`);
  useAnnouncement(status === "failed" ? title : null);
  return (
    <SurfaceCard accessible style={styles.notice}>
      {status === "loading" ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <AppIcon name="store-off-outline" size={28} />
      )}
      <View style={styles.noticeTexts}>
        <AppText variant="titleSmall">{title}</AppText>
        <AppText variant="bodyMedium" tone="onSurfaceVariant">
          {t(`subscription.store.${status}.message`)}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  plans: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACE.md,
    marginBottom: SPACE.md,
  },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    minHeight: 100,
    marginBottom: SPACE.md,
    padding: SPACE.lg,
  },
  noticeTexts: { flex: 1 },
  terms: { textAlign: "center" },
});
