import { runRequest } from "../../../src/core/api/runRequest";
import { createPhone } from "../../support/phone";

/** Starts a request that ends only when it is aborted. */
async function startStalledRequest() {
  const phone = await createPhone();
  const context = await phone.openApp();
  phone.isOnline = true;
  return new Promise<{
    clock: typeof phone.clock;
    signal: AbortSignal;
    restartTimeout: () => void;
    error: Promise<unknown>;
  }>((resolve) => {
    const error: Promise<unknown> = runRequest(
      context,
      (signal, restartTimeout) =>
        new Promise((_, reject) => {
          signal.addEventListener("abort", reject);
          resolve({ clock: phone.clock, signal, restartTimeout, error });
        }),
    ).catch((reason) => reason);
  });
}

test("does not abort before 15 s", async () => {
  const { clock, signal } = await startStalledRequest();

  await clock.advanceBy(14_999);

  expect(signal.aborted).toBe(false);
});

test("rejects with a timeout after 15 s", async () => {
  const { clock, error } = await startStalledRequest();

  await clock.advanceBy(15_000);

  expect(await error).toMatchObject({ failure: "timeout" });
});

test("does not abort a slow transfer whose bytes keep arriving", async () => {
  const { clock, signal, restartTimeout } = await startStalledRequest();

  await clock.advanceBy(10_000);
  restartTimeout();
  await clock.advanceBy(10_000);

  expect(signal.aborted).toBe(false);
});
