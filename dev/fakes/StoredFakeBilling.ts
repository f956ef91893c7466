import type {
  PurchaseResult,
  StoreEntitlement,
} from "../../src/core/platform/billing";
import type { AppDependencies } from "../../src/core/platform/dependencies";
import { FakeBilling } from "./FakeBilling";

const SUBSCRIPTION_KEY = "fakeSubscription";

/** Keeps a purchase across restarts of a debug build, as a store would. */
export class StoredFakeBilling extends FakeBilling {
  constructor(
    private readonly dependencies: Pick<
      AppDependencies,
      "clock" | "keyValueStore"
    >,
  ) {
    super(dependencies.clock);
  }

  async buy(planId: string): Promise<PurchaseResult> {
    const result = await super.buy(planId);
    await this.dependencies.keyValueStore.setItem(
      SUBSCRIPTION_KEY,
      JSON.stringify(this.subscription),
    );
    return result;
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    const json =
      await this.dependencies.keyValueStore.getItem(SUBSCRIPTION_KEY);
    this.subscription ??= JSON.parse(json ?? "null");
    return super.getEntitlement();
  }
}
