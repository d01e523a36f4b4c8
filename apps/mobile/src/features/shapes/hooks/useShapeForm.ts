import { zodResolver } from "@hookform/resolvers/zod";
import { getShape } from "@sheetwright/core/shapes/catalog";
import type { PartGeometry, Shape } from "@sheetwright/core/shapes/shape";
import {
  createShapeFormSchema,
  type DraftGeometry,
  getShapeFieldLabels,
  getShapeFormValues,
  type ShapeFormValues,
  suggestParameterTexts,
} from "@sheetwright/core/shapes/shapeForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { identity } from "es-toolkit/function/identity";
import { useCallback, useMemo, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import {
  type KeypadController,
  type KeypadField,
  useDimensionKeypad,
} from "@/components/useDimensionKeypad";
import { useShapeValidation } from "./useShapeValidation";

export interface ShapeForm {
  shape: Shape;
  unit: LengthUnit;
  /** The last valid geometry of `shape`; null until there is one. */
  previewGeometry: PartGeometry | null;
  /** No field is active while the keypad is hidden. */
  keypad: KeypadController;
  isKeypadVisible: boolean;
  hasTypedText: boolean;
  selectShape(shape: Shape): void;
  hideKeypad(): void;
}

function getKeypadFields(
  shape: Shape,
  unit: LengthUnit,
  placeholders: ShapeFormValues,
): Record<string, KeypadField> {
  return Object.fromEntries(
    Object.entries(getShapeFieldLabels(shape)).map(([key, label]) => [
      key,
      { label, format: unit, suffix: "", placeholder: placeholders[key] },
    ]),
  );
}

/** The state of the shape picker. `onSubmit` receives only a valid geometry. */
export function useShapeForm(
  initialDraft: DraftGeometry,
  unit: LengthUnit,
  onSubmit: (geometry: PartGeometry) => void,
): ShapeForm {
  const [draft] = useState(initialDraft);
  const [shape, setShape] = useState(getShape(draft.shapeId));
  const [isKeypadVisible, setIsKeypadVisible] = useState(false);

  const schema = useMemo(
    () => createShapeFormSchema(shape, unit, draft),
    [shape, unit, draft],
  );
  const form = useForm<ShapeFormValues, unknown, PartGeometry>({
    resolver: zodResolver(schema),
    defaultValues: getShapeFormValues(shape, unit, draft),
  });
  const values = useWatch({ control: form.control, compute: identity });
  const geometry = useMemo(
    () => schema.safeParse(values).data ?? null,
    [schema, values],
  );
  const { issue, isIssueSettled, lastValidGeometry } = useShapeValidation(
    geometry,
    unit,
  );
  const visibleIssue = isIssueSettled || !isKeypadVisible ? issue : null;

  const defaultTexts = suggestParameterTexts(shape, unit, draft, values);
  const keypad = useDimensionKeypad(
    form,
    getKeypadFields(shape, unit, defaultTexts),
    onSubmit,
  );

  const getActiveName = (): string =>
    isKeypadVisible ? keypad.getActiveName() : "";

  /** An empty parameter shows its default, which follows the part's size. */
  function getText(name: string): string {
    const text = keypad.getText(name);
    return text === "" && name !== getActiveName()
      ? (defaultTexts[name] ?? "")
      : text;
  }

  function focusField(name: string): void {
    setIsKeypadVisible(true);
    keypad.focusField(name);
  }

  const hideKeypad = useCallback((): void => {
    Keyboard.dismiss();
    setIsKeypadVisible(false);
  }, []);

  function submitForm(): void {
    if (!geometry) setIsKeypadVisible(true);
    if (issue) focusField(issue.fieldKey);
    else keypad.submitForm();
  }

  const { getValues, reset } = form;
  const selectShape = useCallback(
    (nextShape: Shape): void => {
      hideKeypad();
      if (nextShape === shape) return;
      setShape(nextShape);
      const { lengthMm, widthMm } = getValues();
      reset(
        { ...getShapeFormValues(nextShape, unit, draft), lengthMm, widthMm },
        { keepDirty: true },
      );
    },
    [shape, unit, draft, hideKeypad, getValues, reset],
  );

  return {
    shape,
    unit,
    previewGeometry:
      lastValidGeometry?.shapeId === shape.id ? lastValidGeometry : null,
    keypad: {
      ...keypad,
      getActiveName,
      getText,
      getError: (name) =>
        visibleIssue?.fieldKey === name
          ? visibleIssue.message
          : keypad.getError(name),
      focusField,
      submitForm,
    },
    isKeypadVisible,
    hasTypedText: form.formState.isDirty,
    selectShape,
    hideKeypad,
  };
}
