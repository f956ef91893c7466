/** Concurrent calls with the same key share one run of task. pendingTasks holds the runs. */
export function runDeduplicated<Key, Result>(
  pendingTasks: Map<Key, Promise<Result>>,
  key: Key,
  task: () => Promise<Result>,
): Promise<Result> {
  const pendingTask =
    pendingTasks.get(key) ?? task().finally(() => pendingTasks.delete(key));
  pendingTasks.set(key, pendingTask);
  return pendingTask;
}
