import type { Part } from "@sheetwright/core/records/part";
import { useFocusEffect } from "expo-router";
import { useCallback, useMemo } from "react";
import useLatestCallback from "use-latest-callback";
import { playHaptic } from "@/lib/haptics";
import { subscribeToDismissRequests } from "@/platform/dismissRequests";

export interface PartSelection {
  /** True from `addParts` until `endSelection`, also while no part is selected. */
  isActive: boolean;
  /** In the order in which they were selected. */
  parts: Part[];
  hasParts: (parts: readonly Part[]) => boolean;
  addParts: (parts: readonly Part[]) => void;
  /** Deselects `parts` when all of them are selected, and selects them otherwise. Its identity is stable. */
  toggleParts: (parts: readonly Part[]) => void;
  endSelection: () => void;
}

export function usePartSelection(
  projectParts: readonly Part[],
  selectedIds: ReadonlySet<string> | null,
  setSelectedIds: (ids: ReadonlySet<string> | null) => void,
): PartSelection {
  const isActive = selectedIds !== null;
  const selectedParts = useMemo(() => {
    if (!selectedIds) return [];
    const partsById = new Map(projectParts.map((part) => [part.id, part]));
    return [...selectedIds].flatMap((id) => partsById.get(id) ?? []);
  }, [projectParts, selectedIds]);

  const endSelection = useLatestCallback((): void => setSelectedIds(null));

  useFocusEffect(
    useCallback(
      () => (isActive ? subscribeToDismissRequests(endSelection) : undefined),
      [isActive, endSelection],
    ),
  );

  function hasParts(parts: readonly Part[]): boolean {
    return parts.every(({ id }) => selectedIds?.has(id));
  }

  function setPartsSelected(parts: readonly Part[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of parts) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    playHaptic("selection");
    setSelectedIds(nextIds);
  }

  const toggleParts = useLatestCallback((parts: readonly Part[]): void =>
    setPartsSelected(parts, !hasParts(parts)),
  );

  return {
    isActive,
    parts: selectedParts,
    hasParts,
    addParts: (parts) => setPartsSelected(parts, true),
    toggleParts,
    endSelection,
  };
}
