import type { Rectangle } from "@sheetwright/solver/model/layout";
import { flattenOutline, type Outline, type Point } from "./outline";

const GRID_SIZE = 16;

/** Returns the x coordinates at which the horizontal line at `y` crosses `polygon`. */
function findCrossings(polygon: Point[], y: number): number[] {
  return polygon.flatMap((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start.y < y === end.y < y) return [];
    return start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
  });
}

function isRectangle({ segments }: Outline): boolean {
  return (
    segments.length === 4 &&
    segments.every(
      ({ kind, start, end }) =>
        kind === "line" && (start.x === end.x || start.y === end.y),
    )
  );
}

/**
 * Returns the largest rectangle of grid cells whose centres are inside `outline`.
 * It can exceed the outline by half a cell, which is 1/32 of the bounding box.
 */
export function findLabelBox(outline: Outline): Rectangle {
  const { bounds } = outline;
  if (isRectangle(outline)) return bounds;

  const polygon = flattenOutline(outline);
  const cellWidth = bounds.w / GRID_SIZE;
  const cellHeight = bounds.h / GRID_SIZE;
  // For each column, the number of consecutive inside cells that end at the current row.
  let runLengths = new Array<number>(GRID_SIZE).fill(0);
  let largest = { x: 0, y: 0, w: 0, h: 0 };

  for (let row = 0; row < GRID_SIZE; row++) {
    const crossings = findCrossings(
      polygon,
      bounds.y + (row + 0.5) * cellHeight,
    );
    runLengths = runLengths.map((runLength, column) => {
      const centerX = bounds.x + (column + 0.5) * cellWidth;
      const isInside = crossings.filter((x) => x < centerX).length % 2 === 1;
      return isInside ? runLength + 1 : 0;
    });
    for (let left = 0; left < GRID_SIZE; left++) {
      let h = GRID_SIZE;
      for (let w = 1; left + w <= GRID_SIZE && h > 0; w++) {
        h = Math.min(h, runLengths[left + w - 1]);
        if (w * h > largest.w * largest.h)
          largest = { x: left, y: row + 1 - h, w, h };
      }
    }
  }
  return {
    x: bounds.x + largest.x * cellWidth,
    y: bounds.y + largest.y * cellHeight,
    w: largest.w * cellWidth,
    h: largest.h * cellHeight,
  };
}
