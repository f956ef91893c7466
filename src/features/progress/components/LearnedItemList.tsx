import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { EmptyState } from "../../../components/EmptyState";
import { Overline } from "../../../components/Overline";
import { SCREEN_CONTENT_STYLE } from "../../../components/ScreenLayout";
import { SearchField } from "../../../components/SearchField";
import { useAnnouncement } from "../../../components/useAnnouncement";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import type { LearnedItem } from "../../../models/progress";
import { SPACE } from "../../../theme/tokens";
import { createItemSearch } from "../services/searchLearnedItems";
import { LearnedItemRow } from "./LearnedItemRow";

interface LearnedItemListProps {
  items: LearnedItem[];
}

export function LearnedItemList({ items }: LearnedItemListProps) {
  const { t } = useTranslation();
  const { formatDate, getLocalDate } = useTimeFormat();
  const [query, setQuery] = useState("");
  const searchItems = useMemo(() => createItemSearch(items), [items]);
  const matches = searchItems(query);
  const countText =
    matches.length < items.length
      ? t("progress.items.matchCount", {
          matchCount: matches.length,
          itemCount: items.length,
        })
      : t("progress.learnedCount", { count: items.length });
  useAnnouncement(query === "" ? null : countText);

  return (
    <>
      <View style={styles.header}>
        <SearchField
          query={query}
          label={t("progress.items.search")}
          clearLabel={t("progress.items.clearSearch")}
          onChange={setQuery}
        />
        <Overline style={styles.count}>{countText}</Overline>
      </View>
      <FlatList
        data={matches}
        keyExtractor={({ itemId }) => itemId}
        contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.list]}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            title={t("progress.items.noMatch.title")}
            message={t("progress.items.noMatch.message")}
          />
        }
        renderItem={({ item }) => (
          <LearnedItemRow
            item={item}
            caption={formatDate(
              getLocalDate(Date.parse(item.retiredAt)),
              "day",
            )}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.lg },
  count: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.md },
  list: { gap: SPACE.sm },
});
