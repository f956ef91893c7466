import { atom } from "jotai";

import {
  type Entitlement,
  type EntitlementLimits,
  FREE_LIMITS,
  PRO_LIMITS,
  type ProFeature,
} from "../models/entitlement";

export const entitlementAtom = atom<Entitlement | null>(null);

/** The result of getEntitlementLimits, refreshed on every reconciliation. */
export const limitsAtom = atom<EntitlementLimits>(FREE_LIMITS);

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

export interface PaywallRequest {
  /** Null when the user opened the paywall itself, not a locked feature. */
  feature: ProFeature | null;
  /** Completes the action that the user tapped, once Pro is active. */
  onUnlocked?: () => void;
}

/** Setting a request opens the paywall. */
export const paywallRequestAtom = atom<PaywallRequest | null>(null);
