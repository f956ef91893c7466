import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { paywallRequestAtom } from "../../../atoms/subscription";
import {
  activeTopicIdsAtom,
  topicsByIdAtom,
  userTopicsAtom,
} from "../../../atoms/topics";
import { ActionButton } from "../../../components/ActionButton";
import { ListRow } from "../../../components/ListRow";
import { OptionSheet } from "../../../components/OptionSheet";
import { useTaughtTopic } from "../hooks/useTaughtTopic";

interface TopicFieldProps {
  topicId: string;
  onChange: (topicId: string) => void;
}

/** Shows the taught topic. A read-only topicId stays stored until another is picked. */
export function TopicField({ topicId, onChange }: TopicFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userTopics = useAtomValue(userTopicsAtom);
  const activeTopicIds = useAtomValue(activeTopicIdsAtom);
  const topicsById = useAtomValue(topicsByIdAtom);
  const requestPaywall = useSetAtom(paywallRequestAtom);
  const taughtTopic = useTaughtTopic(topicId);
  const [isOpen, setOpen] = useState(false);

  const options = userTopics.map(({ topicId: value }) => ({
    value,
    label: topicsById.get(value)?.title ?? value,
    isLocked: !activeTopicIds.includes(value),
  }));
  const handleSelect = (selectedId: string) => {
    setOpen(false);
    if (activeTopicIds.includes(selectedId)) {
      onChange(selectedId);
    } else {
      requestPaywall({
        feature: "topics",
        onUnlocked: () => onChange(selectedId),
      });
    }
  };

  return (
    <>
      <ListRow
        icon="book-open-page-variant-outline"
        title={t("alarms.editor.topic")}
        value={taughtTopic?.title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("alarms.editor.topic")}
          options={options}
          selectedValue={taughtTopic?.id}
          onSelect={handleSelect}
          onClose={() => setOpen(false)}
        >
          <ActionButton
            kind="text"
            label={t("alarms.editor.browseTopics")}
            onPress={() => {
              setOpen(false);
              navigation.navigate("Topics");
            }}
          />
        </OptionSheet>
      )}
    </>
  );
}
