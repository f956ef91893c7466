import { useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";

import { topicsByIdAtom } from "../../../atoms/topics";
import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import type { LearnedItem } from "../../../models/progress";
import { FONT, RADIUS, SPACE } from "../../../theme/tokens";

interface LearnedItemRowProps {
  item: LearnedItem;
  /** Shown beside the term, such as the date or the topic. */
  caption: string | undefined;
}

export function LearnedItemRow({ item, caption }: LearnedItemRowProps) {
  const topic = useAtomValue(topicsByIdAtom).get(item.topicId);
  return (
    <SurfaceCard accessible style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="titleLarge"
          style={[styles.term, topic?.field === "code" && styles.code]}
        >
          {item.term}
        </AppText>
        <AppText variant="bodySmall" tone="onSurfaceVariant">
          {caption}
        </AppText>
      </View>
      <AppText tone="onSurfaceVariant">{item.meaning}</AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.control,
  },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  term: { flexShrink: 1, fontSize: 19 },
  code: { fontFamily: FONT.code },
});
