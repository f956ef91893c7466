import { useIsFocused } from "@react-navigation/native";
import { useCallback } from "react";

import { useAppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { useLoadedValue } from "../../../core/useLoadedValue";
import { loadProgress } from "../services/loadProgress";

/** Reloads on focus, and when today or month changes. The default month is today's. */
export function useProgress(today: string, month?: string) {
  const context = useAppContext();
  const load = useCallback(
    () =>
      runReported(context, "load progress", () =>
        loadProgress(context, today, month),
      ),
    [context, today, month],
  );
  return useLoadedValue(load, useIsFocused());
}
