import type { i18n as I18n } from "i18next";
import { createStore } from "jotai";
import { createContext, useContext } from "react";

import { deviceLocaleAtom } from "../atoms/device";
import { createI18n } from "./i18n/createI18n";
import type { AppDependencies } from "./platform/dependencies";

/** The first argument of every service. There is one per process. */
export interface AppContext extends AppDependencies {
  i18n: I18n;
  store: ReturnType<typeof createStore>;
}

export function createAppContext(dependencies: AppDependencies): AppContext {
  const locale = dependencies.device.getLocale();
  const store = createStore();
  store.set(deviceLocaleAtom, locale);
  return { ...dependencies, i18n: createI18n(locale), store };
}

const ReactAppContext = createContext<AppContext | null>(null);

export const AppContextProvider = ReactAppContext.Provider;

export function useAppContext(): AppContext {
  const context = useContext(ReactAppContext);
  if (context === null) {
    throw new Error("useAppContext was called outside AppContextProvider");
  }
  return context;
}
