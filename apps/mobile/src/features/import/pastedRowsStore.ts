import { createStore } from "zustand";

/** Hands text pasted into the part form to the import screen. It is too large for a route parameter. */
export const pastedRowsStore = createStore<{ text: string | null }>(() => ({
  text: null,
}));
