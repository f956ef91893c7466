import type { ReactNode } from "react";

import type { SessionLesson } from "../../../models/session";

export interface QuestionProps {
  lesson: SessionLesson;
  header: ReactNode;
  /** The message about wrong answers. It goes right above the controls. */
  feedback: ReactNode;
  /** Returns whether the response is correct. */
  onSubmit: (response: string | string[]) => boolean;
}
