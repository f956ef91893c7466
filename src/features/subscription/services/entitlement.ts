import * as d from "decoders";

import { entitlementAtom, limitsAtom } from "../../../atoms/subscription";
import type { AppContext } from "../../../core/appContext";
import type { StoreEntitlement } from "../../../core/platform/billing";
import { runReported } from "../../../core/runReported";
import { readStoredValue, writeStoredValue } from "../../../core/storedValue";
import { DAY_MS } from "../../../core/time/durations";
import { toIsoString } from "../../../core/time/localTime";
import {
  type Entitlement,
  type EntitlementLimits,
  FREE_LIMITS,
  PRO_LIMITS,
} from "../../../models/entitlement";
import { waitForStore } from "./storeRequest";

const ENTITLEMENT_KEY = "entitlement";
const CACHE_LIFETIME_MS = 7 * DAY_MS;

const entitlementSchema = d.object({
  isPro: d.boolean,
  productId: d.nullable(d.string),
  expiresAt: d.nullable(d.string),
  lastCheckedAt: d.string,
});

export function getEntitlementLimits(
  entitlement: Entitlement | null,
  nowMs: number,
): EntitlementLimits {
  // The absolute age keeps a lastCheckedAt in the future from extending the cache.
  const isTrustedPro =
    entitlement?.isPro &&
    Math.abs(nowMs - Date.parse(entitlement.lastCheckedAt)) <=
      CACHE_LIFETIME_MS;
  return isTrustedPro ? PRO_LIMITS : FREE_LIMITS;
}

export function refreshLimits({ clock, store }: AppContext): void {
  const entitlement = store.get(entitlementAtom);
  store.set(limitsAtom, getEntitlementLimits(entitlement, clock.getNowMs()));
}

export async function loadEntitlement(context: AppContext): Promise<void> {
  const entitlement = await readStoredValue(
    context,
    ENTITLEMENT_KEY,
    entitlementSchema,
  );
  context.store.set(entitlementAtom, entitlement ?? null);
  refreshLimits(context);
}

/** Replaces the cache with an answer from the store. */
export async function cacheEntitlement(
  context: AppContext,
  storeEntitlement: StoreEntitlement,
): Promise<void> {
  const lastCheckedAt = toIsoString(context.clock.getNowMs());
  const entitlement = { ...storeEntitlement, lastCheckedAt };
  context.store.set(entitlementAtom, entitlement);
  refreshLimits(context);
  await runReported(context, "write entitlement", () =>
    writeStoredValue(context, ENTITLEMENT_KEY, entitlement),
  );
}

/** A failed check is normal offline, and leaves the cache as it is. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const { billing, store } = context;
  const cachedEntitlement = store.get(entitlementAtom);
  const entitlement = await waitForStore(
    context,
    billing.getEntitlement(),
  ).catch(() => null);
  // A purchase that completed during the check is newer than the check's result.
  const isSuperseded = store.get(entitlementAtom) !== cachedEntitlement;
  if (entitlement !== null && !isSuperseded) {
    await cacheEntitlement(context, entitlement);
  }
}
