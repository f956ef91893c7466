import { ringChecksAtom } from "../../../atoms/device";
import { toastAtom } from "../../../atoms/toast";
import type { AppContext } from "../../../core/appContext";
import type {
  RingCheck,
  RingCheckId,
} from "../../../core/platform/permissions";
import { runReported } from "../../../core/runReported";
import { reconcileAlarms } from "../../session/services/reconcileAlarms";

export const PERMISSION_CHECK_IDS: RingCheckId[] = [
  "notifications",
  "exactAlarms",
];

const STATUSES_BY_SEVERITY = ["blocked", "warning", "ok"] as const;

/** Worst first. Checks of equal status keep their order. */
export function sortBySeverity(checks: RingCheck[]): RingCheck[] {
  return STATUSES_BY_SEVERITY.flatMap((status) =>
    checks.filter((check) => check.status === status),
  );
}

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
  await runReported(context, "refresh ring checks", async () => {
    context.store.set(
      ringChecksAtom,
      await context.permissions.getRingChecks(),
    );
  });
}

/**
 * Opens the check's system page. A missing permission is requested first, because
 * iOS lists it only after its prompt, which a restored backup has never shown.
 */
export async function openCheckSettings(
  context: AppContext,
  checkId: RingCheckId,
): Promise<void> {
  const { crashReporter, i18n, permissions, store } = context;
  const isFailing = () =>
    store
      .get(ringChecksAtom)
      .some(({ id, status }) => id === checkId && status !== "ok");
  try {
    if (PERMISSION_CHECK_IDS.includes(checkId) && isFailing()) {
      await permissions.requestAlarmPermissions();
      await refreshRingChecks(context);
      if (!isFailing()) {
        await reconcileAlarms(context);
        return;
      }
    }
    await permissions.openSystemSettings(checkId);
  } catch (error) {
    crashReporter.reportError(error, "open system settings");
    store.set(toastAtom, { text: i18n.t("diagnostics.openFailed") });
  }
}
