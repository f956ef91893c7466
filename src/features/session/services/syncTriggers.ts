import computeHash from "@emotion/hash";

import type { AppContext } from "../../../core/appContext";
import type { Trigger } from "../../../core/platform/triggerScheduler";
import { runReported } from "../../../core/runReported";
import type { PlannedTrigger, TriggerPurpose } from "./plannedTrigger";
import { RING_WINDOW_MS } from "./ringSchedule";

const FOLLOW_UP_PURPOSES: TriggerPurpose[] = ["chain", "return"];

interface TriggerTexts {
  title: string;
  body: Record<TriggerPurpose, string>;
  openLabel: string;
}

/** Creates and cancels only the difference between the plan and the OS's triggers. */
export async function syncTriggers(
  context: AppContext,
  plannedTriggers: PlannedTrigger[],
): Promise<void> {
  const { i18n, triggerScheduler } = context;
  const texts = {
    ...i18n.t("session.notification", { returnObjects: true }),
    openLabel: i18n.t("session.startLesson"),
  };
  const expectedTriggers = new Map(
    plannedTriggers
      .map((planned) => buildTrigger(planned, texts))
      .map((trigger) => [trigger.id, trigger]),
  );
  const pendingIds = await triggerScheduler.getPendingTriggerIds();
  const obsoleteIds = pendingIds.filter((id) => !expectedTriggers.has(id));
  const missingTriggers = [...expectedTriggers.values()]
    .filter(({ id }) => !pendingIds.includes(id))
    .sort((first, second) => getUrgency(first) - getUrgency(second));

  // Alternating stays within the OS's limit, and a kill in between leaves a ring pending.
  for (const trigger of missingTriggers) {
    await runReported(context, "create trigger", () =>
      triggerScheduler.createTrigger(trigger),
    );
    await cancelTriggers(context, obsoleteIds.splice(0, 1));
  }
  await cancelTriggers(context, obsoleteIds);
}

/** Ends a ring's returns when there is no stored state to compute a plan from. */
export async function cancelFollowUpTriggers(
  context: AppContext,
): Promise<void> {
  const pendingIds = await context.triggerScheduler.getPendingTriggerIds();
  await cancelTriggers(
    context,
    pendingIds.filter((id) =>
      FOLLOW_UP_PURPOSES.some((purpose) => id.startsWith(`${purpose}-`)),
    ),
  );
}

async function cancelTriggers(
  context: AppContext,
  ids: string[],
): Promise<void> {
  for (const id of ids) {
    await runReported(context, "cancel trigger", () =>
      context.triggerScheduler.cancelTrigger(id),
    );
  }
}

function buildTrigger(
  { purpose, timing, label, sound }: PlannedTrigger,
  texts: TriggerTexts,
): Trigger {
  const content = {
    timing,
    sound,
    title: label || texts.title,
    body: texts.body[purpose],
    openLabel: texts.openLabel,
    timeoutMs: RING_WINDOW_MS,
  };
  const timingKey = timing.type === "timestamp" ? timing.fireAtMs : timing.type;
  const id = `${purpose}-${timingKey}-${computeHash(JSON.stringify(content))}`;
  return { id, ...content };
}

/** Lower is more urgent. */
function getUrgency({ timing }: Trigger): number {
  return timing.type === "timestamp" ? timing.fireAtMs : 0;
}
