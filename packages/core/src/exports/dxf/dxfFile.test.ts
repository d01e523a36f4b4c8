import DxfParser from "dxf-parser";
import { uniq } from "es-toolkit/array/uniq";
import { strFromU8, unzipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { runToCompletion } from "../../documents/resumable";
import { buildRunContent } from "../../runs/buildRunContent";
import { buildSnapshot } from "../../runs/buildSnapshot";
import { buildOutline } from "../../shapes/buildOutline";
import { SHAPES } from "../../shapes/catalog";
import { findLimitViolation } from "../../shapes/limits";
import { getDistance, getSegmentPoint } from "../../shapes/outline";
import { suggestShapeParams } from "../../shapes/suggestShapeParams";
import { getShapeByName } from "../../shapes/test/factories";
import {
  createExportSource,
  createGridContent,
  createNamedSource,
  NAMES_TO_ESCAPE,
} from "../../test/exportFactories";
import { createPart, createProjectInputs } from "../../test/factories";
import { createFrontSet } from "../../test/grainSetFactories";
import { createRunContent } from "../../test/runFactories";
import { buildDxfFile } from "./dxfFile";

const SHEET_WIDTH_MM = 1220;
const PART_OFFSET_MM = 10;
const SAMPLE_COUNT = 400;

function parseDxf(source) {
  return new DxfParser().parseSync(
    strFromU8(runToCompletion(buildDxfFile(source)).bytes),
  );
}

function listEntities(source, layerName) {
  return parseDxf(source).entities.filter(({ layer }) => layer === layerName);
}

/** Returns a part of the first width that the shape allows. */
function createShapedPart(shape) {
  return [400, 600, 300, 200]
    .map((widthMm) => {
      const size = { lengthMm: 600, widthMm };
      return createPart({
        ...size,
        qty: 1,
        shapeId: shape.id,
        shapeParams: suggestShapeParams(shape, size, "mm"),
      });
    })
    .find((part) => !findLimitViolation(part));
}

function readPolyline(part, rotated) {
  const inputs = createProjectInputs({ parts: [part] });
  const placements = [
    { partId: part.id, x: PART_OFFSET_MM, y: PART_OFFSET_MM, rotated },
  ];
  const content = buildRunContent(buildSnapshot(inputs, "USD"), {
    patterns: [
      {
        stockSheetId: inputs.sheets[0].id,
        remnantId: null,
        count: 1,
        placements,
      },
    ],
    unplacedParts: [],
  });
  return listEntities(createExportSource({ content }), "PARTS")[0];
}

/** Samples a polyline by the DXF definition of a bulge: positive is counterclockwise. */
function samplePolyline({ vertices }) {
  return vertices.flatMap((start, index) => {
    if (!start.bulge) return start;
    const end = vertices[(index + 1) % vertices.length];
    const halfSweep = 2 * Math.atan(start.bulge);
    const tangentAngle =
      Math.atan2(end.y - start.y, end.x - start.x) - halfSweep;
    return Array.from({ length: SAMPLE_COUNT }, (_, sampleIndex) => {
      const angle = (halfSweep * sampleIndex) / SAMPLE_COUNT;
      const chord =
        (getDistance(start, end) * Math.sin(angle)) / Math.sin(halfSweep);
      return {
        x: start.x + chord * Math.cos(tangentAngle + angle),
        y: start.y + chord * Math.sin(tangentAngle + angle),
      };
    });
  });
}

/** Samples the part as the screen shows it, a rotated one turned clockwise, with y pointing up. */
function sampleExpectedOutline(part, rotated) {
  return buildOutline(part)
    .segments.flatMap((segment) =>
      Array.from({ length: SAMPLE_COUNT }, (_, index) =>
        getSegmentPoint(segment, index / SAMPLE_COUNT),
      ),
    )
    .map(({ x, y }) => (rotated ? { x: part.widthMm - y, y: x } : { x, y }))
    .map(({ x, y }) => ({
      x: PART_OFFSET_MM + x,
      y: SHEET_WIDTH_MM - PART_OFFSET_MM - y,
    }));
}

/** All values are lengths. Mirroring an outline changes the sign of `areaRoot`. */
function measurePolygon(points) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const sums = { area: 0, x: 0, y: 0 };
  for (const [index, start] of points.entries()) {
    const end = points[(index + 1) % points.length];
    const area = (start.x * end.y - end.x * start.y) / 2;
    sums.area += area;
    sums.x += (area * (start.x + end.x)) / 3;
    sums.y += (area * (start.y + end.y)) / 3;
  }
  return {
    width: Math.max(...xs) - Math.min(...xs),
    height: Math.max(...ys) - Math.min(...ys),
    areaRoot: Math.sign(sums.area) * Math.sqrt(Math.abs(sums.area)),
    centroidX: sums.x / sums.area,
    centroidY: sums.y / sums.area,
  };
}

