import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";

import {
  entitlementAtom,
  paywallRequestAtom,
  subscriptionStatusAtom,
} from "../../../atoms/subscription";
import { DAY_MS, HOUR_MS } from "../../../core/time/durations";
import { useNowMs } from "../../../core/time/useNowMs";
import { NoticeCard } from "./NoticeCard";

/** How long after expiresAt a lapse is shown. */
const LAPSE_NOTICE_DURATION_MS = 7 * DAY_MS;

/** Warns a former Pro user that an unsolved alarm no longer rings again. */
export function ProLapseNotice() {
  const { t } = useTranslation();
  const status = useAtomValue(subscriptionStatusAtom);
  const expiresAtMs = Date.parse(
    useAtomValue(entitlementAtom)?.expiresAt ?? "",
  );
  const requestPaywall = useSetAtom(paywallRequestAtom);
  const isRecent = useNowMs(HOUR_MS) < expiresAtMs + LAPSE_NOTICE_DURATION_MS;
  const isVisible =
    status === "unconfirmed" || (status === "lapsed" && isRecent);
  if (!isVisible) {
    return null;
  }
  return (
    <NoticeCard
      notices={[{ icon: "repeat-off", text: t(`alarms.withoutPro.${status}`) }]}
      onPress={() => requestPaywall({ feature: "returns" })}
    />
  );
}
