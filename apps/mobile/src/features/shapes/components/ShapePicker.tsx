import { RECTANGLE_SHAPE_ID } from "@sheetwright/core/records/part";
import type { PartGeometry } from "@sheetwright/core/shapes/shape";
import type { DraftGeometry } from "@sheetwright/core/shapes/shapeForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { FullScreenPanel } from "@/components/overlay/FullScreenPanel";
import { Overlay } from "@/components/overlay/Overlay";
import { useCloseGuard } from "@/components/useCloseGuard";
import { useRequireFeature } from "@/features/plans/hooks/useFeature";
import { useWindowSizeClass } from "@/lib/useWindowSizeClass";
import { useShapeForm } from "../hooks/useShapeForm";
import { SplitPickerLayout } from "./SplitPickerLayout";
import { StackedPickerLayout } from "./StackedPickerLayout";

interface ShapePickerProps {
  /** The geometry that the picker opens with. */
  value: DraftGeometry;
  unit: LengthUnit;
  partName: string;
  /** Receives a valid geometry, whose size can differ from that of `value`. `onClose` is not called. */
  onSelect: (geometry: PartGeometry) => void;
  onClose: () => void;
}

/** The full-screen shape picker. It is open while mounted, above any open sheet. */
export function ShapePicker({
  value,
  unit,
  partName,
  onSelect,
  onClose,
}: ShapePickerProps): ReactElement {
  const requireFeature = useRequireFeature();
  const form = useShapeForm(value, unit, submitGeometry);
  const { requestClose, discardDialog } = useCloseGuard(
    form.hasTypedText,
    onClose,
  );
  const { width, height } = useWindowDimensions();
  const isStacked = useWindowSizeClass() === "compact" && height > width;
  const Layout = isStacked ? StackedPickerLayout : SplitPickerLayout;

  /** A part's existing shape stays editable after a downgrade. */
  function submitGeometry(geometry: PartGeometry): void {
    if ([RECTANGLE_SHAPE_ID, value.shapeId].includes(geometry.shapeId))
      onSelect(geometry);
    else requireFeature("shapes", () => onSelect(geometry));
  }

  return (
    <>
      <Overlay onClose={form.isKeypadVisible ? form.hideKeypad : requestClose}>
        <FullScreenPanel label="Shape" onClose={requestClose}>
          <Layout form={form} partName={partName} onClose={requestClose} />
        </FullScreenPanel>
      </Overlay>
      {discardDialog}
    </>
  );
}
