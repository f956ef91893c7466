import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import { TopicPill } from "../../../components/TopicPill";
import { Touchable } from "../../../components/Touchable";
import { useAppContext } from "../../../core/appContext";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import type { Alarm } from "../../../models/alarm";
import { DISPLAY_FONT_SCALE_LIMIT, SPACE } from "../../../theme/tokens";
import { useAlarmFormat } from "../hooks/useAlarmFormat";
import { useTaughtTopic } from "../hooks/useTaughtTopic";
import { deleteAlarmWithUndo, switchAlarm } from "../services/alarmCommands";
import { AlarmMenu } from "./AlarmMenu";
import { AlarmSwitch } from "./AlarmSwitch";
import { SkipNotice } from "./SkipNotice";
import { SwipeToDelete } from "./SwipeToDelete";

const CARD_PADDING = SPACE.lg + SPACE.xs;
/** The menu button and the switch. */
const CONTROLS_WIDTH = 92;

interface AlarmRowProps {
  alarm: Alarm;
}

export const AlarmRow = memo(function AlarmRowContent({
  alarm,
}: AlarmRowProps) {
  const context = useAppContext();
  const navigation = useNavigation();
  const { digits, period } = useTimeFormat().getTimeParts(alarm);
  const { formatDetails, formatName } = useAlarmFormat();
  const topic = useTaughtTopic(alarm.topicId);
  const name = formatName(alarm);
  const tone = alarm.enabled ? "onSurface" : "onSurfaceVariant";

  return (
    <SwipeToDelete onDelete={() => deleteAlarmWithUndo(context, alarm)}>
      <SurfaceCard>
        <Touchable
          aria-label={[name, topic?.title].filter(Boolean).join(" · ")}
          onPress={() =>
            navigation.navigate("AlarmEditor", { alarmId: alarm.id })
          }
          style={styles.body}
        >
          <View style={styles.time}>
            <AppText variant="displayMedium" tone={tone}>
              {digits}
            </AppText>
            {period !== null && (
              <AppText
                variant="titleSmall"
                tone={tone}
                maxFontSizeMultiplier={DISPLAY_FONT_SCALE_LIMIT}
              >
                {period}
              </AppText>
            )}
          </View>
          <View style={styles.details}>
            <AppText
              variant="bodyMedium"
              tone="onSurfaceVariant"
              style={styles.detailsText}
            >
              {formatDetails(alarm)}
            </AppText>
            {topic && <TopicPill topic={topic} isMuted={!alarm.enabled} />}
          </View>
        </Touchable>
        {/* A screen reader cannot reach controls that are nested in a button. */}
        <View style={styles.controls}>
          <AlarmMenu alarm={alarm} />
          <AlarmSwitch
            label={name}
            isOn={alarm.enabled}
            onChange={(isOn) => switchAlarm(context, alarm.id, isOn)}
          />
        </View>
        {alarm.skippedOccurrenceAt !== null && (
          <SkipNotice
            alarmId={alarm.id}
            skippedOccurrenceAt={alarm.skippedOccurrenceAt}
          />
        )}
      </SurfaceCard>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACE.lg },
  time: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.xs,
    marginRight: CONTROLS_WIDTH,
  },
  // The topic moves under the text when both do not fit on one line.
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
  },
  detailsText: { flexShrink: 1 },
  controls: {
    position: "absolute",
    top: SPACE.md,
    right: CARD_PADDING,
    flexDirection: "row",
    alignItems: "center",
  },
});
