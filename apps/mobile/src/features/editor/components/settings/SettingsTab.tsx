import type { PriceField } from "@sheetwright/core/editor/pricesForm";
import type { Project } from "@sheetwright/core/records/project";
import { CUT_TYPE_NAMES } from "@sheetwright/core/runs/cutTypeNames";
import { FIRST_CUT_NAMES } from "@sheetwright/core/runs/sawSettings";
import { formatMoney } from "@sheetwright/core/units/formatQuantities";
import { formatBandPrice } from "@sheetwright/core/units/money";
import { CUT_TYPES, FIRST_CUTS } from "@sheetwright/solver/model/job";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { ScreenScrollView } from "@/components/ScreenScrollView";
import { SelectRow } from "@/components/SelectRow";
import { Switch } from "@/components/Switch";
import { ProBadge } from "@/features/plans/components/ProBadge";
import { useRequireFeature } from "@/features/plans/hooks/useFeature";
import type { GatedAction } from "@/features/plans/plansContext";
import { useRecordStore } from "@/records/recordStoreContext";
import { useCurrency } from "@/records/useCurrency";
import { updateProjectSettings } from "../../actions/updateProjectSettings";
import { CutTypeDrawing } from "./CutTypeDrawing";

const CUT_TYPE_DESCRIPTIONS = {
  guillotine: "Edge to edge, for saws and glass",
  multistage: "Simpler sawing, up to 3 stages",
  nested: "Free placement, for CNC",
};
const FIRST_CUT_DESCRIPTIONS = {
  any: "Whichever wastes least",
  along: "Rip long strips first, as on a table saw",
  across: "Crosscut first, for shorter pieces to handle",
};
const FIRST_CUT_OPTIONS = FIRST_CUTS.map((value) => ({
  value,
  label: FIRST_CUT_NAMES[value],
  description: FIRST_CUT_DESCRIPTIONS[value],
}));
const RATE_SUFFIXES = { hour: "an hour", cut: "a cut", metre: "a metre" };

interface SettingsTabProps {
  project: Project;
  onEditPrices: (initialField: PriceField) => void;
}

export function SettingsTab({
  project,
  onEditPrices,
}: SettingsTabProps): ReactElement {
  const store = useRecordStore();
  const requireFeature = useRequireFeature();
  const currency = useCurrency();

  function selectCutType(cutType: Project["cutType"]): void {
    const saveCutType: GatedAction = (currentStore) =>
      updateProjectSettings(currentStore, project, { cutType });
    if (cutType === "guillotine") saveCutType(store);
    else requireFeature(cutType, saveCutType);
  }

  function formatRate(
    rate: number | null,
    basis: Project["labourBasis"],
    formatPrice = formatMoney,
  ): string {
    return rate === null
      ? "Not set"
      : `${formatPrice(rate, currency)} ${RATE_SUFFIXES[basis]}`;
  }

  return (
    <ScreenScrollView contentClassName="pt-5">
      <ListSection title="Cut type">
        {CUT_TYPES.map((cutType) => (
          <ListRow
            key={cutType}
            title={CUT_TYPE_NAMES[cutType]}
            subtitle={CUT_TYPE_DESCRIPTIONS[cutType]}
            leading={<CutTypeDrawing cutType={cutType} />}
            selected={cutType === project.cutType}
            trailing={
              cutType !== "guillotine" && <ProBadge feature={cutType} />
            }
            onPress={() => selectCutType(cutType)}
            className="py-3.5"
          />
        ))}
      </ListSection>
      <ListSection title="Stock">
        <ListRow
          title="Use remnants first"
          subtitle="When material and thickness match"
          trailing={
            <Switch
              label="Use remnants first"
              value={project.useRemnants}
              onValueChange={(useRemnants) =>
                updateProjectSettings(store, project, { useRemnants })
              }
            />
          }
        />
      </ListSection>
      <ListSection title="Prices">
        <ListRow
          title="Edge band"
          value={formatRate(project.bandPricePerM, "metre", formatBandPrice)}
          chevron
          onPress={() => onEditPrices("bandPricePerM")}
        />
        <ListRow
          title="Labour"
          value={formatRate(project.labourRate, project.labourBasis)}
          chevron
          onPress={() => onEditPrices("labourRate")}
        />
        <ListRow
          title="Margin (added to cost)"
          value={`${project.marginPct}%`}
          chevron
          onPress={() => onEditPrices("marginPct")}
        />
      </ListSection>
      {project.cutType !== "nested" && (
        <ListSection
          title="Saw"
          footer="Blade kerf, trim and break-off width are set on each sheet."
        >
          <SelectRow
            title="First cut"
            options={FIRST_CUT_OPTIONS}
            value={project.firstCut}
            onChange={(firstCut) =>
              updateProjectSettings(store, project, { firstCut })
            }
          />
        </ListSection>
      )}
    </ScreenScrollView>
  );
}
