import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ActionButton } from "../../../components/ActionButton";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { IconAction } from "../../../components/IconAction";
import { ListGroup } from "../../../components/ListGroup";
import { ScreenLayout } from "../../../components/ScreenLayout";
import { StackHeader } from "../../../components/StackHeader";
import { useAppContext } from "../../../core/appContext";
import { DraftCountdown } from "../components/DraftCountdown";
import { LabelField } from "../components/LabelField";
import { ProFields } from "../components/ProFields";
import { RingProblemBanner } from "../components/RingProblemBanner";
import { RingRiskNotice } from "../components/RingRiskNotice";
import { SaveConflictDialog } from "../components/SaveConflictDialog";
import { SoundField } from "../components/SoundField";
import { TimeWheels } from "../components/TimeWheels";
import { TopicField } from "../components/TopicField";
import { WeekdayPicker } from "../components/WeekdayPicker";
import { useAlarmEditor } from "../hooks/useAlarmEditor";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { deleteAlarmWithUndo, switchAlarm } from "../services/alarmCommands";

/** Without parameters, it creates an alarm. */
type AlarmEditorScreenProps = StaticScreenProps<
  { alarmId: string } | undefined
>;

export function AlarmEditorScreen({ route }: AlarmEditorScreenProps) {
  const { t } = useTranslation();
  const context = useAppContext();
  const editor = useAlarmEditor(route.params?.alarmId);
  const { draft, storedAlarm, updateDraft } = editor;
  const guard = useDiscardGuard(editor.hasChanges);

  const closeOnSuccess = async (isStored: Promise<boolean>) => {
    if (await isStored) {
      guard.closeScreen();
    }
  };
  const deleteAction = storedAlarm && (
    <IconAction
      icon="trash-can-outline"
      label={t("alarms.delete")}
      onPress={() => closeOnSuccess(deleteAlarmWithUndo(context, storedAlarm))}
    />
  );

  return (
    <ScreenLayout
      header={
        <StackHeader
          exit="close"
          title={t(`alarms.editor.${storedAlarm ? "editTitle" : "newTitle"}`)}
          action={deleteAction}
        />
      }
      footer={
        <ActionButton
          label={t("alarms.editor.save")}
          isLoading={editor.isSaving}
          onPress={() => closeOnSuccess(editor.saveDraft())}
        />
      }
    >
      <RingProblemBanner />
      <TimeWheels time={draft} onChange={updateDraft} />
      <DraftCountdown schedule={draft} storedAlarm={storedAlarm} />
      <WeekdayPicker
        weekdays={draft.weekdays}
        onChange={(weekdays) => updateDraft({ weekdays })}
      />
      <ListGroup>
        <LabelField
          label={draft.label}
          onChange={(label) => updateDraft({ label })}
        />
        <SoundField
          sound={draft.sound}
          onChange={(sound) => updateDraft({ sound })}
        />
        <TopicField
          topicId={draft.topicId}
          onChange={(topicId) => updateDraft({ topicId })}
        />
      </ListGroup>
      <ProFields draft={draft} onChange={updateDraft} />
      <RingRiskNotice />

      {editor.conflict && (
        <SaveConflictDialog
          conflict={editor.conflict}
          onEnableExisting={(alarmId) => {
            editor.dismissConflict();
            void closeOnSuccess(switchAlarm(context, alarmId, true));
          }}
          onKeepEditing={editor.dismissConflict}
        />
      )}
      {guard.isConfirming && (
        <ConfirmDialog
          title={t("alarms.discard.title")}
          message={t("alarms.discard.message")}
          confirmLabel={t("alarms.discard.confirm")}
          cancelLabel={t("alarms.editor.keepEditing")}
          onConfirm={guard.closeScreen}
          onCancel={guard.keepEditing}
        />
      )}
    </ScreenLayout>
  );
}
