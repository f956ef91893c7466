import { atom } from "jotai";

import { sessionAtom } from "../../../atoms/alarms";
import { limitsAtom } from "../../../atoms/subscription";
import type { AppContext } from "../../../core/appContext";
import type { SystemEvent } from "../../../core/platform/dependencies";
import { SECOND_MS } from "../../../core/time/durations";
import { refreshEntitlement } from "../../subscription/services/entitlement";
import { reconcileAlarms } from "./reconcileAlarms";
import { isSessionInProgress } from "./reduceSession";
import { hasUserTouchedRing, retryPlayer } from "./ringer";
import {
  applySessionEvent,
  closeSolvedSession,
  dispatchSessionEvent,
} from "./sessionActions";

/** Android reports one press of the power key twice, at most this far apart. */
const POWER_KEY_WINDOW_MS = 2 * SECOND_MS;

/** When the user last silenced a session by leaving the app. */
const leftAtMsAtom = atom(-Infinity);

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
      return handleSilence(context);
    case "networkReconnected":
      return checkEntitlement(context);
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
      context.store.set(leftAtMsAtom, context.clock.getNowMs());
    }
  });
  await closeSolvedSession(context);
}

async function handleSilence(context: AppContext): Promise<void> {
  // On iOS the dismissed ring may belong to a session that does not exist yet.
  await reconcileAlarms(context);
  // Leaving can start a deferred alarm, which the same key press must not silence.
  const elapsedMs = context.clock.getNowMs() - context.store.get(leftAtMsAtom);
  if (Math.abs(elapsedMs) > POWER_KEY_WINDOW_MS) {
    await dispatchSessionEvent(context, { type: "silenced" });
  }
}

/** Runs outside the engine's lock, so that a slow store never delays a ring. */
async function checkEntitlement(context: AppContext): Promise<void> {
  const previousLimits = context.store.get(limitsAtom);
  await refreshEntitlement(context);
  if (context.store.get(limitsAtom) !== previousLimits) {
    await reconcileAlarms(context);
  }
}
