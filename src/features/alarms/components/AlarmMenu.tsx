import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";

import { IconAction } from "../../../components/IconAction";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import { Sheet } from "../../../components/Sheet";
import { useAppContext } from "../../../core/appContext";
import type { Alarm } from "../../../models/alarm";
import { useAlarmFormat } from "../hooks/useAlarmFormat";
import { deleteAlarmWithUndo, skipNextRing } from "../services/alarmCommands";
import { canSkipNextRing } from "../services/alarmOccurrences";

interface AlarmMenuProps {
  alarm: Alarm;
}

/** "Skip next", and the alternative to swiping a row away. */
export function AlarmMenu({ alarm }: AlarmMenuProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useAppContext();
  const name = useAlarmFormat().formatName(alarm);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <IconAction
        icon="dots-horizontal"
        label={t("alarms.options", { name })}
        color={colors.onSurfaceVariant}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <ListGroup>
            {canSkipNextRing(alarm) && (
              <ListRow
                icon="debug-step-over"
                title={t("alarms.skip.action")}
                trailing={null}
                onPress={() => {
                  setOpen(false);
                  void skipNextRing(context, alarm.id);
                }}
              />
            )}
            <ListRow
              icon="trash-can-outline"
              title={t("alarms.delete")}
              trailing={null}
              onPress={() => {
                setOpen(false);
                void deleteAlarmWithUndo(context, alarm);
              }}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
