import { normalizeSearchText } from "../../../core/i18n/normalizeSearchText";
import {
  type Topic,
  TOPIC_FIELDS,
  type TopicField,
} from "../../../models/lesson";

export interface TopicGroup {
  field: TopicField;
  topics: Topic[];
}

/** Groups the topics whose title or field name contains query, ignoring case and accents. */
export function groupTopics(
  topics: Topic[],
  query: string,
  getFieldName: (field: TopicField) => string,
): TopicGroup[] {
  const normalizedQuery = normalizeSearchText(query);
  const matches = topics
    .filter(({ title, field }) =>
      [title, getFieldName(field)].some((text) =>
        normalizeSearchText(text).includes(normalizedQuery),
      ),
    )
    .sort((first, second) => first.title.localeCompare(second.title));
  return TOPIC_FIELDS.map((field) => ({
    field,
    topics: matches.filter((topic) => topic.field === field),
  })).filter((group) => group.topics.length > 0);
}
