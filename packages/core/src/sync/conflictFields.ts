import { EDGES } from "@sheetwright/solver/model/job";
import { formatBand } from "../bands/formatBand";
import { PAPER_SIZE_NAMES } from "../documents/paperSize";
import { SET_DIRECTION_NAMES } from "../grainSets/describeSet";
import type { Band } from "../records/band";
import type { EntityValues } from "../records/entities";
import type { FieldValues } from "../records/operation";
import { CUT_TYPE_NAMES } from "../runs/cutTypeNames";
import { FIRST_CUT_NAMES } from "../runs/sawSettings";
import { getShapeName } from "../shapes/catalog";
import { getBandedEdges } from "../shapes/edgeLengths";
import { formatLength } from "../units/formatLength";
import { formatMaterial } from "../units/formatMaterial";
import { formatInteger } from "../units/formatQuantities";
import type { LengthUnit } from "../units/lengthUnit";
import { formatBandPrice } from "../units/money";

export interface ValueFormat {
  unit: LengthUnit;
  currency: string;
  /** Names the bands of a part. */
  bands?: readonly Band[];
}

/** The fields of every entity that users edit. A formatter reads only its own field and those coupled to it. */
type EditableValues = EntityValues<"workspaceSettings"> &
  EntityValues<"project"> &
  EntityValues<"stockSheet"> &
  EntityValues<"remnant"> &
  Omit<EntityValues<"band">, "thicknessMm"> &
  Omit<EntityValues<"part">, "qty">;

type FieldText = [
  label: string,
  formatValue: (values: EditableValues, format: ValueFormat) => string,
];

const EMPTY_TEXT = "None";

function formatSwitch(isOn: boolean): string {
  return isOn ? "On" : "Off";
}

function formatPrice(price: number | null, { currency }: ValueFormat): string {
  return price === null ? "No price" : formatBandPrice(price, currency);
}

function formatTrim(
  { trimMm, edgeTrimsMm }: EditableValues,
  { unit }: ValueFormat,
): string {
  if (!edgeTrimsMm) return formatLength(trimMm, unit);
  return EDGES.map(
    (edge) => `${formatLength(edgeTrimsMm[edge], unit)} ${edge}`,
  ).join(", ");
}

function formatShape(
  { shapeId, shapeParams }: EditableValues,
  { unit }: ValueFormat,
): string {
  const lengths = Object.values(shapeParams).map((lengthMm) =>
    formatLength(lengthMm, unit),
  );
  return [getShapeName(shapeId), ...lengths].join(" · ");
}

function formatBandEdges(
  { bandEdges }: EditableValues,
  { unit, bands }: ValueFormat,
): string {
  const edgeTexts = getBandedEdges(bandEdges).map((edge) => {
    const band = bands?.find(({ id }) => id === bandEdges[edge]);
    return band ? `${edge} (${formatBand(band, unit)})` : edge;
  });
  return edgeTexts.join(", ") || EMPTY_TEXT;
}

function formatGrainSet({ grainSet }: EditableValues): string {
  if (!grainSet) return EMPTY_TEXT;
  const positions = grainSet.positions.map((position) => position + 1);
  return `${SET_DIRECTION_NAMES[grainSet.direction]}, position ${positions.join(", ")}`;
}

