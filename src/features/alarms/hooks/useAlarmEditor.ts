import { nanoid } from "nanoid/non-secure";
import { useEffect, useState } from "react";

import { alarmListAtom, sessionAtom } from "../../../atoms/alarms";
import { unsavedDraftAtom } from "../../../atoms/navigation";
import { activeTopicIdsAtom } from "../../../atoms/topics";
import { useAppContext } from "../../../core/appContext";
import { showSaveError } from "../../../core/showSaveError";
import { type AlarmDraft, DEFAULT_RING_SOUND } from "../../../models/alarm";
import { saveAlarm } from "../services/alarmActions";
import { showCountdownToast } from "../services/alarmCommands";
import {
  AlarmLimitError,
  DuplicateAlarmError,
} from "../services/alarmValidation";

export type SaveConflict = AlarmLimitError | DuplicateAlarmError;

const NEW_ALARM_FIELDS = {
  hour: 7,
  minute: 0,
  weekdays: [],
  label: "",
  sound: DEFAULT_RING_SOUND,
  questionCount: 1,
  returnMinutes: 1,
};

/** The draft of the alarm with alarmId, or of a new alarm. */
export function useAlarmEditor(alarmId: string | undefined) {
  const context = useAppContext();
  const { store } = context;
  const [{ id, storedAlarm, initialDraft }] = useState(() => {
    const alarm = store.get(alarmListAtom).find((each) => each.id === alarmId);
    const topicId = store.get(activeTopicIdsAtom)[0] ?? "";
    return {
      id: alarmId ?? nanoid(),
      storedAlarm: alarm,
      initialDraft: alarm ?? { ...NEW_ALARM_FIELDS, topicId },
    };
  });
  const [draft, setDraft] = useState<AlarmDraft>(
    store.get(unsavedDraftAtom)?.draft ?? initialDraft,
  );
  const [conflict, setConflict] = useState<SaveConflict | null>(null);
  const [isSaving, setSaving] = useState(false);
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(initialDraft);

  // A session unmounts the editor without asking, so only then does the draft outlive it.
  useEffect(() => {
    store.set(unsavedDraftAtom, hasChanges ? { alarmId, draft } : null);
    return () => {
      if (store.get(sessionAtom) === null) {
        store.set(unsavedDraftAtom, null);
      }
    };
  }, [store, alarmId, draft, hasChanges]);

  /** Resolves with whether the draft was stored. */
  const saveDraft = async () => {
    setSaving(true);
    try {
      await saveAlarm(context, draft, id);
      showCountdownToast(context, id);
      return true;
    } catch (error) {
      if (
        error instanceof AlarmLimitError ||
        error instanceof DuplicateAlarmError
      ) {
        setConflict(error);
      } else {
        showSaveError(context, error);
      }
      return false;
    } finally {
      setSaving(false);
    }
  };

  return {
    storedAlarm,
    draft,
    hasChanges,
    updateDraft: (fields: Partial<AlarmDraft>) =>
      setDraft((current) => ({ ...current, ...fields })),
    isSaving,
    saveDraft,
    conflict,
    dismissConflict: () => setConflict(null),
  };
}
