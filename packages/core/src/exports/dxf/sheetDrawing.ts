import {
  Colors,
  DxfWriter,
  LWPolylineFlags,
  point3d,
  TextHorizontalAlignment,
  Units,
  type vec3_t,
} from "@tarikjabiri/dxf";
import { collapseWhitespace } from "../../documents/text";
import type { Outline, Point } from "../../shapes/outline";
import { MM_PER_UNIT } from "../../units/lengthUnit";
import { listVertices } from "./polyline";

export type DxfUnit = "mm" | "in";

const LAYER_COLORS = {
  SHEET: Colors.White,
  PARTS: Colors.Blue,
  CUTS: Colors.Red,
  LABELS: Colors.Green,
  NOTES: Colors.Cyan,
  WATERMARK: Colors.Magenta,
};
type LayerName = keyof typeof LAYER_COLORS;

const COORDINATE_RESOLUTION = 1e6;

interface DxfText {
  text: string;
  position: Point;
  heightMm: number;
  /** The default is to start the baseline at `position`. */
  isCentered?: boolean;
  isUpward?: boolean;
}

/** A line break corrupts the file, and `%%`, `^` and a backslash start control codes. */
function escapeText(text: string): string {
  return collapseWhitespace(text).replace(/%(?=%)|\^|\\(?=[UM]\+)/gi, "$& ");
}

/** Writes layout geometry, which is in mm with y pointing down, to a DXF with y pointing up. */
export class SheetDrawing {
  private readonly writer = new DxfWriter();
  private readonly layerNames = new Set<LayerName>();
  private readonly sheetWidthMm: number;
  private readonly unit: DxfUnit;

  constructor(sheetWidthMm: number, unit: DxfUnit) {
    this.sheetWidthMm = sheetWidthMm;
    this.unit = unit;
    this.writer.setUnits(unit === "in" ? Units.Inches : Units.Millimeters);
    this.writer.setVariable("$MEASUREMENT", { 70: unit === "in" ? 0 : 1 });
  }

  addOutline(layerName: LayerName, outline: Outline): void {
    // Reversing the y axis reverses the sign of every angle.
    const vertices = listVertices(outline).map((vertex) => ({
      point: this.convertPoint(vertex),
      bulge: -vertex.bulge,
    }));
    this.writer.addLWPolyline(vertices, {
      layerName: this.declareLayer(layerName),
      flags: LWPolylineFlags.Closed,
    });
  }

  addLine(layerName: LayerName, start: Point, end: Point): void {
    this.writer.addLine(this.convertPoint(start), this.convertPoint(end), {
      layerName: this.declareLayer(layerName),
    });
  }

  addText(
    layerName: LayerName,
    { text, position, heightMm, isCentered, isUpward }: DxfText,
  ): void {
    const point = this.convertPoint(position);
    this.writer.addText(point, this.convertLength(heightMm), escapeText(text), {
      layerName: this.declareLayer(layerName),
      rotation: isUpward ? 90 : 0,
      horizontalAlignment: isCentered
        ? TextHorizontalAlignment.Middle
        : TextHorizontalAlignment.Left,
      secondAlignmentPoint: point,
    });
  }

  toString(): string {
    return this.writer.stringify();
  }

  private declareLayer(layerName: LayerName): LayerName {
    if (!this.layerNames.has(layerName))
      this.writer.addLayer(layerName, LAYER_COLORS[layerName]);
    this.layerNames.add(layerName);
    return layerName;
  }

  private convertLength(lengthMm: number): number {
    return (
      Math.round((lengthMm / MM_PER_UNIT[this.unit]) * COORDINATE_RESOLUTION) /
      COORDINATE_RESOLUTION
    );
  }

  private convertPoint({ x, y }: Point): vec3_t {
    return point3d(
      this.convertLength(x),
      this.convertLength(this.sheetWidthMm - y),
    );
  }
}
