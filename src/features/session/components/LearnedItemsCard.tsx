import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { Overline } from "../../../components/Overline";
import { SurfaceCard } from "../../../components/SurfaceCard";
import type { SessionLesson } from "../../../models/session";
import { FONT, SPACE } from "../../../theme/tokens";

interface LearnedItemsCardProps {
  lessons: SessionLesson[];
}

export function LearnedItemsCard({ lessons }: LearnedItemsCardProps) {
  const { t } = useTranslation();
  const isReview = lessons.every((lesson) => lesson.isReview);
  return (
    <SurfaceCard style={styles.card}>
      <Overline role="heading">
        {t(isReview ? "session.solved.reviewed" : "session.solved.learned")}
      </Overline>
      {lessons.map(({ topic, item }) => (
        <View key={item.id} accessible style={styles.row}>
          <AppText
            variant="titleLarge"
            style={[styles.term, topic.field === "code" && styles.code]}
          >
            {item.term}
          </AppText>
          <AppText variant="bodyMedium" tone="onSurfaceVariant">
            {item.meaning}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm, padding: SPACE.lg + SPACE.xs },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.lg,
  },
  term: { fontSize: 19 },
  code: { fontFamily: FONT.code },
});
