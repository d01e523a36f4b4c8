import { describe, expect, it } from "vitest";
import { applyZoom, fitSheet, transformRectangle } from "./transform";

const SHEET = { x: 0, y: 0, w: 2000, h: 1000 };
const PORTRAIT = { x: 0, y: 0, w: 250, h: 500 };
const LANDSCAPE = { x: 0, y: 0, w: 600, h: 250 };

describe("fitSheet", () => {
  it.each([
    ["portrait", PORTRAIT, true],
    ["landscape", LANDSCAPE, false],
  ])("takes the larger orientation in a %s frame", (_, frame, isRotated) => {
    expect(fitSheet(SHEET, frame)).toMatchObject({
      isRotated,
      pointsPerMm: 0.25,
    });
  });

  it("centers the sheet", () => {
    expect(transformRectangle(fitSheet(SHEET, LANDSCAPE), SHEET)).toEqual({
      x: 50,
      y: 0,
      w: 500,
      h: 250,
    });
  });

  it("turns the top left corner to the top right instead of mirroring", () => {
    const corner = { x: 0, y: 0, w: 400, h: 200 };

    expect(transformRectangle(fitSheet(SHEET, PORTRAIT), corner)).toEqual({
      x: 200,
      y: 0,
      w: 50,
      h: 100,
    });
  });
});

describe("applyZoom", () => {
  it("scales about the viewport's origin, then translates", () => {
    const transform = applyZoom(fitSheet(SHEET, PORTRAIT), {
      scale: 2,
      x: -10,
      y: -20,
    });

    expect(transformRectangle(transform, SHEET)).toEqual({
      x: -10,
      y: -20,
      w: 500,
      h: 1000,
    });
  });
});
