import { Provider as StoreProvider } from "jotai";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { type AppContext, AppContextProvider } from "../core/appContext";
import { AppThemeProvider } from "./AppThemeProvider";
import { CurrentFlow } from "./CurrentFlow";

interface AppRootProps {
  context: AppContext;
}

export function AppRoot({ context }: AppRootProps) {
  return (
    <AppContextProvider value={context}>
      <StoreProvider store={context.store}>
        <I18nextProvider i18n={context.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppThemeProvider>
                <CurrentFlow />
              </AppThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </AppContextProvider>
  );
}
