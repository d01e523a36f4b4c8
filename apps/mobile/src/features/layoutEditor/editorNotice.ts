import {
  describeBlockedRotation,
  describeProblem,
  FREE_SPACE_ADVICE,
  formatGroupName,
} from "@sheetwright/core/layoutEditing/describeProblem";
import type { LayoutProblem } from "@sheetwright/core/layoutEditing/findProblems";
import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { HandGrabbingIcon } from "phosphor-react-native/src/icons/HandGrabbing";
import { HandTapIcon } from "phosphor-react-native/src/icons/HandTap";
import { SwapIcon } from "phosphor-react-native/src/icons/Swap";
import type { ComponentProps } from "react";
import type { Banner } from "@/components/Banner";
import type { LayoutEditor } from "./hooks/useLayoutEditor";

type Notice = ComponentProps<typeof Banner>;

const UNCHANGED_NOTICE: Notice = {
  tone: "neutral",
  icon: HandTapIcon,
  title: "Drag a part to move it",
  message: "Tap to turn it. Hold two to swap.",
};
const EMPTY_SHEET_NOTICE: Notice = {
  tone: "success",
  icon: CheckCircleIcon,
  title: "This sheet is empty",
  message: "It is left out when you save.",
};
const VALID_NOTICE: Notice = {
  tone: "success",
  icon: CheckCircleIcon,
  title: "Ready to save",
  message: "The original stays in Compare.",
};
const KEPT_SHEETS_NOTICE: Notice = {
  ...VALID_NOTICE,
  message: "Started sheets keep their marks.",
};

function getProblemNotice(
  { sheet, unit, feedback: { drag, freeBounds }, dispatch }: LayoutEditor,
  problem: LayoutProblem,
): Notice {
  const { title, message } = describeProblem(problem, sheet.stock, unit);
  if (drag) return { tone: "error", title, message: FREE_SPACE_ADVICE };
  if (!freeBounds) return { tone: "error", title, message };

  const onPress = (): void =>
    dispatch({ type: "move", group: problem.group, position: freeBounds });
  return { tone: "error", title, message, action: { label: "Fix", onPress } };
}

function getDraftNotice(
  { sheet, draft, unit, draftProblems, hasChanges, dispatch }: LayoutEditor,
  validNotice: Notice,
): Notice {
  const problem = draftProblems.at(0);
  if (problem) {
    const { sheetIndex } = problem;
    return {
      tone: "error",
      title: describeProblem(problem, draft.sheets[sheetIndex].stock, unit)
        .title,
      message: `Fix sheet ${sheetIndex + 1} to save.`,
      action: {
        label: "Show",
        onPress: () => dispatch({ type: "showSheet", sheetIndex }),
      },
    };
  }
  if (sheet.groups.length === 0) return EMPTY_SHEET_NOTICE;
  return hasChanges ? validNotice : UNCHANGED_NOTICE;
}

/** Returns the most immediate state: the last gesture's, then the visible sheet's, then the whole draft's. */
export function getEditorNotice(
  editor: LayoutEditor,
  hasKeptSheets: boolean,
): Notice {
  const { sheet, mode, feedback, dispatch } = editor;
  if (mode.kind === "rotationBlocked")
    return {
      tone: "warning",
      ...describeBlockedRotation(mode.group, sheet.stock),
    };
  if (mode.kind === "swapping") {
    return {
      icon: SwapIcon,
      title: `Swap ${formatGroupName(mode.group)}`,
      message: "Choose the other part.",
      action: { label: "Stop", onPress: () => dispatch({ type: "deselect" }) },
    };
  }
  if (feedback.problems.length > 0)
    return getProblemNotice(editor, feedback.problems[0]);
  if (mode.kind === "dragging") {
    return {
      tone: "neutral",
      icon: HandGrabbingIcon,
      title: `Moving ${formatGroupName(mode.group)}`,
      message: "Let go to put it here.",
    };
  }
  return getDraftNotice(
    editor,
    hasKeptSheets ? KEPT_SHEETS_NOTICE : VALID_NOTICE,
  );
}
