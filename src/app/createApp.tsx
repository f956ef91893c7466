import type { ComponentType } from "react";

import { createAppContext } from "../core/appContext";
import type { AppDependencies } from "../core/platform/dependencies";
import { AppRoot } from "./AppRoot";
import { startApp } from "./startApp";

/** Starts the services at once, since a background launch never mounts the component. */
export function createApp(dependencies: AppDependencies): ComponentType {
  const context = createAppContext(dependencies);
  void startApp(context);
  return () => <AppRoot context={context} />;
}
