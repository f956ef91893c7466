import { useTheme } from "react-native-paper";

import type { Topic } from "../models/lesson";
import { FIELD_ICONS } from "./FieldIcon";
import { Pill } from "./Pill";

interface TopicPillProps {
  topic: Pick<Topic, "field" | "title">;
  isMuted?: boolean;
}

export function TopicPill({ topic, isMuted = false }: TopicPillProps) {
  const { colors } = useTheme();
  return (
    <Pill
      icon={FIELD_ICONS[topic.field]}
      text={topic.title}
      color={isMuted ? colors.onSurfaceVariant : colors.secondary}
      backgroundColor={
        isMuted ? colors.surfaceVariant : colors.secondaryContainer
      }
    />
  );
}
