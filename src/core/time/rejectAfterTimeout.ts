import type { Clock } from "../platform/dependencies";

export class TimeoutError extends Error {}

/** Rejects with TimeoutError if task is still pending after timeoutMs. The task continues. */
export function rejectAfterTimeout<Result>(
  clock: Clock,
  task: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimer(timeoutMs, () =>
      reject(new TimeoutError(`The task did not settle in ${timeoutMs} ms`)),
    );
    task.finally(cancelTimeout).then(resolve, reject);
  });
}
