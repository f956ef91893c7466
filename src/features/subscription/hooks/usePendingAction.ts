import { useState } from "react";

/** Runs one store action at a time, and names the one that is pending. */
export function usePendingAction<Name extends string>() {
  const [pendingAction, setPendingAction] = useState<Name | null>(null);

  const runAction = async (name: Name, action: () => Promise<void>) => {
    if (pendingAction === null) {
      setPendingAction(name);
      await action();
      setPendingAction(null);
    }
  };

  return { pendingAction, runAction };
}
