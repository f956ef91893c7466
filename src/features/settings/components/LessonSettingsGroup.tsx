import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import {
  activeDifficultyAtom,
  userSettingsAtom,
} from "../../../atoms/settings";
import { activeTopicIdsAtom, userTopicsAtom } from "../../../atoms/topics";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import {
  useDifficultyOptions,
  useLanguageOptions,
} from "../../topics/hooks/useLessonOptions";
import { SettingPickerRow } from "./SettingPickerRow";

export function LessonSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const languageOptions = useLanguageOptions();
  const difficultyOptions = useDifficultyOptions();
  const { explainLang } = useAtomValue(userSettingsAtom);
  const difficulty = useAtomValue(activeDifficultyAtom);
  const chosenCount = useAtomValue(userTopicsAtom).length;
  const activeCount = useAtomValue(activeTopicIdsAtom).length;

  return (
    <ListGroup title={t("settings.groups.lessons")}>
      <SettingPickerRow
        field="explainLang"
        icon="web"
        title={t("settings.language")}
        options={languageOptions}
        selectedValue={explainLang}
      />
      <SettingPickerRow
        field="difficulty"
        icon="signal-cellular-2"
        title={t("settings.difficulty")}
        options={difficultyOptions}
        selectedValue={difficulty}
        lockedFeature="hardLevel"
      />
      <ListRow
        icon="book-open-page-variant-outline"
        title={t("settings.topics")}
        value={
          activeCount < chosenCount
            ? t("settings.activeTopicCount", { activeCount, chosenCount })
            : t("settings.topicCount", { count: chosenCount })
        }
        onPress={() => navigation.navigate("Topics")}
      />
    </ListGroup>
  );
}
