import { describe, expect, it } from "vitest";
import { buildOutline } from "./buildOutline";
import { placeOutline } from "./placeOutline";
import {
  formatEdgesPath,
  formatOutlinePath,
  formatRelativeOutlinePath,
} from "./svgPath";
import { createGeometry } from "./test/factories";

const rectangle = buildOutline(createGeometry("Rectangle", 60, 40));

describe("formatOutlinePath", () => {
  it.each([
    ["Rectangle", "M0 0m0 0l60 0l0 40l-60 0l0 -40z"],
    ["Half ellipse", "M0 0m0 40a30 40 0 0 1 60 0l-60 0z"],
    ["Coved corner", "M0 0m0 0l40 0a20 20 0 0 0 20 20l0 20l-60 0l0 -40z"],
  ])("formats the lines and arcs of: %s", (name, expectedPath) => {
    expect(formatOutlinePath(buildOutline(createGeometry(name, 60, 40)))).toBe(
      expectedPath,
    );
  });

  it("rounds the corners between lines", () => {
    expect(formatOutlinePath(rectangle, 2)).toBe(
      "M0 0m2 0l56 0q2 0 2 2l0 36q0 2 -2 2l-56 0q-2 0 -2 -2l0 -36q0 -2 2 -2z",
    );
  });

  it("draws an impossible shape as its bounding box", () => {
    expect(
      formatOutlinePath(buildOutline(createGeometry("Circle", 60, 40))),
    ).toBe(formatOutlinePath(rectangle));
  });
});

describe("formatRelativeOutlinePath", () => {
  it("is independent of the outline's position", () => {
    const translatedRectangle = placeOutline(rectangle, {
      ...rectangle.bounds,
      x: 15,
      y: 25,
    });

    expect(formatRelativeOutlinePath(translatedRectangle)).toBe(
      formatRelativeOutlinePath(rectangle),
    );
  });
});

describe("formatEdgesPath", () => {
  it("joins adjacent edges", () => {
    expect(formatEdgesPath(rectangle, ["top", "right"])).toBe(
      "M0 0m0 0l60 0l0 40",
    );
  });

  it("starts a subpath for each of two opposite edges", () => {
    expect(formatEdgesPath(rectangle, ["top", "bottom"])).toBe(
      "M0 0m0 0l60 0m0 40l-60 0",
    );
  });

  it("is empty for an edge that the shape lacks", () => {
    expect(
      formatEdgesPath(buildOutline(createGeometry("Triangle", 60, 40)), [
        "top",
      ]),
    ).toBe("");
  });
});
