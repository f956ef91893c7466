import { atom, useAtomValue } from "jotai";
import { StatusBar, StyleSheet, View } from "react-native";

import { alarmListAtom, sessionAtom, storageStatusAtom } from "../atoms/alarms";
import { userSettingsAtom } from "../atoms/settings";
import { userTopicsAtom } from "../atoms/topics";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { SheetProvider } from "../components/SheetProvider";
import { useAppContext } from "../core/appContext";
import { OnboardingScreen } from "../features/onboarding/screens/OnboardingScreen";
import { SessionScreen } from "../features/session/screens/SessionScreen";
import { reconcileAlarms } from "../features/session/services/reconcileAlarms";
import { PaywallModal } from "../features/subscription/components/PaywallModal";
import { MainNavigator } from "../navigation/MainNavigator";
import { DARK_COLORS } from "../theme/palette";
import { FailureScreen } from "./FailureScreen";

const flowAtom = atom((get) => {
  const storageStatus = get(storageStatusAtom);
  if (get(sessionAtom) !== null) {
    return "session";
  }
  if (storageStatus !== "ready") {
    return storageStatus;
  }
  // Alarms prove that onboarding is done, even if the stored settings were lost.
  const hasOnboarded =
    get(userSettingsAtom).hasCompletedOnboarding ||
    get(alarmListAtom).length > 0;
  return hasOnboarded && get(userTopicsAtom).length > 0 ? "tabs" : "onboarding";
});

/** A session unmounts everything else, so that no screen or modal can escape it. */
export function CurrentFlow() {
  const context = useAppContext();
  const flow = useAtomValue(flowAtom);

  if (flow === "loading") {
    return (
      <View style={styles.splash}>
        <StatusBar barStyle="light-content" />
      </View>
    );
  }
  if (flow === "failed") {
    return (
      <FailureScreen
        failure="storageFailure"
        onRetry={() => reconcileAlarms(context)}
      />
    );
  }
  return (
    <ErrorBoundary
      key={flow}
      onError={(error) =>
        context.crashReporter.reportError(error, `render ${flow}`)
      }
      renderFallback={(reset) => (
        <FailureScreen failure="crash" onRetry={reset} />
      )}
    >
      {flow === "session" ? (
        <SessionScreen />
      ) : (
        <SheetProvider>
          {flow === "onboarding" ? <OnboardingScreen /> : <MainNavigator />}

          <PaywallModal />
        </SheetProvider>
      )}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, backgroundColor: DARK_COLORS.background },
});
