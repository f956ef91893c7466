import {
  type StaticScreenProps,
  useNavigation,
} from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { limitsAtom } from "../../../atoms/subscription";
import { topicsByIdAtom } from "../../../atoms/topics";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { StackHeader } from "../../../components/StackHeader";
import { useAppContext } from "../../../core/appContext";
import { selectLearnedItems } from "../../../core/database/historyQueries";
import { runReported } from "../../../core/runReported";
import { useLoadedValue } from "../../../core/useLoadedValue";
import { LearnedItemList } from "../components/LearnedItemList";
import { LoadPlaceholder } from "../components/LoadPlaceholder";

type LearnedItemsScreenProps = StaticScreenProps<{ topicId: string }>;

export function LearnedItemsScreen({ route }: LearnedItemsScreenProps) {
  const { topicId } = route.params;
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const topic = useAtomValue(topicsByIdAtom).get(topicId);
  const { canViewStreak } = useAtomValue(limitsAtom);
  const loadItems = useCallback(
    () =>
      runReported(context, "load learned items", () =>
        selectLearnedItems(context.sqlDriver, topicId),
      ),
    [context, topicId],
  );
  const { status, value: items, retry } = useLoadedValue(loadItems);

  // After a lapse, Progress shows its locked preview.
  useEffect(() => {
    if (!canViewStreak) {
      navigation.goBack();
    }
  }, [canViewStreak, navigation]);

  return (
    <ScreenLayout
      isScrollable={status !== "ready"}
      header={<StackHeader title={topic?.title ?? t("progress.otherTopic")} />}
    >
      {status === "ready" ? (
        <LearnedItemList items={items} />
      ) : (
        <LoadPlaceholder status={status} onRetry={retry} />
      )}
    </ScreenLayout>
  );
}
