import type { AppContext } from "../../../core/appContext";

export async function startTopicService(_context: AppContext): Promise<void> {}
