import { isSawingProblem } from "@sheetwright/core/layoutEditing/findProblems";
import { type ReactElement, useEffect } from "react";
import { Banner } from "@/components/Banner";
import { playHaptic } from "@/lib/haptics";
import { useLiveRegion } from "@/lib/useLiveRegion";
import { getEditorNotice } from "../editorNotice";
import { useEditorContext } from "../layoutEditorContext";

interface EditorNoticeProps {
  /** True when the editor leaves out the run's started sheets. */
  hasKeptSheets: boolean;
  onShowSawingOptions: () => void;
}

/** Shows the editor's state, speaks it and plays the warning haptic when a problem starts. */
export function EditorNotice({
  hasKeptSheets,
  onShowSawingOptions,
}: EditorNoticeProps): ReactElement {
  const editor = useEditorContext();
  const { mode, feedback, draftProblems } = editor;
  const notice = getEditorNotice(editor, hasKeptSheets);
  const hasProblem = feedback.problems.length > 0;
  const canSaveAsNested =
    hasProblem && mode.kind === "idle" && draftProblems.every(isSawingProblem);

  useEffect(() => {
    if (hasProblem) playHaptic("warning");
  }, [hasProblem]);

  useLiveRegion(notice.title);

  return (
    <Banner
      {...notice}
      action={
        canSaveAsNested
          ? { label: "Fix", onPress: onShowSawingOptions }
          : notice.action
      }
      className="min-h-[60px] justify-center py-1"
    />
  );
}
