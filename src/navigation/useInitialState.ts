import type { InitialState } from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect, useState } from "react";

import {
  type LandingScreen,
  landingScreenAtom,
  unsavedDraftAtom,
} from "../atoms/navigation";

const SETTINGS_TAB = {
  name: "Tabs",
  state: { routes: [{ name: "Settings" }] },
};

const LANDING_ROUTES: Record<LandingScreen, InitialState["routes"]> = {
  alarms: [{ name: "Tabs" }],
  settings: [SETTINGS_TAB],
  topics: [SETTINGS_TAB, { name: "Topics" }],
};

/** Returns the routes with which the navigator mounts: at launch, and after each session. */
export function useInitialState(): InitialState {
  const store = useStore();
  const [initialState] = useState(() => {
    const routes = [...LANDING_ROUTES[store.get(landingScreenAtom)]];
    const unsavedDraft = store.get(unsavedDraftAtom);
    if (unsavedDraft !== null) {
      const { alarmId } = unsavedDraft;
      routes.push({ name: "AlarmEditor", params: { alarmId } });
    }
    return { routes };
  });
  // The request must not apply to a later mount.
  useEffect(() => store.set(landingScreenAtom, "alarms"), [store]);
  return initialState;
}
