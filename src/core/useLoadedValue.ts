import { useCallback, useEffect, useState } from "react";

export type LoadState<Value> =
  | { status: "loading" | "failed"; value?: undefined }
  | { status: "ready"; value: Value };

/**
 * Calls load whenever its identity changes, so it must be memoized. A result of
 * undefined is a failure, as from runReported. The previous value stays during a
 * reload, and nothing loads while isEnabled is false.
 */
export function useLoadedValue<Value>(
  load: () => Promise<Value | undefined>,
  isEnabled = true,
): LoadState<Value> & { retry: () => void } {
  const [state, setState] = useState<LoadState<Value>>({ status: "loading" });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let isCurrent = true;
    void load().then((value) => {
      if (isCurrent) {
        setState(
          value === undefined
            ? { status: "failed" }
            : { status: "ready", value },
        );
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [load, isEnabled, retryCount]);

  const retry = useCallback(() => {
    setState({ status: "loading" });
    setRetryCount((count) => count + 1);
  }, []);

  return { ...state, retry };
}
