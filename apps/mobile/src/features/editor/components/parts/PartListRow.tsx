import {
  isSameSize,
  type SizeResolver,
} from "@sheetwright/core/bands/partSizes";
import type { PartProblem } from "@sheetwright/core/checks/checkProject";
import { describeFitProblem } from "@sheetwright/core/checks/describeFitProblem";
import {
  type FitProblem,
  ROTATION_FIXES,
} from "@sheetwright/core/checks/findFitProblem";
import { findTrimFix } from "@sheetwright/core/checks/findTrimFix";
import { findSheetOfMaterial } from "@sheetwright/core/editor/projectMaterials";
import type { Part } from "@sheetwright/core/records/part";
import type { StockSheet } from "@sheetwright/core/records/stockSheet";
import { formatSize } from "@sheetwright/core/units/formatLength";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/Text";
import type { LabeledAction } from "@/components/types";
import type { PartSelection } from "@/features/groups/hooks/usePartSelection";
import { useRecordStore } from "@/records/recordStoreContext";
import {
  deletePart,
  duplicatePart,
  updatePart,
} from "../../actions/partActions";
import type { EditorForm } from "../../editorForm";
import { PartRow } from "./PartRow";
import { ProblemDetails } from "./ProblemDetails";
import { SwipeableRow } from "./SwipeableRow";

const ROTATION_FIX_LABELS = {
  grain: "Unlock grain",
  setting: "Allow rotation",
};

interface PartListRowProps<Problem> {
  projectId: string;
  unit: LengthUnit;
  sheets: StockSheet[];
  part: Part;
  resolveSizes: SizeResolver;
  hasSizeColumn: boolean;
  context: string;
  problem: Problem;
  /** Undefined unless parts are being selected. */
  isSelected: boolean | undefined;
  onToggleParts: PartSelection["toggleParts"];
  onOpenForm: (form: EditorForm) => void;
}

function FitProblemDetails({
  projectId,
  unit,
  sheets,
  part,
  resolveSizes,
  problem,
  onOpenForm,
}: PartListRowProps<FitProblem>): ReactElement {
  const store = useRecordStore();
  const { excess, reason } = describeFitProblem(problem, unit);
  const { stock, rotationBlocker } = problem;
  const { cutSize } = resolveSizes(part);
  const subject = isSameSize(cutSize, part)
    ? "It"
    : `Cut at ${formatSize(cutSize.lengthMm, cutSize.widthMm, unit)}, it`;
  const initialValues = {
    ...findSheetOfMaterial(sheets, stock.materialKey),
    qty: null,
    pricePerSheet: null,
  };
  const sheet = sheets.find(({ id }) => id === stock.stockSheetId);
  const trimFix = sheet && findTrimFix({ ...part, ...cutSize }, sheet);

  const fixes: LabeledAction[] = [
    {
      label: "Edit size",
      onPress: () => onOpenForm({ type: "editPart", part }),
    },
    {
      label: "Add a larger sheet",
      onPress: () => onOpenForm({ type: "addSheet", initialValues }),
    },
  ];
  if (trimFix) {
    fixes.unshift({
      label: "Trim per edge",
      onPress: () =>
        onOpenForm({
          type: "editSheet",
          sheet,
          initialValues: { edgeTrimsMm: trimFix.edgeTrimsMm },
        }),
    });
  }
  if (rotationBlocker) {
    fixes.unshift({
      label: ROTATION_FIX_LABELS[rotationBlocker],
      onPress: () =>
        updatePart(store, projectId, part, ROTATION_FIXES[rotationBlocker]),
    });
  }

  return (
    <ProblemDetails fixes={fixes}>
      {subject} is <Text weight="semibold">{excess}</Text>.{" "}
      {[reason, trimFix?.hint].filter(Boolean).join(" ")}
    </ProblemDetails>
  );
}

/** A part in the list, with its swipe actions and the fixes for its problem. */
export const PartListRow = memo(function PartListRow(
  props: PartListRowProps<PartProblem | undefined>,
): ReactElement {
  const { projectId, unit, part, context, problem, isSelected, onOpenForm } =
    props;
  const store = useRecordStore();
  const editPart = (): void => onOpenForm({ type: "editPart", part });
  const togglePart = (): void => props.onToggleParts([part]);
  const isSelecting = isSelected !== undefined;
  const handlePress = isSelecting ? togglePart : editPart;
  const fixes: LabeledAction[] = [{ label: "Edit part", onPress: editPart }];
  if (problem?.kind === "setDoesNotFit" || problem?.kind === "invalidSet") {
    fixes.unshift({
      label: "Edit set",
      onPress: () => onOpenForm({ type: "editGrainSet", parts: [part] }),
    });
  }

  return (
    <View className="border-gray-4 border-b">
      <SwipeableRow
        recordId={part.id}
        enabled={!isSelecting}
        onDuplicate={() => duplicatePart(store, projectId, part)}
        onDelete={() => deletePart(store, projectId, part)}
      >
        {(isSwiped) => (
          <PartRow
            part={part}
            unit={unit}
            problem={problem}
            sizes={props.resolveSizes(part)}
            hasSizeColumn={props.hasSizeColumn}
            context={context}
            isSelected={isSelected}
            onPress={isSwiped ? undefined : handlePress}
            onLongPress={togglePart}
          />
        )}
      </SwipeableRow>
      {problem?.kind === "doesNotFit" && (
        <FitProblemDetails {...props} problem={problem} />
      )}
      {problem && "message" in problem && (
        <ProblemDetails fixes={fixes}>{problem.message}</ProblemDetails>
      )}
    </View>
  );
});
