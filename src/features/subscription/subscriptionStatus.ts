import { atom } from "jotai";

import { entitlementAtom, limitsAtom } from "../../atoms/subscription";
import { PRO_LIMITS } from "../../models/entitlement";

/** "unconfirmed" is a cached subscription that is too old to be trusted. */
type SubscriptionStatus = "free" | "active" | "unconfirmed" | "lapsed";

/** For display only. Features read limitsAtom. */
export const subscriptionStatusAtom = atom((get): SubscriptionStatus => {
  const entitlement = get(entitlementAtom);
  if (get(limitsAtom) === PRO_LIMITS) {
    return "active";
  }
  if (entitlement?.isPro) {
    return "unconfirmed";
  }
  return entitlement?.productId ? "lapsed" : "free";
});
