import { parseSetCell, type SetCell } from "../../grainSets/setCell";

export interface RowSet {
  setCell: SetCell | null;
  /** True when the row names a set that it cannot join. */
  hasUnreadSet: boolean;
}

/** Returns a parser for the set cells of one table. A position in a set goes to the first row that names it. */
export function createSetParser(): (text: string) => RowSet {
  const usedPositionKeys = new Set<string>();

  return (text) => {
    const setCell = text === "" ? null : parseSetCell(text);
    if (!setCell) return { setCell, hasUnreadSet: text !== "" };

    const keys = setCell.positions.map(
      (position) => `${position}/${setCell.name}`,
    );
    if (keys.some((key) => usedPositionKeys.has(key)))
      return { setCell: null, hasUnreadSet: true };

    for (const key of keys) usedPositionKeys.add(key);
    return { setCell, hasUnreadSet: false };
  };
}
