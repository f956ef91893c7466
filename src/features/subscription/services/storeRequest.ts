import type { AppContext } from "../../../core/appContext";
import { SECOND_MS } from "../../../core/time/durations";
import { rejectAfterTimeout } from "../../../core/time/rejectAfterTimeout";

export const STORE_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with TimeoutError after STORE_TIMEOUT_MS. The request itself continues. */
export function waitForStore<Result>(
  { clock }: AppContext,
  request: Promise<Result>,
): Promise<Result> {
  return rejectAfterTimeout(clock, request, STORE_TIMEOUT_MS);
}