describe("buildDxfFile", () => {
  describe.each([false, true])("with rotated = %s", (rotated) => {
    it.each(SHAPES)(
      "writes $name closed, at its size and unmirrored",
      (shape) => {
        const part = createShapedPart(shape);
        const expected = measurePolygon(sampleExpectedOutline(part, rotated));

        const polyline = readPolyline(part, rotated);

        expect(polyline).toMatchObject({ type: "LWPOLYLINE", shape: true });
        expect(measurePolygon(samplePolyline(polyline))).toEqual({
          width: expect.closeTo(rotated ? part.widthMm : part.lengthMm, 1),
          height: expect.closeTo(rotated ? part.lengthMm : part.widthMm, 1),
          areaRoot: expect.closeTo(expected.areaRoot, 1),
          centroidX: expect.closeTo(expected.centroidX, 1),
          centroidY: expect.closeTo(expected.centroidY, 1),
        });
      },
    );
  });

  it("writes a circle as four arcs", () => {
    const { vertices } = readPolyline(
      createShapedPart(getShapeByName("Circle")),
      false,
    );

    expect(vertices.map(({ bulge }) => bulge)).toEqual(
      Array(4).fill(expect.closeTo(-Math.tan(Math.PI / 8), 9)),
    );
  });

  it.each([
    ["mm", 4, 1320],
    ["cm", 4, 1320],
    ["in", 1, 1320 / 25.4],
  ])(
    "declares the unit of a project in %s",
    (unit, expectedUnitCode, expectedLength) => {
      const { header, entities } = parseDxf(createExportSource({ unit }));

      expect(header.$INSUNITS).toBe(expectedUnitCode);
      expect(entities[0].vertices[1].x).toBeCloseTo(expectedLength, 5);
    },
  );

  it.each([
    ["group", [createPart({ groupName: "Island" })], "Island"],
    ["position in its set", createFrontSet(), "2 of 3"],
  ])("labels a part with its %s", (_description, parts, expected) => {
    const source = createExportSource({ content: createRunContent({ parts }) });

    expect(listEntities(source, "LABELS")).toContainEqual(
      expect.objectContaining({ text: expect.stringContaining(expected) }),
    );
  });

  it("separates the sheet, parts, labels, cuts and notes", () => {
    const layerNames = parseDxf(createExportSource()).entities.map(
      ({ layer }) => layer,
    );

    expect(uniq(layerNames)).toEqual([
      "SHEET",
      "PARTS",
      "LABELS",
      "CUTS",
      "NOTES",
    ]);
  });

  it("puts the watermark on its own layer outside the sheet", () => {
    const [watermark] = listEntities(
      createExportSource({ hasWatermark: true }),
      "WATERMARK",
    );

    expect(watermark.text).toBe("Sheetwright Free");
    expect(watermark.startPoint.y).toBeGreaterThan(SHEET_WIDTH_MM);
  });

  it.each(NAMES_TO_ESCAPE)("keeps the name %j as text", (name) => {
    expect(listEntities(createNamedSource(name), "LABELS")).toMatchObject([
      { text: `A ${name.replace("\n", " ")}` },
    ]);
  });

  it("stores several layouts uncompressed in a ZIP", () => {
    const { bytes } = runToCompletion(
      buildDxfFile(createExportSource({ content: createGridContent(2, 2, 2) })),
    );

    const storedFiles = unzipSync(bytes, {
      filter: ({ size, originalSize }) => size >= originalSize,
    });

    expect(Object.keys(storedFiles)).toEqual([
      expect.stringMatching(/^Kitchen \w{4} sheet 1 mm\.dxf$/),
      expect.stringMatching(/^Kitchen \w{4} sheet 2 mm\.dxf$/),
    ]);
  });
});
