import { useWindowDimensions } from "react-native";
import { useWindowLayout } from "@/lib/windowLayout";

/** Below this width, at the default text size, the grain column is left out. */
const GRAIN_COLUMN_MIN_WIDTH = 370;

interface PreviewColumn {
  field: "name" | "length" | "width" | "qty" | "grain";
  label: string;
  /** The column's share of the row. */
  flex: number;
}

const COLUMNS: PreviewColumn[] = [
  { field: "name", label: "Name", flex: 90 },
  { field: "length", label: "Length", flex: 72 },
  { field: "width", label: "Width", flex: 66 },
  { field: "qty", label: "Qty", flex: 50 },
  { field: "grain", label: "Grain", flex: 64 },
];

export function usePreviewColumns(): PreviewColumn[] {
  const { width, fontScale } = useWindowDimensions();
  // In landscape the import settings take the other half.
  const listWidth = useWindowLayout().isPhoneLandscape ? width / 2 : width;
  return listWidth / fontScale >= GRAIN_COLUMN_MIN_WIDTH
    ? COLUMNS
    : COLUMNS.filter(({ field }) => field !== "grain");
}
