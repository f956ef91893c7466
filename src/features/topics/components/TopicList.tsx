import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Searchbar, useTheme } from "react-native-paper";

import { EmptyState } from "../../../components/EmptyState";
import { ListGroup } from "../../../components/ListGroup";
import type { Topic, TopicField } from "../../../models/lesson";
import { SIZE } from "../../../theme/tokens";
import { groupTopics } from "../services/groupTopics";
import { CatalogNotice } from "./CatalogNotice";

const MAX_QUERY_LENGTH = 100;

interface TopicListProps {
  topics: Topic[];
  /** Returns a TopicRow with the topic's id as its key. */
  renderRow: (topic: Topic) => ReactNode;
}

/** A search field and the matching topics by field, for a scrolling parent. */
export function TopicList({ topics, renderRow }: TopicListProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [query, setQuery] = useState("");
  const getFieldName = (field: TopicField) => t(`topics.fields.${field}`);
  const groups = groupTopics(topics, query, getFieldName);

  return (
    <>
      <Searchbar
        value={query}
        onChangeText={setQuery}
        placeholder={t("topics.search")}
        aria-label={t("topics.search")}
        searchAccessibilityLabel={t("topics.search")}
        clearAccessibilityLabel={t("topics.clearSearch")}
        placeholderTextColor={colors.onSurfaceVariant}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        inputStyle={styles.input}
      />
      <CatalogNotice />
      {groups.map((group) => (
        <ListGroup key={group.field} title={getFieldName(group.field)}>
          {group.topics.map(renderRow)}
        </ListGroup>
      ))}
      {groups.length === 0 && (
        <EmptyState
          title={t("topics.noResults.title")}
          message={t("topics.noResults.message")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: SIZE.touchTarget },
});
