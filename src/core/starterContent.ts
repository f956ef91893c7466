import starterContent from "../generated/starterContent.json";
import type { CatalogTopic, LessonLanguage, Pack } from "../models/lesson";

interface StarterContent {
  /** The catalog at build time, shown until the server's has been fetched. */
  topics: CatalogTopic[];
  /** Items of every level, taught when no pack is stored or readable. */
  pack: Pack;
}

export function getStarterContent(language: LessonLanguage): StarterContent {
  // TypeScript widens the enumerations of a JSON module to string.
  return starterContent[language] as StarterContent;
}
