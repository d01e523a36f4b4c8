import {
  type BandEdges,
  NO_BAND_EDGES,
  type PartValues,
  PROJECT_BAND_ID,
  RECTANGLE_SHAPE_ID,
} from "../records/part";
import type { StockSheetValues } from "../records/stockSheet";
import { hashInputs } from "../runs/hashInputs";
import { formatPartCode } from "./partCode";
import { PROJECT_DEFAULTS } from "./projectDefaults";
import type { ProjectInputValues } from "./projectInputs";

const OAK = { material: "Oak veneer ply", thicknessMm: 18 };
const MDF = { material: "White MDF", thicknessMm: 6 };

const FULL_SHEET = {
  lengthMm: 2440,
  widthMm: 1220,
  kerfMm: 3,
  trimMm: 10,
  edgeTrimsMm: null,
  minBreakOffMm: 0,
  allowanceMm: 0,
  deletedAt: null,
};

const SHEETS: StockSheetValues[] = [
  {
    ...FULL_SHEET,
    ...OAK,
    grain: "length",
    qty: 5,
    pricePerSheet: 86,
    sortIndex: 0,
  },
  {
    ...FULL_SHEET,
    ...MDF,
    grain: "none",
    qty: null,
    pricePerSheet: 24,
    sortIndex: 1,
  },
];

const GRAIN_LOCKED_OAK = { ...OAK, grainLocked: true };
const ROTATABLE_OAK = { ...OAK, grainLocked: false };
const ROTATABLE_MDF = { ...MDF, grainLocked: false };

const FRONT_EDGE: BandEdges = { ...NO_BAND_EDGES, bottom: PROJECT_BAND_ID };
const ALL_EDGES: BandEdges = {
  top: PROJECT_BAND_ID,
  bottom: PROJECT_BAND_ID,
  left: PROJECT_BAND_ID,
  right: PROJECT_BAND_ID,
};

type PartRow = [
  name: string,
  lengthMm: number,
  widthMm: number,
  qty: number,
  stock: Pick<PartValues, "material" | "thicknessMm" | "grainLocked">,
  bandEdges: BandEdges,
];

const PART_ROWS: PartRow[] = [
  ["Base side", 720, 560, 6, GRAIN_LOCKED_OAK, FRONT_EDGE],
  ["Base bottom", 564, 560, 3, GRAIN_LOCKED_OAK, FRONT_EDGE],
  ["Door", 716, 396, 3, GRAIN_LOCKED_OAK, ALL_EDGES],
  ["Drawer front", 596, 145, 3, GRAIN_LOCKED_OAK, ALL_EDGES],
  ["Rail", 564, 90, 6, ROTATABLE_OAK, NO_BAND_EDGES],
  ["End shelf", 250, 250, 3, ROTATABLE_OAK, NO_BAND_EDGES],
  ["Wall side", 720, 300, 6, GRAIN_LOCKED_OAK, FRONT_EDGE],
  ["Wall shelf", 364, 300, 8, ROTATABLE_OAK, FRONT_EDGE],
  ["Plinth", 1800, 150, 1, GRAIN_LOCKED_OAK, FRONT_EDGE],
  ["Base back", 716, 596, 3, ROTATABLE_MDF, NO_BAND_EDGES],
  ["Wall back", 716, 396, 3, ROTATABLE_MDF, NO_BAND_EDGES],
];

function buildPart(
  [name, lengthMm, widthMm, qty, stock, bandEdges]: PartRow,
  index: number,
): PartValues {
  return {
    ...stock,
    code: formatPartCode(index),
    name,
    groupName: "",
    lengthMm,
    widthMm,
    isCutSize: false,
    grainSet: null,
    qty,
    shapeId: RECTANGLE_SHAPE_ID,
    shapeParams: {},
    rotationAllowed: !stock.grainLocked,
    bandEdges,
    sortIndex: index,
    deletedAt: null,
  };
}

export const SAMPLE_KITCHEN: ProjectInputValues = {
  project: {
    ...PROJECT_DEFAULTS,
    name: "Sample kitchen",
    unit: "mm",
    bandPricePerM: 0.8,
    labourRate: 45,
    marginPct: 25,
    isSample: true,
  },
  sheets: SHEETS,
  parts: PART_ROWS.map(buildPart),
};

/** The `inputsHash` of the unedited sample, the only inputs whose calculation uses no quota. */
export const SAMPLE_KITCHEN_INPUTS_HASH = hashInputs({
  ...SAMPLE_KITCHEN,
  bands: [],
});
