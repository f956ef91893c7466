import { atom } from "jotai";

import { sessionAtom } from "../../../atoms/alarms";
import type { AppContext } from "../../../core/appContext";
import type {
  Playback,
  Unsubscribe,
} from "../../../core/platform/dependencies";
import type { SchedulerKind } from "../../../core/platform/triggerScheduler";
import { SECOND_MS } from "../../../core/time/durations";
import { type AlarmSession, isSessionAudible } from "../../../models/session";
import type { RingActivity } from "./getDueSessionEvent";
import { isSessionInProgress } from "./reduceSession";
import { runWithTimeout, withTimeout } from "./withTimeout";

const FULL_VOLUME = 1;
const DUCKED_VOLUME = 0.25;
const DUCKING_DURATION_MS = 20 * SECOND_MS;

/** One ring of a session, from its start until it is silenced or solved. */
interface Ring {
  key: string;
  startedAtMs: number;
  lastTouchMs: number | null;
  /** Null while the app's player is not playing. */
  playback: Playback | null;
  /** True while the ring notification sounds in place of the player. */
  hasFallback: boolean;
  cancelDuckingTimer: Unsubscribe | null;
}

const ringAtom = atom<Ring | null>(null);

export function isPlayerRinging({ store }: AppContext): boolean {
  return Boolean(store.get(ringAtom)?.playback);
}

/** Whether the app makes its own sound, so that a delivered trigger can stop. */
export function hasTakenOverRing(context: AppContext): boolean {
  return (
    isPlayerRinging(context) ||
    Boolean(context.store.get(ringAtom)?.hasFallback)
  );
}

/** AlarmKit rings at the alarm volume, and the player at the media volume, which may be low. */
export function isAlarmKitPreferred(
  { device }: AppContext,
  schedulerKind: SchedulerKind,
): boolean {
  return schedulerKind === "alarmKit" && !device.isInForeground();
}

export function hasUserTouchedRing({ store }: AppContext): boolean {
  return Boolean(store.get(ringAtom)?.lastTouchMs);
}

export function getRingActivity(context: AppContext): RingActivity | null {
  const ring = context.store.get(ringAtom);
  return (
    ring && {
      isHandledByApp:
        isPlayerRinging(context) || context.device.isInForeground(),
      lastActivityMs: ring.lastTouchMs ?? ring.startedAtMs,
    }
  );
}

/** Starts or stops the sound, the vibration and the notification to match the session. */
export async function syncRing(
  context: AppContext,
  session: AlarmSession | null,
): Promise<void> {
  const { clock, device, notifier, store } = context;
  const previousRing = store.get(ringAtom);
  const key =
    session && isSessionAudible(session)
      ? `${session.id}/${session.returns}`
      : null;
  if (key === (previousRing?.key ?? null)) {
    return;
  }
  previousRing?.cancelDuckingTimer?.();
  previousRing?.playback?.stop();
  device.setRingActive(key !== null);
  device.setRingVibrationEnabled(key !== null);

  if (session === null || key === null) {
    store.set(ringAtom, null);
    await runWithTimeout(context, "hide ring", () => notifier.hideRing());
    return;
  }
  const ring: Ring = {
    key,
    startedAtMs: clock.getNowMs(),
    lastTouchMs: null,
    playback: null,
    hasFallback: false,
    cancelDuckingTimer: null,
  };
  store.set(ringAtom, ring);
  await startSound(context, session, ring);
}

/** The player may be allowed to start now that the app is in the foreground. */
export async function retryPlayer(context: AppContext): Promise<void> {
  const ring = context.store.get(ringAtom);
  const session = context.store.get(sessionAtom);
  if (session !== null && ring?.playback === null) {
    await startSound(context, session, ring);
  }
}

/** Lowers the ring while the user works on the lesson or the challenge. */
export function registerTouch(context: AppContext): void {
  const { clock, store } = context;
  const ring = store.get(ringAtom);
  if (ring === null) {
    return;
  }
  ring.lastTouchMs = clock.getNowMs();
  if (isSessionInProgress(store.get(sessionAtom))) {
    setDucked(context, ring, true);
    ring.cancelDuckingTimer?.();
    ring.cancelDuckingTimer = clock.startTimer(DUCKING_DURATION_MS, () =>
      setDucked(context, ring, false),
    );
  }
}

function setDucked(
  { device }: AppContext,
  ring: Ring,
  isDucked: boolean,
): void {
  ring.playback?.setVolume(isDucked ? DUCKED_VOLUME : FULL_VOLUME);
  device.setRingVibrationEnabled(!isDucked);
}

async function startSound(
  context: AppContext,
  session: AlarmSession,
  ring: Ring,
): Promise<void> {
  const { audioPlayer, crashReporter, device, triggerScheduler } = context;
  if (isAlarmKitPreferred(context, await triggerScheduler.getKind())) {
    const alertIds = await runWithTimeout(context, "list alerts", () =>
      triggerScheduler.getDeliveredTriggerIds(),
    );
    if (!alertIds?.length) {
      ring.hasFallback = await showRingNotification(context, session, true);
    }
    return;
  }
  const startFallback = async (error: unknown) => {
    crashReporter.reportError(error, "play ring");
    ring.playback?.stop();
    ring.playback = null;
    if (context.store.get(ringAtom) === ring) {
      ring.hasFallback = await showRingNotification(context, session, true);
    }
  };

  const isProcessKeptAlive = await showRingNotification(
    context,
    session,
    false,
  );
  if (!isProcessKeptAlive && !device.isInForeground()) {
    // The OS could mute or kill a background player at any moment.
    ring.hasFallback = await showRingNotification(context, session, true);
    return;
  }
  const pendingPlayback = audioPlayer.playRingSound(session.sound, {
    volume: FULL_VOLUME,
    onError: startFallback,
  });
  try {
    ring.playback = await withTimeout(context, pendingPlayback);
    ring.hasFallback = false;
  } catch (error) {
    // Nothing else would stop a sound that starts after the timeout.
    pendingPlayback.then(
      (playback) => playback.stop(),
      () => {},
    );
    await startFallback(error);
  }
}

/** Resolves with whether the notification is shown. */
async function showRingNotification(
  context: AppContext,
  { label, sound }: AlarmSession,
  hasSound: boolean,
): Promise<boolean> {
  const { i18n, notifier } = context;
  const text = {
    title: label || i18n.t("session.notification.title"),
    body: i18n.t("session.notification.body.occurrence"),
  };
  const isShown = await runWithTimeout(context, "show ring", async () => {
    await notifier.showRing(text, hasSound ? sound : null);
    return true;
  });
  return isShown ?? false;
}
