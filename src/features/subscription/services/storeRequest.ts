import type { AppContext } from "../../../core/appContext";
import { SECOND_MS } from "../../../core/time/durations";

export const STORE_TIMEOUT_MS = 15 * SECOND_MS;

export class StoreTimeoutError extends Error {}

/** Rejects if the request is still pending after timeoutMs. The request itself continues. */
export function waitForStore<Result>(
  { clock }: AppContext,
  request: Promise<Result>,
  timeoutMs = STORE_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimer(timeoutMs, () =>
      reject(new StoreTimeoutError(`No store response in ${timeoutMs} ms`)),
    );
    request.then(resolve, reject).finally(cancelTimeout);
  });
}
