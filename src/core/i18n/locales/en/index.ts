import alarms from "./alarms.json";
import common from "./common.json";
import diagnostics from "./diagnostics.json";
import onboarding from "./onboarding.json";
import progress from "./progress.json";
import session from "./session.json";
import settings from "./settings.json";
import sleep from "./sleep.json";
import subscription from "./subscription.json";
import topics from "./topics.json";

export const en = {
  alarms,
  common,
  diagnostics,
  onboarding,
  progress,
  session,
  settings,
  sleep,
  subscription,
  topics,
};
