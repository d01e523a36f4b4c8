import { zodResolver } from "@hookform/resolvers/zod";
import { mapEdges } from "@sheetwright/core/bands/mapEdges";
import {
  createSheetFormSchema,
  getSheetFormValues,
  type SheetDraft,
  type SheetFormValues,
  type SheetNumberField,
} from "@sheetwright/core/editor/sheetForm";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { Edge } from "@sheetwright/solver/model/job";
import { useState } from "react";
import { type UseFormReturn, useController, useForm } from "react-hook-form";
import { createPanelFields } from "@/components/createPanelFields";
import {
  type KeypadController,
  type KeypadField,
  useDimensionKeypad,
} from "@/components/useDimensionKeypad";
import { useCurrency } from "@/records/useCurrency";

type OptionalField = "minBreakOffMm" | "allowanceMm";

interface SheetFormOptions {
  draft: SheetDraft;
  unit: LengthUnit;
  hasQty: boolean;
  onSubmit: (draft: SheetDraft) => unknown;
}

export interface SheetFormController {
  form: UseFormReturn<SheetFormValues, unknown, SheetDraft>;
  keypad: KeypadController<SheetNumberField | `edgeTrimsMm.${Edge}`>;
  hasEdgeTrims: boolean;
  /** Switches between one trim and four, which start from the one. */
  toggleEdgeTrims(): void;
  showField(name: OptionalField): void;
}

export function useSheetForm({
  draft,
  unit,
  hasQty,
  onSubmit,
}: SheetFormOptions): SheetFormController {
  const currency = useCurrency();
  const [isShown, setIsShown] = useState({
    minBreakOffMm: draft.minBreakOffMm > 0,
    allowanceMm: draft.allowanceMm > 0,
  });
  const form = useForm({
    defaultValues: getSheetFormValues(draft, unit),
    resolver: zodResolver(createSheetFormSchema(draft, unit)),
  });
  const { value: hasEdgeTrims, onChange: setHasEdgeTrims } = useController({
    control: form.control,
    name: "hasEdgeTrims",
  }).field;

  function createOptionalLength(label: string, isVisible = true): KeypadField {
    return { label, format: unit, placeholder: "None", isHidden: !isVisible };
  }

  const keypad = useDimensionKeypad(
    form,
    {
      ...createPanelFields(unit),
      kerfMm: createOptionalLength("Blade kerf"),
      trimMm: createOptionalLength("Edge trim", !hasEdgeTrims),
      "edgeTrimsMm.top": createOptionalLength("Trim top", hasEdgeTrims),
      "edgeTrimsMm.bottom": createOptionalLength("Trim bottom", hasEdgeTrims),
      "edgeTrimsMm.left": createOptionalLength("Trim left end", hasEdgeTrims),
      "edgeTrimsMm.right": createOptionalLength("Trim right end", hasEdgeTrims),
      qty: {
        label: "Quantity",
        format: "integer",
        placeholder: "Unlimited",
        isHidden: !hasQty,
      },
      pricePerSheet: {
        label: "Price each",
        format: "decimal",
        placeholder: "Optional",
        suffix: currency,
      },
      minBreakOffMm: createOptionalLength(
        "Minimum break-off width",
        isShown.minBreakOffMm,
      ),
      allowanceMm: createOptionalLength(
        "Allowance per edge",
        isShown.allowanceMm,
      ),
    },
    onSubmit,
  );

  return {
    form,
    keypad,
    hasEdgeTrims,
    toggleEdgeTrims() {
      const edgeText = hasEdgeTrims ? "" : form.getValues("trimMm");
      const trimText = hasEdgeTrims ? form.getValues("edgeTrimsMm.top") : "";
      form.setValue(
        "edgeTrimsMm",
        mapEdges(() => edgeText),
      );
      form.setValue("trimMm", trimText);
      form.clearErrors(["trimMm", "edgeTrimsMm"]);
      setHasEdgeTrims(!hasEdgeTrims);
      keypad.focusField(hasEdgeTrims ? "trimMm" : "edgeTrimsMm.top");
    },
    showField(name) {
      setIsShown({ ...isShown, [name]: true });
      keypad.focusField(name);
    },
  };
}
