import type { AppContext } from "../../../core/appContext";

export async function startRingChecks(_context: AppContext): Promise<void> {}
