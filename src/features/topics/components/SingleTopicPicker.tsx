import { useAtomValue } from "jotai";
import { Keyboard } from "react-native";

import { catalogAtom } from "../../../atoms/topics";
import { useAppContext } from "../../../core/appContext";
import { useTopicStatuses } from "../hooks/useTopicStatuses";
import { downloadTopic, ensureTopicStored } from "../services/topicDownloads";
import { TopicList } from "./TopicList";
import { TopicRow } from "./TopicRow";

interface SingleTopicPickerProps {
  selectedTopicId: string | undefined;
  onSelect: (topicId: string) => void;
}

/** The catalog as radio buttons. Selecting a topic downloads it, but does not choose it. */
export function SingleTopicPicker({
  selectedTopicId,
  onSelect,
}: SingleTopicPickerProps) {
  const context = useAppContext();
  const catalog = useAtomValue(catalogAtom);
  const getStatus = useTopicStatuses();

  return (
    <TopicList
      topics={[...catalog.values()]}
      renderRow={(topic) => (
        <TopicRow
          key={topic.id}
          role="radio"
          topic={topic}
          status={getStatus(topic.id)}
          isChecked={topic.id === selectedTopicId}
          onPress={() => {
            Keyboard.dismiss();
            onSelect(topic.id);
            void ensureTopicStored(context, topic.id);
          }}
          onDownload={() => {
            onSelect(topic.id);
            void downloadTopic(context, topic.id);
          }}
        />
      )}
    />
  );
}
