import { ringChecksAtom } from "../../../atoms/device";
import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";

/** Fills ringChecksAtom now, and again on every return to the foreground. */
export function startRingChecks(context: AppContext): Promise<void> {
  context.device.subscribe(async (event) => {
    if (event === "enteredForeground") {
      await refreshRingChecks(context);
    }
  });
  return refreshRingChecks(context);
}

/** Never rejects: a failure is reported, and the previous checks stay. */
export async function refreshRingChecks(context: AppContext): Promise<void> {
  await runReported(context, "refreshRingChecks", async () => {
    context.store.set(
      ringChecksAtom,
      await context.permissions.getRingChecks(),
    );
  });
}
