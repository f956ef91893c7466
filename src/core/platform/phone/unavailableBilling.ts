import type { Billing } from "../billing";

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error("The store is unavailable."));
}

/** The release Billing: no store integration is linked. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
  openManagement: rejectAsUnavailable,
};
