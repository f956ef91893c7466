import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { SECOND_MS } from "../../../core/time/durations";
import { rejectAfterTimeout } from "../../../core/time/rejectAfterTimeout";

export const ENGINE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Rejects if the task is still pending after ENGINE_TIMEOUT_MS. Under the engine's
 * lock, a native call that never settles would otherwise block every answer.
 */
export function withTimeout<Result>(
  { clock }: AppContext,
  task: Promise<Result>,
): Promise<Result> {
  return rejectAfterTimeout(clock, task, ENGINE_TIMEOUT_MS);
}

/** Like runReported, and a timeout is one more failure. */
export function runWithTimeout<Result>(
  context: AppContext,
  operation: string,
  task: () => Promise<Result>,
): Promise<Result | undefined> {
  return runReported(context, operation, () => withTimeout(context, task()));
}
