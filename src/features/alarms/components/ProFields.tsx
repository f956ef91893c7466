import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { limitsAtom } from "../../../atoms/subscription";
import { ListGroup } from "../../../components/ListGroup";
import {
  type AlarmDraft,
  QUESTION_COUNT_OPTIONS,
  RETURN_MINUTES_OPTIONS,
} from "../../../models/alarm";
import { ProOptionField } from "./ProOptionField";

interface ProFieldsProps {
  draft: AlarmDraft;
  onChange: (fields: Partial<AlarmDraft>) => void;
}

/** Shows the values that apply. The draft keeps its own for a resubscription. */
export function ProFields({ draft, onChange }: ProFieldsProps) {
  const { t } = useTranslation();
  const { canReturn, maxQuestionCount } = useAtomValue(limitsAtom);
  const minutes = draft.returnMinutes;

  return (
    <ListGroup>
      <ProOptionField
        icon="help-circle-outline"
        title={t("alarms.editor.questions")}
        valueText={String(Math.min(draft.questionCount, maxQuestionCount))}
        options={QUESTION_COUNT_OPTIONS.map((count) => ({
          value: count,
          label: t("alarms.editor.questionCount", { count }),
        }))}
        value={draft.questionCount}
        onChange={(questionCount) => onChange({ questionCount })}
        feature="questions"
        isLocked={maxQuestionCount === 1}
      />
      <ProOptionField
        icon="repeat"
        title={t("alarms.editor.returnInterval")}
        valueText={
          canReturn ? t("alarms.duration.minutes", { minutes }) : undefined
        }
        options={RETURN_MINUTES_OPTIONS.map((count) => ({
          value: count,
          label: t("alarms.editor.minuteCount", { count }),
        }))}
        value={minutes}
        onChange={(returnMinutes) => onChange({ returnMinutes })}
        feature="returns"
        isLocked={!canReturn}
      />
    </ListGroup>
  );
}
