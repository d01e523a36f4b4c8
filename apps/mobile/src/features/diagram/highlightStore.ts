import { create } from "zustand";

/** The part whose row in the editor is under the pointer. */
export const useHighlightStore = create<{ partId: string | null }>(() => ({
  partId: null,
}));

export function highlightPart(partId: string): void {
  useHighlightStore.setState({ partId });
}

/** Has no effect if another part was highlighted after `partId`. */
export function clearHighlight(partId: string): void {
  if (useHighlightStore.getState().partId === partId)
    useHighlightStore.setState({ partId: null });
}
