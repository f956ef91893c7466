import { toastAtom } from "../../../atoms/toast";
import type { AppContext } from "../../../core/appContext";
import type { StoreEntitlement } from "../../../core/platform/billing";
import { MINUTE_MS } from "../../../core/time/durations";
import {
  rejectAfterTimeout,
  TimeoutError,
} from "../../../core/time/rejectAfterTimeout";
import { reconcileAlarms } from "../../session/services/reconcileAlarms";
import { cacheEntitlement } from "./entitlement";
import { waitForStore } from "./storeRequest";

// No action rejects: each shows its outcome in a toast. A store response that
// arrives after the timeout is still applied.

/** Longer than STORE_TIMEOUT_MS, because the user confirms in the store's own dialog. */
export const PURCHASE_TIMEOUT_MS = 2 * MINUTE_MS;

type Outcome =
  | "purchased"
  | "purchaseFailed"
  | "purchasePending"
  | "restored"
  | "nothingToRestore"
  | "storeUnavailable";

export async function buyPlan(
  context: AppContext,
  planId: string,
): Promise<void> {
  clearOutcome(context);
  const purchase = context.billing.buy(planId).then(async (result) => {
    if (result.status === "purchased") {
      const { entitlement } = result;
      showOutcome(context, entitlement.isPro ? "purchased" : "purchasePending");
      await applyEntitlement(context, entitlement);
    }
  });
  await rejectAfterTimeout(context.clock, purchase, PURCHASE_TIMEOUT_MS).catch(
    (error) =>
      showOutcome(
        context,
        error instanceof TimeoutError ? "purchasePending" : "purchaseFailed",
      ),
  );
}

export async function restorePurchases(context: AppContext): Promise<void> {
  clearOutcome(context);
  const restoration = context.billing.restore().then((entitlement) => {
    showOutcome(context, entitlement.isPro ? "restored" : "nothingToRestore");
    return applyEntitlement(context, entitlement);
  });
  await waitForStore(context, restoration).catch(() =>
    showOutcome(context, "storeUnavailable"),
  );
}

export async function openSubscriptionManagement(
  context: AppContext,
): Promise<void> {
  await waitForStore(context, context.billing.openManagement()).catch(() =>
    showOutcome(context, "storeUnavailable"),
  );
}

async function applyEntitlement(
  context: AppContext,
  entitlement: StoreEntitlement,
): Promise<void> {
  await cacheEntitlement(context, entitlement);
  await reconcileAlarms(context);
}

function clearOutcome({ store }: AppContext): void {
  store.set(toastAtom, null);
}

function showOutcome({ i18n, store }: AppContext, outcome: Outcome): void {
  store.set(toastAtom, { text: i18n.t(`subscription.outcomes.${outcome}`) });
}
