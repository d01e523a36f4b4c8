import type { Rectangle } from "@sheetwright/solver/model/layout";
import { overlapsRectangle } from "../../diagram/rectangles";

/** In points. */
const CELL_SIZE = 32;
/** Exceeds the width of any page, in cells. */
const COLUMN_COUNT = 64;

function listCellIndices({ x, y, w, h }: Rectangle): number[] {
  const firstColumn = Math.floor(x / CELL_SIZE);
  const indices: number[] = [];
  for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE <= y + h; row++) {
    for (let column = firstColumn; column * CELL_SIZE <= x + w; column++)
      indices.push(row * COLUMN_COUNT + column);
  }
  return indices;
}

/** A spatial index of the occupied rectangles of a page. */
export class ObstacleGrid {
  private readonly obstaclesByCellIndex = new Map<number, Rectangle[]>();

  addObstacle(obstacle: Rectangle): void {
    for (const cellIndex of listCellIndices(obstacle)) {
      const obstacles = this.obstaclesByCellIndex.get(cellIndex);
      if (obstacles) obstacles.push(obstacle);
      else this.obstaclesByCellIndex.set(cellIndex, [obstacle]);
    }
  }

  overlapsObstacle(rectangle: Rectangle): boolean {
    return listCellIndices(rectangle).some((cellIndex) =>
      this.obstaclesByCellIndex
        .get(cellIndex)
        ?.some((obstacle) => overlapsRectangle(obstacle, rectangle)),
    );
  }
}
