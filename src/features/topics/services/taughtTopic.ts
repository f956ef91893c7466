/** An alarm whose topic is read-only or removed teaches the first-added topic. */
export function getTaughtTopicId(
  topicId: string | null,
  activeTopicIds: string[],
): string | undefined {
  return activeTopicIds.find((id) => id === topicId) ?? activeTopicIds[0];
}
