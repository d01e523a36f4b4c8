import type {
  DecimalSeparator,
  ImportField,
  SourceUnit,
} from "@sheetwright/core/import/importSettings";
import type { SelectOption } from "@/components/types";

export const FIELD_LABELS: Record<ImportField, string> = {
  name: "Name",
  length: "Length",
  width: "Width",
  qty: "Quantity",
  grain: "Grain",
  material: "Material",
  thickness: "Thickness",
  rotation: "Can rotate",
  group: "Cabinet or group",
  shape: "Shape",
  grainSet: "Matched set",
  bands: "All edges in one column",
  bandTop: "Top edge",
  bandBottom: "Bottom edge",
  bandLeft: "Left edge",
  bandRight: "Right edge",
  bandLengthCount: "Number of long edges",
  bandWidthCount: "Number of short edges",
  bandName: "Band name",
  lengthRemainder: "Length’s inches or fraction",
  widthRemainder: "Width’s inches or fraction",
  unit: "Unit of each row",
  enabled: "Row switched on",
};

export const SOURCE_UNIT_OPTIONS: SelectOption<SourceUnit>[] = [
  { value: "mm", label: "Millimetres" },
  { value: "cm", label: "Centimetres" },
  { value: "m", label: "Metres" },
  { value: "in", label: "Inches" },
  { value: "ft", label: "Feet" },
];

export const SEPARATOR_OPTIONS: SelectOption<DecimalSeparator>[] = [
  { value: ".", label: "Decimal point", description: "1,234.5" },
  { value: ",", label: "Decimal comma", description: "1.234,5" },
];

export const ENCODING_OPTIONS: SelectOption<string>[] = [
  { value: "utf-8", label: "UTF-8", description: "Most files" },
  {
    value: "windows-1252",
    label: "Windows-1252",
    description: "Excel in Western Europe and the Americas",
  },
  {
    value: "windows-1250",
    label: "Windows-1250",
    description: "Excel in Polish, Czech and Hungarian",
  },
  {
    value: "windows-1251",
    label: "Windows-1251",
    description: "Excel in Russian and Ukrainian",
  },
  { value: "utf-16le", label: "UTF-16", description: "Excel’s Unicode Text" },
  {
    value: "iso-8859-2",
    label: "ISO-8859-2",
    description: "Older Central European programs",
  },
  {
    value: "macintosh",
    label: "Mac Roman",
    description: "Older Excel for Mac",
  },
];
