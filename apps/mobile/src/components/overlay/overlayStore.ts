import type { ReactNode } from "react";
import { create } from "zustand";

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  onClose: () => void;
  /** False during the exit transition. */
  isOpen: boolean;
}

/** The mounted overlays, bottom first. */
export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({
  entries: [],
}));

/** Replaces the entry with the same `id`, or adds `entry` on top. */
export function upsertOverlay(entry: OverlayEntry): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.some(({ id }) => id === entry.id)
      ? entries.map((current) => (current.id === entry.id ? entry : current))
      : [...entries, entry],
  }));
}

/** Starts the exit transition. The overlay keeps its last content until it is removed. */
export function closeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.map((entry) =>
      entry.id === id ? { ...entry, isOpen: false } : entry,
    ),
  }));
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}