const FIELD_TEXTS: Partial<Record<string, FieldText>> = {
  name: ["Name", ({ name }) => name || EMPTY_TEXT],
  code: ["Code", ({ code }) => code],
  groupName: ["Group", ({ groupName }) => groupName || EMPTY_TEXT],
  material: ["Material", (values, { unit }) => formatMaterial(values, unit)],
  lengthMm: [
    "Length",
    ({ lengthMm }, { unit }) => formatLength(lengthMm, unit),
  ],
  widthMm: ["Width", ({ widthMm }, { unit }) => formatLength(widthMm, unit)],
  qty: [
    "Quantity",
    ({ qty }) => (qty === null ? "Unlimited" : formatInteger(qty)),
  ],
  shapeId: ["Shape", formatShape],
  grainLocked: ["Grain lock", ({ grainLocked }) => formatSwitch(grainLocked)],
  rotationAllowed: [
    "Rotation",
    ({ rotationAllowed }) => formatSwitch(rotationAllowed),
  ],
  grainSet: ["Grain-matched set", formatGrainSet],
  bandEdges: ["Banded edges", formatBandEdges],
  sortIndex: [
    "Position in the list",
    ({ sortIndex }) => formatInteger(Math.ceil(sortIndex) + 1),
  ],
  kerfMm: ["Blade kerf", ({ kerfMm }, { unit }) => formatLength(kerfMm, unit)],
  trimMm: ["Edge trim", formatTrim],
  minBreakOffMm: [
    "Break-off width",
    ({ minBreakOffMm }, { unit }) => formatLength(minBreakOffMm, unit),
  ],
  allowanceMm: [
    "Allowance",
    ({ allowanceMm }, { unit }) => formatLength(allowanceMm, unit),
  ],
  isCutSize: [
    "Size entered",
    ({ isCutSize }) => (isCutSize ? "Cut size" : "Finished size"),
  ],
  thicknessMm: [
    "Thickness",
    ({ thicknessMm }, { unit }) => formatLength(thicknessMm ?? 0, unit),
  ],
  overhangMm: [
    "Overhang",
    ({ overhangMm }, { unit }) => formatLength(overhangMm, unit),
  ],
  pricePerM: [
    "Price per metre",
    ({ pricePerM }, format) => formatPrice(pricePerM, format),
  ],
  grain: [
    "Grain",
    ({ grain }) => (grain === "none" ? EMPTY_TEXT : `Along the ${grain}`),
  ],
  pricePerSheet: [
    "Price each",
    ({ pricePerSheet }, format) => formatPrice(pricePerSheet, format),
  ],
  location: ["Rack location", ({ location }) => location || EMPTY_TEXT],
  reservedProjectId: [
    "Status",
    ({ reservedProjectId }) => (reservedProjectId ? "Reserved" : "Available"),
  ],
  unit: ["Unit", ({ unit }) => unit],
  cutType: ["Cut type", ({ cutType }) => CUT_TYPE_NAMES[cutType]],
  firstCut: ["First cut", ({ firstCut }) => FIRST_CUT_NAMES[firstCut]],
  useRemnants: ["Use remnants", ({ useRemnants }) => formatSwitch(useRemnants)],
  bandPricePerM: [
    "Edge band per metre",
    ({ bandPricePerM }, format) => formatPrice(bandPricePerM, format),
  ],
  labourRate: [
    "Labour",
    ({ labourRate, labourBasis }, format) =>
      `${formatPrice(labourRate, format)} per ${labourBasis}`,
  ],
  marginPct: ["Margin", ({ marginPct }) => `${marginPct}%`],
  currency: ["Currency", ({ currency }) => currency],
  businessName: [
    "Business name",
    ({ businessName }) => businessName || EMPTY_TEXT,
  ],
  contactDetails: [
    "Contact details",
    ({ contactDetails }) => contactDetails || EMPTY_TEXT,
  ],
  taxName: ["Tax name", ({ taxName }) => taxName || EMPTY_TEXT],
  taxPct: [
    "Tax rate",
    ({ taxPct }) => (taxPct === null ? EMPTY_TEXT : `${taxPct}%`),
  ],
  paperSize: ["Paper", ({ paperSize }) => PAPER_SIZE_NAMES[paperSize]],
};

/** Describes `values`, one field or one group of coupled fields, for users. A field without a text shows its raw value. */
export function describeFieldGroup(
  values: FieldValues,
  format: ValueFormat,
): { label: string; text: string } {
  // The order of FIELD_TEXTS decides, so that `material` describes the thickness coupled to it.
  const fieldName = Object.keys(FIELD_TEXTS).find((name) => name in values);
  const fieldText = fieldName && FIELD_TEXTS[fieldName];
  if (!fieldText)
    return { label: "Setting", text: Object.values(values).join(", ") };

  const [label, formatValue] = fieldText;
  return { label, text: formatValue(values as EditableValues, format) };
}
