import { REMNANTS } from "@sheetwright/core/records/collections";
import type { Remnant } from "@sheetwright/core/records/remnant";
import { sumAreasMm2 } from "@sheetwright/core/remnants/groupRemnants";
import {
  getRemnantStatus,
  isRemnantInStock,
} from "@sheetwright/core/remnants/remnantStatus";
import { searchRemnants } from "@sheetwright/core/remnants/searchRemnants";
import {
  formatMeasure,
  getAreaMeasure,
} from "@sheetwright/core/runs/formatFigures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { Button } from "@/components/Button";
import { ColumnScreen } from "@/components/ColumnScreen";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { FloatingActionButton } from "@/components/FloatingActionButton";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SearchField } from "@/components/SearchField";
import { SkeletonRows } from "@/components/SkeletonRows";
import { describeError } from "@/lib/describeError";
import { useRecords } from "@/records/useRecords";
import { type RemnantFilter, RemnantFilterButton } from "./RemnantFilterButton";
import { RemnantForm } from "./RemnantForm";
import { RemnantList } from "./RemnantList";
import { REMNANT_ROW_HEIGHT } from "./RemnantRow";
import { RemnantsIllustration } from "./RemnantsIllustration";

interface RemnantsScreenProps {
  unit: LengthUnit;
  /** The drawer button, or Back when a project opened the library. */
  navigationButton: ReactNode;
}

function matchesFilter(remnant: Remnant, filter: RemnantFilter): boolean {
  return filter === "inStock"
    ? isRemnantInStock(remnant)
    : getRemnantStatus(remnant) === filter;
}

function summarizeRemnants(
  remnants: Remnant[],
  filter: RemnantFilter,
  unit: LengthUnit,
): string {
  const noun = filter === "inStock" ? "piece" : `${filter} piece`;
  return `${formatCount(remnants.length, noun)} · ${formatMeasure(getAreaMeasure(sumAreasMm2(remnants), unit))}`;
}

export function RemnantsScreen({
  unit,
  navigationButton,
}: RemnantsScreenProps): ReactElement {
  const { data: remnants, error, retry } = useRecords(REMNANTS);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState<RemnantFilter>("inStock");
  const [openForm, setOpenForm] = useState<{ remnant?: Remnant } | null>(null);
  const hasRemnants = remnants !== undefined && remnants.length > 0;
  const matchingRemnants = useMemo(
    () =>
      searchRemnants(
        remnants?.filter((remnant) => matchesFilter(remnant, filter)) ?? [],
        query,
        unit,
      ),
    [remnants, filter, query, unit],
  );
  const addAction = {
    label: "Add remnant",
    icon: PlusIcon,
    onPress: () => setOpenForm({}),
  };

  function clearSearch(): void {
    setQuery("");
    setFilter("inStock");
  }

  function renderContent(): ReactElement {
    if (error)
      return (
        <ErrorState
          title="Couldn’t load your remnants"
          message={describeError(error)}
          onRetry={retry}
        />
      );
    if (!remnants) return <SkeletonRows rowHeight={REMNANT_ROW_HEIGHT} />;
    if (matchingRemnants.length > 0) {
      // The key returns the list to its top when the search changes.
      return (
        <RemnantList
          key={filter + query}
          remnants={matchingRemnants}
          unit={unit}
          onSelect={(remnant) => setOpenForm({ remnant })}
        />
      );
    }
    if (!hasRemnants || (query === "" && filter === "inStock")) {
      return (
        <EmptyState
          illustration={<RemnantsIllustration />}
          title="No remnants in stock"
          message="Keep offcuts from a job, or add the pieces on your rack. They are used before new sheets."
        >
          <Button {...addAction} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        tone="neutral"
        title="No matching remnants"
        message={`Search for a material, a code, a rack or a size such as ${unit === "mm" ? "600 x 400" : "24 x 16"}.`}
      >
        <Button
          label="Show all in stock"
          variant="secondary"
          onPress={clearSearch}
        />
      </EmptyState>
    );
  }

  return (
    <ColumnScreen>
      <ScreenHeader
        title="Remnants"
        subtitle={
          hasRemnants
            ? summarizeRemnants(matchingRemnants, filter, unit)
            : undefined
        }
        fade={false}
        left={navigationButton}
        right={
          hasRemnants && (
            <RemnantFilterButton value={filter} onChange={setFilter} />
          )
        }
      >
        {hasRemnants && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder="Material, or a size it must fit"
            className="mb-3"
          />
        )}
      </ScreenHeader>
      {renderContent()}
      {matchingRemnants.length > 0 && <FloatingActionButton {...addAction} />}
      {openForm && (
        <RemnantForm
          remnant={openForm.remnant}
          unit={unit}
          onAdded={clearSearch}
          onClose={() => setOpenForm(null)}
        />
      )}
    </ColumnScreen>
  );
}
