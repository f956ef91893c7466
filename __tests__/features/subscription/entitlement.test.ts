import type { FakePhone } from "../../../dev/fakes/FakePhone";
import { limitsAtom } from "../../../src/atoms/subscription";
import type { StoreEntitlement } from "../../../src/core/platform/billing";
import { DAY_MS } from "../../../src/core/time/durations";
import {
  getEntitlementLimits,
  refreshEntitlement,
} from "../../../src/features/subscription/services/entitlement";
import { buyPlan } from "../../../src/features/subscription/services/purchaseActions";
import { STORE_TIMEOUT_MS } from "../../../src/features/subscription/services/storeRequest";
import {
  type Entitlement,
  FREE_LIMITS,
  PRO_LIMITS,
} from "../../../src/models/entitlement";
import { createUserPhone, getContext } from "../../support/phone";

const CHECKED_AT_MS = Date.parse("2027-01-11T06:00:00Z");

function buildEntitlement(fields: Partial<Entitlement> = {}): Entitlement {
  return {
    isPro: true,
    productId: "pro_annual",
    expiresAt: "2028-01-11T06:00:00Z",
    lastCheckedAt: new Date(CHECKED_AT_MS).toISOString(),
    ...fields,
  };
}

function getLimits(phone: FakePhone) {
  return getContext(phone).store.get(limitsAtom);
}

async function relaunchAfter(phone: FakePhone, durationMs: number) {
  phone.forceQuit();
  await phone.clock.advanceBy(durationMs);
  await phone.openApp();
}

describe("getEntitlementLimits", () => {
  test.each([
    ["exactly 7 days after the check", 7 * DAY_MS, PRO_LIMITS],
    ["1 ms past 7 days", 7 * DAY_MS + 1, FREE_LIMITS],
    ["after the clock moved back a day", -DAY_MS, PRO_LIMITS],
    ["when lastCheckedAt is a year in the future", -365 * DAY_MS, FREE_LIMITS],
  ])("applies the cache lifetime %s", (_, ageMs, expectedLimits) => {
    const nowMs = CHECKED_AT_MS + ageMs;

    expect(getEntitlementLimits(buildEntitlement(), nowMs)).toBe(
      expectedLimits,
    );
  });

  test("trusts the cache past expiresAt, since the store may have renewed", () => {
    const entitlement = buildEntitlement({ expiresAt: "2027-01-12T00:00:00Z" });

    expect(getEntitlementLimits(entitlement, CHECKED_AT_MS + 3 * DAY_MS)).toBe(
      PRO_LIMITS,
    );
  });

  test.each([
    ["no entitlement", null],
    ["a lapsed entitlement", buildEntitlement({ isPro: false })],
    ["an invalid lastCheckedAt", buildEntitlement({ lastCheckedAt: "x" })],
  ])("returns the free limits for %s", (_, entitlement) => {
    expect(getEntitlementLimits(entitlement, CHECKED_AT_MS)).toBe(FREE_LIMITS);
  });
});

describe("while the store is unreachable", () => {
  async function createOfflineProPhone() {
    const phone = await createUserPhone({ isPro: true });
    phone.billing.isStoreAvailable = false;
    return phone;
  }

  test("keeps Pro across a relaunch on the seventh day", async () => {
    const phone = await createOfflineProPhone();

    await relaunchAfter(phone, 7 * DAY_MS);

    expect(getLimits(phone)).toBe(PRO_LIMITS);
  });

  test("does not extend the 7-day cache lifetime with a failed check", async () => {
    const phone = await createOfflineProPhone();
    await relaunchAfter(phone, 6 * DAY_MS);

    await relaunchAfter(phone, 2 * DAY_MS);

    expect(getLimits(phone)).toBe(FREE_LIMITS);
  });

  test("ends Pro in a process that keeps running", async () => {
    const phone = await createOfflineProPhone();

    await phone.clock.advanceBy(8 * DAY_MS);

    expect(getLimits(phone)).toBe(FREE_LIMITS);
  });

  test("resumes Pro once the store responds again", async () => {
    const phone = await createOfflineProPhone();
    await relaunchAfter(phone, 8 * DAY_MS);

    phone.billing.isStoreAvailable = true;
    await phone.device.emit("enteredForeground");

    expect(getLimits(phone)).toBe(PRO_LIMITS);
  });

  test("treats a corrupt cache as free", async () => {
    const phone = await createOfflineProPhone();
    phone.keyValueStore.values.set("entitlement", '{"isPro":true');

    await relaunchAfter(phone, 0);

    expect(getLimits(phone)).toBe(FREE_LIMITS);
  });
});

test.each(["enteredForeground", "triggerDelivered", "systemChanged"] as const)(
  "applies a lapse on %s",
  async (event) => {
    const phone = await createUserPhone({ isPro: true });
    phone.billing.lapse();

    await phone.device.emit(event);

    expect(getLimits(phone)).toBe(FREE_LIMITS);
  },
);

test("applies a lapse at launch", async () => {
  const phone = await createUserPhone({ isPro: true });
  phone.billing.lapse();

  await relaunchAfter(phone, 0);

  expect(getLimits(phone)).toBe(FREE_LIMITS);
});

test("restarts the 7-day cache lifetime with each successful check", async () => {
  const phone = await createUserPhone({ isPro: true });
  await relaunchAfter(phone, 6 * DAY_MS);
  phone.billing.isStoreAvailable = false;

  await relaunchAfter(phone, 6 * DAY_MS);

  expect(getLimits(phone)).toBe(PRO_LIMITS);
});

test("keeps Pro when the check times out", async () => {
  const phone = await createUserPhone({ isPro: true });
  phone.billing.isUnresponsive = true;

  const check = refreshEntitlement(getContext(phone));
  await phone.clock.advanceBy(STORE_TIMEOUT_MS);
  await check;

  expect(getLimits(phone)).toBe(PRO_LIMITS);
});

test("keeps a purchase that completes during a slow check", async () => {
  const phone = await createUserPhone();
  let resolveCheck: (entitlement: StoreEntitlement) => void = () => {};
  jest
    .spyOn(phone.billing, "getEntitlement")
    .mockReturnValueOnce(new Promise((resolve) => (resolveCheck = resolve)));
  const check = refreshEntitlement(getContext(phone));
  await buyPlan(getContext(phone), "pro_annual");

  resolveCheck({ isPro: false, productId: null, expiresAt: null });
  await check;

  expect(getLimits(phone)).toBe(PRO_LIMITS);
});

test("activates a purchase that cannot be cached", async () => {
  const phone = await createUserPhone();
  phone.keyValueStore.isReadOnly = true;

  await buyPlan(getContext(phone), "pro_annual");

  expect(getLimits(phone)).toBe(PRO_LIMITS);
});
