import { AppState } from "react-native";

import type { CrashReporter, Device, SystemEvent } from "../dependencies";

export interface SystemEvents extends Pick<Device, "subscribe"> {
  /** Resolves once every listener has settled. Never rejects. */
  emit(event: SystemEvent): Promise<void>;
}

export function createSystemEvents(crashReporter: CrashReporter): SystemEvents {
  const listeners = new Set<(event: SystemEvent) => Promise<void>>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async emit(event) {
      await Promise.all(
        [...listeners].map(async (listener) => {
          try {
            await listener(event);
          } catch (error) {
            crashReporter.reportError(error, event);
          }
        }),
      );
    },
  };
}

export function isInForeground(): boolean {
  const state = AppState.currentState;
  return state === "active" || state === "inactive";
}

/** Emits only real transitions: iOS also reports "active" to "inactive" and back. */
export function forwardAppState(emit: SystemEvents["emit"]): void {
  let wasInForeground = isInForeground();
  AppState.addEventListener("change", () => {
    if (isInForeground() !== wasInForeground) {
      wasInForeground = !wasInForeground;
      void emit(wasInForeground ? "enteredForeground" : "enteredBackground");
    }
  });
}
