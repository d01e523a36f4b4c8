import { arrangeSheetView } from "./arrangeSheetView";

const SHEET_BOUNDS = { x: 0, y: 0, w: 2440, h: 1220 };

describe("arrangeSheetView", () => {
  it.each([
    ["column", { width: 364, height: 500 }, 1],
    ["table", { width: 349, height: 390 }, 1],
    ["shortTable", { width: 294, height: 290 }, 1],
    ["table", { width: 364, height: 500 }, 1.3],
    ["row", { width: 638, height: 460 }, 1],
  ])(
    "selects the format %s for %j at a fontScale of %d",
    (expectedFormat, size, fontScale) => {
      expect(arrangeSheetView(SHEET_BOUNDS, size, fontScale).figureFormat).toBe(
        expectedFormat,
      );
    },
  );
});
