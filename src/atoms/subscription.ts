import { atom } from "jotai";

import {
  type Entitlement,
  type EntitlementLimits,
  FREE_LIMITS,
  type ProFeature,
} from "../models/entitlement";

export const entitlementAtom = atom<Entitlement | null>(null);

/** The result of getEntitlementLimits, refreshed on every reconciliation. */
export const limitsAtom = atom<EntitlementLimits>(FREE_LIMITS);

export interface PaywallRequest {
  /** Null when the user opened the paywall itself, not a locked feature. */
  feature: ProFeature | null;
  /** Completes the action that the user tapped, once Pro is active. */
  onUnlocked?: () => void;
}

/** Setting a request opens the paywall. */
export const paywallRequestAtom = atom<PaywallRequest | null>(null);
