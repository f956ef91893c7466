import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "react-native-paper";

import { AppIcon } from "../../../components/AppIcon";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { useAppContext } from "../../../core/appContext";
import { usePendingAction } from "../../subscription/hooks/usePendingAction";
import {
  openSubscriptionManagement,
  restorePurchases,
} from "../../subscription/services/purchaseActions";

export function SubscriptionGroup() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const { pendingAction, runAction } = usePendingAction<"restore" | "manage">();
  const indicator = (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={colors.primary}
    />
  );

  return (
    <ListGroup title={t("settings.groups.subscription")}>
      <ListRow
        icon="restore"
        title={t("subscription.restore")}
        trailing={pendingAction === "restore" ? indicator : undefined}
        onPress={() => runAction("restore", () => restorePurchases(context))}
      />
      <ListRow
        icon="credit-card-outline"
        title={t("subscription.manage")}
        trailing={
          pendingAction === "manage" ? (
            indicator
          ) : (
            <AppIcon name="open-in-new" size={22} />
          )
        }
        onPress={() =>
          runAction("manage", () => openSubscriptionManagement(context))
        }
      />
    </ListGroup>
  );
}
