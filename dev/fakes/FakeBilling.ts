import type {
  Billing,
  Plan,
  PurchaseResult,
  StoreEntitlement,
} from "../../src/core/platform/billing";
import type { Clock } from "../../src/core/platform/dependencies";
import { DAY_MS } from "../../src/core/time/durations";
import { toIsoString } from "../../src/core/time/localTime";

const PLANS: Plan[] = [
  { id: "pro_annual", period: "annual", price: "$29.99" },
  { id: "pro_monthly", period: "monthly", price: "$3.99" },
];

const PERIOD_DURATIONS_MS = { annual: 365 * DAY_MS, monthly: 30 * DAY_MS };

export class FakeBilling implements Billing {
  purchaseOutcome: "success" | "cancel" | "error" = "success";
  isStoreAvailable = true;
  /** While true, no call settles. */
  isUnresponsive = false;
  managementOpenCount = 0;
  subscription: { productId: string; expiresAtMs: number } | null = null;

  constructor(private readonly clock: Pick<Clock, "getNowMs">) {}

  subscribe(planId = "pro_annual"): void {
    const plan = PLANS.find(({ id }) => id === planId);
    if (plan === undefined) {
      throw new Error(`Unknown planId "${planId}"`);
    }
    const expiresAtMs =
      this.clock.getNowMs() + PERIOD_DURATIONS_MS[plan.period];
    this.subscription = { productId: plan.id, expiresAtMs };
  }

  lapse(): void {
    if (this.subscription !== null) {
      this.subscription.expiresAtMs = this.clock.getNowMs();
    }
  }

  async getPlans(): Promise<Plan[]> {
    await this.connect();
    return PLANS;
  }

  async buy(planId: string): Promise<PurchaseResult> {
    await this.connect();
    if (this.purchaseOutcome === "error") {
      throw new Error(`The purchase of planId "${planId}" was declined`);
    }
    if (this.purchaseOutcome === "cancel") {
      return { status: "cancelled" };
    }
    this.subscribe(planId);
    return { status: "purchased", entitlement: await this.getEntitlement() };
  }

  restore(): Promise<StoreEntitlement> {
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.connect();
    if (this.subscription === null) {
      return { isPro: false, productId: null, expiresAt: null };
    }
    const { productId, expiresAtMs } = this.subscription;
    const isPro = expiresAtMs > this.clock.getNowMs();
    return { isPro, productId, expiresAt: toIsoString(expiresAtMs) };
  }

  async openManagement(): Promise<void> {
    await this.connect();
    this.managementOpenCount += 1;
  }

  private async connect(): Promise<void> {
    if (this.isUnresponsive) {
      await new Promise(() => {});
    }
    if (!this.isStoreAvailable) {
      throw new Error("The store is unavailable");
    }
  }
}
