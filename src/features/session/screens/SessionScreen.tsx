import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";

import { sessionAtom } from "../../../atoms/alarms";
import { toastAtom } from "../../../atoms/toast";
import { ErrorBoundary } from "../../../components/ErrorBoundary";
import { useBackButton } from "../../../components/useBackButton";
import { useAppContext } from "../../../core/appContext";
import type { AlarmSession } from "../../../models/session";
import { DARK_THEME } from "../../../theme/paperThemes";
import { registerTouch } from "../services/ringer";
import {
  closeSolvedSession,
  replaceRemainingLessons,
} from "../services/sessionActions";
import { ChallengeScreen } from "./ChallengeScreen";
import { FallbackSessionScreen } from "./FallbackSessionScreen";
import { LessonScreen } from "./LessonScreen";
import { RingingScreen } from "./RingingScreen";
import { SolvedScreen } from "./SolvedScreen";

/** Shows the step that the session's state calls for. There is no other way between them. */
export function SessionScreen() {
  const context = useAppContext();
  const session = useAtomValue(sessionAtom);
  // It has no effect on an open session, so the back button cannot leave one.
  useBackButton(() => closeSolvedSession(context));
  // A toast from before the ring would otherwise show again after it.
  useEffect(() => context.store.set(toastAtom, null), [context]);

  if (session === null) {
    return null;
  }
  const handleRenderError = (error: unknown) => {
    context.crashReporter.reportError(error, "render lesson");
    void replaceRemainingLessons(context);
  };

  return (
    <View style={styles.screen} onTouchStart={() => registerTouch(context)}>
      <StatusBar barStyle="light-content" />
      {session.state === "solved" ? (
        <SolvedScreen session={session} />
      ) : (
        <ThemeProvider theme={DARK_THEME}>
          <ErrorBoundary
            key={[
              session.id,
              session.currentQuestionIndex,
              ...session.itemIds,
            ].join()}
            onError={handleRenderError}
            renderFallback={() => <FallbackSessionScreen session={session} />}
          >
            <OpenSessionStep session={session} />
          </ErrorBoundary>
        </ThemeProvider>
      )}
    </View>
  );
}

interface OpenSessionStepProps {
  session: AlarmSession;
}

function OpenSessionStep({ session }: OpenSessionStepProps) {
  const lesson = session.lessons[session.currentQuestionIndex];
  if (lesson === undefined) {
    throw new RangeError(
      `No lesson at currentQuestionIndex ${session.currentQuestionIndex}`,
    );
  }
  switch (session.state) {
    case "lesson":
      return <LessonScreen session={session} lesson={lesson} />;
    case "challenge":
      return <ChallengeScreen session={session} lesson={lesson} />;
    default:
      return <RingingScreen session={session} lesson={lesson} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_THEME.colors.background },
});
