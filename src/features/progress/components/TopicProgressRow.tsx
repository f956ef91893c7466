import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { catalogAtom, topicsByIdAtom } from "../../../atoms/topics";
import { AppIcon } from "../../../components/AppIcon";
import { AppText } from "../../../components/AppText";
import { FieldIcon } from "../../../components/FieldIcon";
import { Touchable } from "../../../components/Touchable";
import type { CatalogTopic } from "../../../models/lesson";
import type { TopicProgress } from "../../../models/progress";
import { FIELD_COLORS } from "../../../theme/palette";
import { RADIUS, SPACE } from "../../../theme/tokens";

export function TopicProgressRow({ topicId, learnedCount }: TopicProgress) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The history outlives a topic's removal from the catalog and from the phone.
  const topic = useAtomValue(topicsByIdAtom).get(topicId);
  const catalogTopic = useAtomValue(catalogAtom).get(topicId);

  return (
    <Touchable
      onPress={() => navigation.navigate("LearnedItems", { topicId })}
      style={styles.row}
    >
      {topic ? (
        <FieldIcon field={topic.field} />
      ) : (
        <AppIcon name="book-outline" size={40} />
      )}
      <View style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="titleSmall">
            {topic?.title ?? t("progress.otherTopic")}
          </AppText>
          <AppText variant="bodyMedium" tone="onSurfaceVariant">
            {t("progress.learnedCount", { count: learnedCount })}
          </AppText>
        </View>
        {catalogTopic && (
          <LearnedBar topic={catalogTopic} learnedCount={learnedCount} />
        )}
      </View>
      <AppIcon name="chevron-right" size={22} />
    </Touchable>
  );
}

interface LearnedBarProps {
  topic: CatalogTopic;
  learnedCount: number;
}

function LearnedBar({ topic, learnedCount }: LearnedBarProps) {
  const { colors } = useTheme();
  const { easy, normal, hard } = topic.itemCounts;
  const percent = Math.min(100, (100 * learnedCount) / (easy + normal + hard));
  return (
    <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: FIELD_COLORS[topic.field] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    paddingLeft: SPACE.lg,
  },
  details: { flex: 1, gap: SPACE.sm },
  texts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  bar: { height: 6, minWidth: 6, borderRadius: RADIUS.full },
});
