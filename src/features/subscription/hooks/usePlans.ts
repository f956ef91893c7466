import { useCallback } from "react";

import { useAppContext } from "../../../core/appContext";
import { useLoadedValue } from "../../../core/useLoadedValue";
import { waitForStore } from "../services/storeRequest";

/** Fails if the store is unreachable, does not respond, or offers no plan. */
export function usePlans() {
  const context = useAppContext();
  const loadPlans = useCallback(async () => {
    const plans = await waitForStore(context, context.billing.getPlans()).catch(
      () => [],
    );
    return plans.length > 0 ? plans : undefined;
  }, [context]);
  return useLoadedValue(loadPlans);
}
