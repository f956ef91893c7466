import type { AppContext } from "../appContext";
import { SECOND_MS } from "../time/durations";
import { DownloadError } from "./downloadError";

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Runs a request that is aborted after REQUEST_TIMEOUT_MS. A transfer that calls
 * restartTimeout as its bytes arrive times out only when it stalls.
 */
export async function runRequest<Result>(
  { clock, networkMonitor }: AppContext,
  send: (signal: AbortSignal, restartTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (!(await networkMonitor.isOnline())) {
    throw new DownloadError("offline", "The device has no network connection");
  }
  const controller = new AbortController();
  const startTimeout = () =>
    clock.startTimer(REQUEST_TIMEOUT_MS, () => controller.abort());
  let cancelTimeout = startTimeout();

  try {
    return await send(controller.signal, () => {
      cancelTimeout();
      cancelTimeout = startTimeout();
    });
  } catch (error) {
    if (controller.signal.aborted) {
      throw new DownloadError(
        "timeout",
        `No response in ${REQUEST_TIMEOUT_MS} ms`,
      );
    }
    // A body that is not valid JSON fails with SyntaxError.
    const failure =
      (error as Error).name === "SyntaxError" ? "invalid" : "server";
    throw new DownloadError(failure, `The request failed: ${error}`);
  } finally {
    cancelTimeout();
  }
}
