import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { SECOND_MS } from "../../../core/time/durations";

export const ENGINE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Rejects if the task is still pending after ENGINE_TIMEOUT_MS. Under the engine's
 * lock, a native call that never settles would otherwise block every answer.
 */
export function withTimeout<Result>(
  { clock }: AppContext,
  task: Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimer(ENGINE_TIMEOUT_MS, () =>
      reject(new Error(`The task did not settle in ${ENGINE_TIMEOUT_MS} ms`)),
    );
    task.finally(cancelTimeout).then(resolve, reject);
  });
}

/** Like runReported, and a timeout is one more failure. */
export function runWithTimeout<Result>(
  context: AppContext,
  operation: string,
  task: () => Promise<Result>,
): Promise<Result | undefined> {
  return runReported(context, operation, () => withTimeout(context, task()));
}
