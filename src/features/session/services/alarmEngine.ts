import { sessionAtom } from "../../../atoms/alarms";
import { limitsAtom } from "../../../atoms/subscription";
import type { AppContext } from "../../../core/appContext";
import type { SystemEvent } from "../../../core/platform/dependencies";
import { refreshEntitlement } from "../../subscription/services/entitlement";
import { reconcileAlarms } from "./reconcileAlarms";
import { isSessionInProgress } from "./reduceSession";
import { hasUserTouchedRing, retryPlayer } from "./ringer";
import {
  applySessionEvent,
  closeSolvedSession,
  dispatchSessionEvent,
} from "./sessionActions";

/** Connects the alarm loop to the OS's events, and runs it for the launch. */
export async function startAlarmEngine(context: AppContext): Promise<void> {
  const { device, store } = context;
  device.subscribe((event) => handleSystemEvent(context, event));

  let isWindowEnabled: boolean | null = null;
  const syncSessionWindow = () => {
    const hasSession = store.get(sessionAtom) !== null;
    if (hasSession !== isWindowEnabled) {
      isWindowEnabled = hasSession;
      device.setSessionWindowEnabled(hasSession);
    }
  };
  store.sub(sessionAtom, syncSessionWindow);

  await reconcileAlarms(context);
  syncSessionWindow();
  await checkEntitlement(context);
}

async function handleSystemEvent(
  context: AppContext,
  event: SystemEvent,
): Promise<void> {
  switch (event) {
    case "enteredForeground":
      await reconcileAlarms(context, () => retryPlayer(context));
      return checkEntitlement(context);
    case "triggerDelivered":
    case "systemChanged":
      await reconcileAlarms(context);
      return checkEntitlement(context);
    case "enteredBackground":
      return handleBackground(context);
    case "ringSilenced":
      // On iOS the dismissed ring may belong to a session that does not exist yet.
      await reconcileAlarms(context);
      return dispatchSessionEvent(context, { type: "silenced" });
    case "sleepStopPressed":
      return;
  }
}

async function handleBackground(context: AppContext): Promise<void> {
  await reconcileAlarms(context, () => {
    // An activity also pauses while it launches over the lock screen, untouched.
    const hasUserLeft =
      isSessionInProgress(context.store.get(sessionAtom)) ||
      hasUserTouchedRing(context);
    if (hasUserLeft) {
      applySessionEvent(context, { type: "silenced" });
    }
  });
  await closeSolvedSession(context);
}

/** Runs outside the engine's lock, so that a slow store never delays a ring. */
async function checkEntitlement(context: AppContext): Promise<void> {
  const previousLimits = context.store.get(limitsAtom);
  await refreshEntitlement(context);
  if (context.store.get(limitsAtom) !== previousLimits) {
    await reconcileAlarms(context);
  }
}
