import type { ReactNode } from "react";
import { create } from "zustand";

export interface OverlayEntry {
  id: string;
  /** From `createStackIndex`. */
  stackIndex: number;
  content: ReactNode;
  onClose: () => void;
  /** False during the exit transition. */
  isOpen: boolean;
}

/** The mounted overlays, bottom first. */
export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({
  entries: [],
}));

let lastStackIndex = 0;

/** Returns a position above every existing overlay. One that is suspended and shown again keeps its own. */
export function createStackIndex(): number {
  lastStackIndex += 1;
  return lastStackIndex;
}

export function upsertOverlay(entry: OverlayEntry): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: [...entries.filter(({ id }) => id !== entry.id), entry].sort(
      (first, second) => first.stackIndex - second.stackIndex,
    ),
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

export function removeAllOverlays(): void {
  useOverlayStore.setState({ entries: [] });
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.id !== id),
  }));
}
