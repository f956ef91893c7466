import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../../components/EmptyState";
import { ListGroup } from "../../../components/ListGroup";
import { SearchField } from "../../../components/SearchField";
import type { Topic, TopicField } from "../../../models/lesson";
import { groupTopics } from "../services/groupTopics";
import { CatalogNotice } from "./CatalogNotice";

interface TopicListProps {
  topics: Topic[];
  /** Returns a TopicRow with the topic's id as its key. */
  renderRow: (topic: Topic) => ReactNode;
}

/** A search field and the matching topics by field, for a scrolling parent. */
export function TopicList({ topics, renderRow }: TopicListProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const getFieldName = (field: TopicField) => t(`topics.fields.${field}`);
  const groups = groupTopics(topics, query, getFieldName);

  return (
    <>
      <SearchField
        query={query}
        label={t("topics.search")}
        clearLabel={t("topics.clearSearch")}
        onChange={setQuery}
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
