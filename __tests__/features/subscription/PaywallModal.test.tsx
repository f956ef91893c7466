import { act, screen, within } from "@testing-library/react-native";

import type { FakePhone } from "../../../dev/fakes/FakePhone";
import {
  entitlementAtom,
  paywallRequestAtom,
} from "../../../src/atoms/subscription";
import { toastAtom } from "../../../src/atoms/toast";
import type { PurchaseResult } from "../../../src/core/platform/billing";
import { HOUR_MS } from "../../../src/core/time/durations";
import { PURCHASE_TIMEOUT_MS } from "../../../src/features/subscription/services/purchaseActions";
import { STORE_TIMEOUT_MS } from "../../../src/features/subscription/services/storeRequest";
import {
  advanceClock,
  pressControl,
  renderAlarms,
} from "../../support/appScreens";
import { getContext, solveSession } from "../../support/phone";

const PAYWALL_TITLE = "Fall asleep with Pro";

async function openPaywall(billing: Partial<FakePhone["billing"]> = {}) {
  const phone = await renderAlarms({ alarms: [{}] });
  const { store } = getContext(phone);
  const onUnlocked = jest.fn();
  Object.assign(phone.billing, billing);
  await act(async () =>
    store.set(paywallRequestAtom, { feature: "sleep", onUnlocked }),
  );
  return { phone, store, onUnlocked };
}

test("lists the tapped feature first", async () => {
  await openPaywall();

  const benefits = screen.UNSAFE_getAllByProps({ role: "listitem" });

  expect(within(benefits[0]).getByText("Eight sleep sounds")).toBeOnTheScreen();
});

test("shows both of the store's prices, with the annual plan selected", async () => {
  await openPaywall();

  expect(screen.getByRole("radio", { name: /\$29\.99/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /\$3\.99/ })).not.toBeChecked();
});

test("buys the selected plan", async () => {
  const { store } = await openPaywall();

  await pressControl(/Monthly/, "radio");
  await pressControl("Subscribe");

  expect(store.get(entitlementAtom)?.productId).toBe("pro_monthly");
});

test("closes with a confirmation after a purchase", async () => {
  await openPaywall();

  await pressControl("Subscribe");

  expect(await screen.findByText(/Welcome to Pro/)).toBeOnTheScreen();
  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
});

test("completes the tapped action after a purchase", async () => {
  const { onUnlocked } = await openPaywall();

  await pressControl("Subscribe");

  expect(onUnlocked).toHaveBeenCalledTimes(1);
});

test("completes the tapped action after a restore", async () => {
  const { phone, onUnlocked } = await openPaywall();
  phone.billing.subscribe();

  await pressControl("Restore purchases");

  expect(onUnlocked).toHaveBeenCalledTimes(1);
});

test("shows a toast when there is nothing to restore", async () => {
  const { onUnlocked } = await openPaywall();

  await pressControl("Restore purchases");

  expect(await screen.findByText(/No active subscription/)).toBeOnTheScreen();
  expect(onUnlocked).not.toHaveBeenCalled();
});

test("stays open without an error after a cancelled purchase", async () => {
  const { store } = await openPaywall({ purchaseOutcome: "cancel" });

  await pressControl("Subscribe");

  expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
  expect(store.get(toastAtom)).toBeNull();
});

test("shows a toast after a failed purchase", async () => {
  const { onUnlocked } = await openPaywall({ purchaseOutcome: "error" });

  await pressControl("Subscribe");

  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
  expect(onUnlocked).not.toHaveBeenCalled();
});

test("closes without completing the action", async () => {
  const { onUnlocked } = await openPaywall();

  await pressControl("Close");

  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
  expect(onUnlocked).not.toHaveBeenCalled();
});

test("loads the plans on Retry after the store was unavailable", async () => {
  const { phone } = await openPaywall({ isStoreAvailable: false });
  phone.billing.isStoreAvailable = true;

  await pressControl("Retry");

  expect(screen.getByText("$29.99")).toBeOnTheScreen();
});

test("disables Subscribe while the prices load", async () => {
  await openPaywall({ isUnresponsive: true });

  expect(screen.getByText("Getting prices")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
});

test("shows the store as unavailable when the prices time out", async () => {
  const { phone } = await openPaywall({ isUnresponsive: true });

  await advanceClock(phone, STORE_TIMEOUT_MS);

  expect(screen.getByText("The store isn’t available")).toBeOnTheScreen();
});

test("blocks a second purchase while one is pending", async () => {
  const { phone } = await openPaywall();
  phone.billing.isUnresponsive = true;

  await pressControl("Subscribe");

  expect(screen.getByRole("button", { name: /^Waiting/ })).toBeDisabled();
});

test("enables Subscribe again when a purchase times out", async () => {
  const { phone } = await openPaywall();
  phone.billing.isUnresponsive = true;
  await pressControl("Subscribe");

  await advanceClock(phone, PURCHASE_TIMEOUT_MS);

  expect(await screen.findByText(/hasn’t confirmed yet/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeEnabled();
});

test("completes a purchase that the store confirms after the timeout", async () => {
  const { phone, onUnlocked } = await openPaywall();
  let resolvePurchase: (result: PurchaseResult) => void = () => {};
  jest
    .spyOn(phone.billing, "buy")
    .mockReturnValue(new Promise((resolve) => (resolvePurchase = resolve)));
  await pressControl("Subscribe");
  await advanceClock(phone, PURCHASE_TIMEOUT_MS);

  await act(async () =>
    resolvePurchase({
      status: "purchased",
      entitlement: { isPro: true, productId: "pro_annual", expiresAt: null },
    }),
  );

  expect(onUnlocked).toHaveBeenCalledTimes(1);
});

test("does not reopen after an alarm session", async () => {
  const { phone } = await openPaywall();
  await advanceClock(phone, HOUR_MS);
  await act(() => solveSession(phone));

  await pressControl("Done");

  expect(await screen.findByLabelText("Settings")).toBeOnTheScreen();
  expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
});
