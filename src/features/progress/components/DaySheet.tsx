import { useAtomValue } from "jotai";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { topicsByIdAtom } from "../../../atoms/topics";
import { AppText } from "../../../components/AppText";
import { Sheet } from "../../../components/Sheet";
import { useAppContext } from "../../../core/appContext";
import { selectSolvedSessions } from "../../../core/database/historyQueries";
import { runReported } from "../../../core/runReported";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { useLoadedValue } from "../../../core/useLoadedValue";
import type { SolvedSession } from "../../../models/progress";
import { SPACE } from "../../../theme/tokens";
import { DayMarker } from "./DayMarker";
import { LearnedItemRow } from "./LearnedItemRow";
import { LoadPlaceholder } from "./LoadPlaceholder";

interface DaySheetProps {
  date: string;
  onClose: () => void;
}

/** What each alarm that was solved on the date taught. */
export function DaySheet({ date, onClose }: DaySheetProps) {
  const context = useAppContext();
  const { formatDate } = useTimeFormat();
  const loadSessions = useCallback(
    () =>
      runReported(context, "load solved sessions", () =>
        selectSolvedSessions(context.sqlDriver, date),
      ),
    [context, date],
  );
  const { status, value: sessions, retry } = useLoadedValue(loadSessions);

  return (
    <Sheet title={formatDate(date, "weekdayAndDay")} onClose={onClose}>
      {status === "ready" ? (
        sessions.map((session) => (
          <SessionSection key={session.id} session={session} />
        ))
      ) : (
        <LoadPlaceholder status={status} onRetry={retry} />
      )}
    </Sheet>
  );
}

function SessionSection({ session }: { session: SolvedSession }) {
  const { t } = useTranslation();
  const { formatTime, getTimeOfDay } = useTimeFormat();
  const topicsById = useAtomValue(topicsByIdAtom);
  const time = formatTime(getTimeOfDay(Date.parse(session.firedAt)));
  const isFirstRing = session.returns === 0;

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <DayMarker
          status={isFirstRing ? "firstRing" : "solvedLater"}
          diameter={12}
        />
        <AppText role="heading" variant="labelLarge" style={styles.title}>
          {isFirstRing
            ? t("progress.day.firstRing", { time })
            : t("progress.day.afterReturns", { time, count: session.returns })}
        </AppText>
      </View>
      {session.items.map((item) => (
        <LearnedItemRow
          key={item.itemId}
          item={item}
          caption={topicsById.get(item.topicId)?.title}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginBottom: SPACE.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  title: { flex: 1 },
});
