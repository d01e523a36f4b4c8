import { type ReactElement, type ReactNode, useState } from "react";
import { type EditorState, EditorStateContext } from "../editorState";
import { EditorFormSheet } from "./EditorFormSheet";

interface EditorStateProviderProps {
  /** The state is discarded when this becomes false. */
  isProjectOpen: boolean;
  /** The project whose open form is shown. */
  focusedProjectId: string | undefined;
  children: ReactNode;
}

/**
 * Holds the editor's state and renders its open form. The editor itself remounts when it moves
 * between the stack and a large window's pane, and when that pane returns.
 */
export function EditorStateProvider({
  isProjectOpen,
  focusedProjectId,
  children,
}: EditorStateProviderProps): ReactElement {
  const [state, setState] = useState<EditorState | null>(null);
  if (state && !isProjectOpen) setState(null);

  function closeForm(): void {
    setState((current) => current && { ...current, openForm: null });
  }

  return (
    <EditorStateContext value={[state, setState]}>
      {children}
      {state?.openForm && state.projectId === focusedProjectId && (
        <EditorFormSheet
          projectId={state.projectId}
          form={state.openForm}
          onClose={closeForm}
        />
      )}
    </EditorStateContext>
  );
}
