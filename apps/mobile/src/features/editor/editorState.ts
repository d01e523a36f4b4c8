import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import {
  createContext,
  type Dispatch,
  type SetStateAction,
  use,
  useState,
} from "react";
import type { PartGrouping } from "@/features/groups/types";
import type { EditorForm } from "./editorForm";

export type EditorTab = "sheets" | "parts" | "settings";

export interface EditorState {
  projectId: string;
  tab: EditorTab;
  grouping: PartGrouping;
  openForm: EditorForm | null;
  /** Null outside selection mode. */
  selectedPartIds: ReadonlySet<string> | null;
}

/** The state of the editor that changed last; null until an editor changes. */
export const EditorStateContext = createContext<
  [EditorState | null, Dispatch<SetStateAction<EditorState | null>>]
>([null, () => undefined]);

function createEditorState({
  project,
  sheets,
  parts,
}: ProjectInputs): EditorState {
  return {
    projectId: project.id,
    tab: sheets.length === 0 && parts.length === 0 ? "sheets" : "parts",
    grouping: "material",
    openForm: null,
    selectedPartIds: null,
  };
}

/** Returns the state of the project's editor and a function that merges changes into it. */
export function useEditorState(
  inputs: ProjectInputs,
): [EditorState, (changes: Partial<EditorState>) => void] {
  const [sharedState, setSharedState] = use(EditorStateContext);
  const [initialState] = useState(() => createEditorState(inputs));

  function selectOwnState(state: EditorState | null): EditorState {
    return state?.projectId === initialState.projectId ? state : initialState;
  }

  function updateState(changes: Partial<EditorState>): void {
    setSharedState((state) => ({ ...selectOwnState(state), ...changes }));
  }

  return [selectOwnState(sharedState), updateState];
}
