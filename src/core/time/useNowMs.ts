import { useEffect, useReducer } from "react";

import { useAppContext } from "../appContext";

/**
 * Returns the current time, and re-renders on every multiple of intervalMs and on
 * every system event. Call it in a leaf component, so that no list re-renders.
 */
export function useNowMs(intervalMs: number): number {
  const { clock, device } = useAppContext();
  const [tickCount, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => clock.startTimer(intervalMs - (clock.getNowMs() % intervalMs), tick),
    [clock, intervalMs, tickCount],
  );
  useEffect(() => device.subscribe(async () => tick()), [device]);

  return clock.getNowMs();
}
