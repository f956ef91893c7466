import type { AppContext } from "./appContext";

/**
 * Runs a task whose failure must not stop its caller. If the task fails, the
 * error is reported under the operation's name and the result is undefined.
 */
export async function runReported<Result>(
  { crashReporter }: AppContext,
  operation: string,
  task: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await task();
  } catch (error) {
    crashReporter.reportError(error, operation);
    return undefined;
  }
}
