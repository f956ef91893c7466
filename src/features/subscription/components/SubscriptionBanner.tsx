import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  entitlementAtom,
  paywallRequestAtom,
  subscriptionStatusAtom,
} from "../../../atoms/subscription";
import { AppText } from "../../../components/AppText";
import { SunriseScene } from "../../../components/SunriseScene";
import { Touchable } from "../../../components/Touchable";
import { useAppContext } from "../../../core/appContext";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { ON_IMAGE_COLOR } from "../../../theme/palette";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { usePlans } from "../hooks/usePlans";

/** The subscription's state. Without Pro, pressing it opens the paywall. */
export function SubscriptionBanner() {
  const { t } = useTranslation();
  const status = useAtomValue(subscriptionStatusAtom);
  const setPaywallRequest = useSetAtom(paywallRequestAtom);

  if (status === "active") {
    return <ActiveBanner />;
  }
  return (
    <Touchable
      onPress={() => setPaywallRequest({ feature: null })}
      style={styles.banner}
    >
      <BannerContent
        title={t(`subscription.status.${status}.title`)}
        message={t(`subscription.status.${status}.message`)}
      />
    </Touchable>
  );
}

function ActiveBanner() {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useTimeFormat();
  const entitlement = useAtomValue(entitlementAtom);
  const plan = usePlans().value?.find(
    ({ id }) => id === entitlement?.productId,
  );
  const { clock } = useAppContext();

  // A cached expiresAt passes while offline, although the store may have renewed.
  const expiresAtMs = Date.parse(entitlement?.expiresAt ?? "");
  const validity =
    expiresAtMs > clock.getNowMs()
      ? t("subscription.status.active.until", {
          date: formatDate(getLocalDate(expiresAtMs), "day"),
        })
      : t("subscription.status.active.message");
  const planName = plan && t(`subscription.plans.${plan.period}.name`);

  return (
    <View accessible style={styles.banner}>
      <BannerContent
        title={t("subscription.status.active.title")}
        message={[planName, validity].filter(Boolean).join(" · ")}
      />
    </View>
  );
}

function BannerContent({ title, message }: { title: string; message: string }) {
  return (
    <>
      <SunriseScene time="night" horizon={86} sunX={86} sunDiameter={40} />
      <AppText variant="titleLarge" style={styles.text}>
        {title}
      </AppText>
      <AppText variant="bodyMedium" style={styles.text}>
        {message}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    minHeight: 96,
    padding: SPACE.lg + SPACE.xs,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  // The margin keeps the text off the sun.
  text: { marginRight: "24%", color: ON_IMAGE_COLOR },
});
