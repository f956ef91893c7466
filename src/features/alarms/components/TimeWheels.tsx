import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../../components/AppText";
import { SurfaceCard } from "../../../components/SurfaceCard";
import type { TimeOfDay } from "../../../core/time/localTime";
import { padTwoDigits } from "../../../core/time/timeFormat";
import { useTimeFormat } from "../../../core/time/useTimeFormat";
import { SIZE, SPACE } from "../../../theme/tokens";
import { Wheel } from "./Wheel";

const HOURS_PER_PERIOD = 12;
const MINUTES = Array.from({ length: 60 }, (_, index) => padTwoDigits(index));
const HOURS_OF_DAY = MINUTES.slice(0, 24);
const HOURS_OF_PERIOD = Array.from({ length: HOURS_PER_PERIOD }, (_, index) =>
  String(index || HOURS_PER_PERIOD),
);

interface TimeWheelsProps {
  time: TimeOfDay;
  onChange: (fields: Partial<TimeOfDay>) => void;
}

export function TimeWheels({ time, onChange }: TimeWheelsProps) {
  const { t } = useTranslation();
  const { uses24HourClock } = useTimeFormat();
  const hours = uses24HourClock ? HOURS_OF_DAY : HOURS_OF_PERIOD;
  const hourIndex = time.hour % hours.length;
  const periodIndex = Math.floor(time.hour / hours.length);

  return (
    <View style={styles.wheels}>
      <SurfaceCard style={styles.selectionBand} />
      <Wheel
        key={hours.length}
        label={t("alarms.editor.hour")}
        options={hours}
        selectedIndex={hourIndex}
        onSelect={(index) =>
          onChange({ hour: periodIndex * hours.length + index })
        }
      />
      <AppText aria-hidden variant="displayMedium" style={styles.colon}>
        :
      </AppText>
      <Wheel
        label={t("alarms.editor.minute")}
        options={MINUTES}
        selectedIndex={time.minute}
        onSelect={(minute) => onChange({ minute })}
      />
      {!uses24HourClock && (
        <Wheel
          kind="words"
          label={t("alarms.editor.period")}
          options={[t("common.am"), t("common.pm")]}
          selectedIndex={periodIndex}
          onSelect={(index) =>
            onChange({ hour: index * HOURS_PER_PERIOD + hourIndex })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  selectionBand: {
    position: "absolute",
    left: 0,
    right: 0,
    height: SIZE.largeButton,
  },
  colon: { marginBottom: SPACE.sm },
});
