import { describe, expect, it } from "vitest";
import { ObstacleGrid } from "./obstacleGrid";

describe("ObstacleGrid", () => {
  it.each([
    ["at its first corner", { x: -15, y: 15 }, true],
    ["at its last corner, several cells away", { x: 189, y: 99 }, true],
    ["that only touches it", { x: 190, y: 50 }, false],
  ])(
    "tests an obstacle against a rectangle %s",
    (_description, position, expected) => {
      const grid = new ObstacleGrid();
      grid.addObstacle({ x: -10, y: 20, w: 200, h: 80 });

      expect(grid.overlapsObstacle({ ...position, w: 12, h: 12 })).toBe(
        expected,
      );
    },
  );
});
