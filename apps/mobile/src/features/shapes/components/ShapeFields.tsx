import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { DimensionFieldRow } from "@/components/DimensionFieldRow";
import type { ShapeForm } from "../hooks/useShapeForm";

const MIN_FIELD_WIDTH = 80;
/** Fits a value such as 35 13/16. */
const MIN_INCH_FIELD_WIDTH = 105;

interface ShapeFieldsProps {
  form: ShapeForm;
  width: number;
}

/** One row of fields, or the size above the parameters when they do not fit in `width`. */
export function ShapeFields({ form, width }: ShapeFieldsProps): ReactElement {
  const { shape, unit, keypad } = form;
  const { fontScale } = useWindowDimensions();
  const names = Object.keys(keypad.fields);
  const minFieldWidth = unit === "in" ? MIN_INCH_FIELD_WIDTH : MIN_FIELD_WIDTH;
  const secondRowNames =
    names.length * minFieldWidth * fontScale > width
      ? Object.keys(shape.parameters)
      : [];

  return (
    <>
      <DimensionFieldRow
        keypad={keypad}
        names={names.filter((name) => !secondRowNames.includes(name))}
      />
      {secondRowNames.length > 0 && (
        <DimensionFieldRow keypad={keypad} names={secondRowNames} />
      )}
    </>
  );
}
