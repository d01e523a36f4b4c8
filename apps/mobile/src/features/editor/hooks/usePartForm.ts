import { zodResolver } from "@hookform/resolvers/zod";
import { formatLengthText } from "@sheetwright/core/editor/fieldText";
import {
  createPartFormSchema,
  type PartDraft,
  type PartFormValues,
} from "@sheetwright/core/editor/partForm";
import type { PartGeometry, PartSize } from "@sheetwright/core/shapes/shape";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { useMemo, useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import {
  type KeypadController,
  useDimensionKeypad,
} from "@/components/useDimensionKeypad";

interface PartFormOptions {
  unit: LengthUnit;
  defaultValues: PartFormValues;
  /** The stored size of the part that is edited. */
  initialSize?: PartSize;
  onSubmit: (draft: PartDraft) => unknown;
}

export interface PartForm {
  form: UseFormReturn<PartFormValues, unknown, PartDraft>;
  keypad: KeypadController<"lengthMm" | "widthMm" | "qty">;
  /** The size whose rounded text the form was given. */
  exactSize: PartSize | undefined;
  updateValues: (values: Partial<PartFormValues>) => void;
  updateGeometry: (geometry: PartGeometry) => void;
}

export function usePartForm({
  unit,
  defaultValues,
  initialSize,
  onSubmit,
}: PartFormOptions): PartForm {
  const [exactSize, setExactSize] = useState(initialSize);
  const resolver = useMemo(
    () => zodResolver(createPartFormSchema(unit, exactSize)),
    [unit, exactSize],
  );
  const form = useForm({ defaultValues, resolver });
  const keypad = useDimensionKeypad(
    form,
    {
      lengthMm: { label: "Length", format: unit },
      widthMm: { label: "Width", format: unit },
      qty: { label: "Qty", format: "integer", placeholder: "1", flex: 0.52 },
    },
    onSubmit,
  );

  function updateValues(changedValues: Partial<PartFormValues>): void {
    form.reset(
      { ...form.getValues(), ...changedValues },
      { keepDefaultValues: true },
    );
  }

  function updateGeometry({
    shapeId,
    shapeParams,
    lengthMm,
    widthMm,
  }: PartGeometry): void {
    setExactSize({ lengthMm, widthMm });
    updateValues({
      shapeId,
      shapeParams,
      lengthMm: formatLengthText(lengthMm, unit),
      widthMm: formatLengthText(widthMm, unit),
    });
  }

  return { form, keypad, exactSize, updateValues, updateGeometry };
}
