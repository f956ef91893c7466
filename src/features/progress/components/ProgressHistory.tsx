import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { ActionButton } from "../../../components/ActionButton";
import { EmptyState } from "../../../components/EmptyState";
import { COMPACT_WINDOW_HEIGHT } from "../../../theme/tokens";
import { useProgress } from "../hooks/useProgress";
import { useToday } from "../hooks/useToday";
import { getMonth } from "../services/calendarDates";
import { DaySheet } from "./DaySheet";
import { LoadPlaceholder } from "./LoadPlaceholder";
import { ProgressCards } from "./ProgressCards";

export function ProgressHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const today = useToday();
  // Undefined on the current month, so that the calendar follows today into the next.
  const [pastMonth, setPastMonth] = useState<string>();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);
  const { status, value: overview, retry } = useProgress(today, pastMonth);

  if (status !== "ready") {
    return <LoadPlaceholder status={status} onRetry={retry} />;
  }
  if (overview.topics.length === 0) {
    return (
      <EmptyState
        title={t("progress.empty.title")}
        message={t("progress.empty.message")}
        hasPicture={!isCompact}
      >
        <ActionButton
          label={t("progress.empty.action")}
          onPress={() => navigation.navigate("Tabs", { screen: "Alarms" })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <ProgressCards
        overview={overview}
        today={today}
        onMonthChange={(month) =>
          setPastMonth(month === getMonth(today) ? undefined : month)
        }
        onDayPress={setSelectedDate}
      />
      {selectedDate !== null && (
        <DaySheet date={selectedDate} onClose={() => setSelectedDate(null)} />
      )}
    </>
  );
}
