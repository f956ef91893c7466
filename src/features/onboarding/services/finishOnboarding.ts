import type { AppContext } from "../../../core/appContext";
import { runReported } from "../../../core/runReported";
import { refreshRingChecks } from "../../alarms/services/ringChecks";
import { updateUserSettings } from "../../settings/services/userSettings";
import { syncTopics } from "../../topics/services/topicService";
import { replaceFirstTopic } from "../../topics/services/userTopics";

/**
 * Requests the permissions and chooses the topic. Neither a denial nor a missing
 * pack stops it: it rejects only if the choice cannot be stored.
 */
export async function finishOnboarding(
  context: AppContext,
  topicId: string,
): Promise<void> {
  await runReported(context, "request permissions", () =>
    context.permissions.requestAlarmPermissions(),
  );
  await refreshRingChecks(context);
  await replaceFirstTopic(context, topicId);
  await updateUserSettings(context, { hasCompletedOnboarding: true });
  await syncTopics(context);
}
