import { createContext, use } from "react";
import type { LayoutEditor } from "./hooks/useLayoutEditor";

/** An edit renders the components that read this, and not the views around them. */
export const LayoutEditorContext = createContext<LayoutEditor | null>(null);

export function useEditorContext(): LayoutEditor {
  const editor = use(LayoutEditorContext);
  if (editor === null)
    throw new Error(
      "useEditorContext must be called inside LayoutEditorScreen",
    );
  return editor;
}
