import type { Entitlement } from "../../models/entitlement";

export interface Plan {
  /** Equals Entitlement.productId after a purchase. */
  id: string;
  period: "monthly" | "annual";
  /** Formatted by the store, in the user's currency. */
  price: string;
}

export type StoreEntitlement = Omit<Entitlement, "lastCheckedAt">;

export type PurchaseResult =
  | { status: "purchased"; entitlement: StoreEntitlement }
  | { status: "cancelled" };

/** Every method rejects when the store fails or cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  buy(planId: string): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  getEntitlement(): Promise<StoreEntitlement>;
  openManagement(): Promise<void>;
}
