import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { sumAreasMm2 } from "@sheetwright/core/remnants/groupRemnants";
import { isRemnantInStock } from "@sheetwright/core/remnants/remnantStatus";
import {
  formatMeasure,
  getAreaMeasure,
} from "@sheetwright/core/runs/formatFigures";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { getMaterialKey } from "@sheetwright/solver/model/materialKey";
import { router } from "expo-router";
import { ExcludeSquareIcon } from "phosphor-react-native/src/icons/ExcludeSquare";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useProjectRemnants } from "../hooks/useProjectRemnants";

/** The editor's summary of the remnants that match a project's sheets. */
export function ProjectRemnantsSection({
  project,
  sheets,
}: Pick<ProjectInputs, "project" | "sheets">): ReactElement {
  const { data: projectRemnants = [] } = useProjectRemnants(project.id);
  const materialKeys = new Set(sheets.map(getMaterialKey));
  const remnants = projectRemnants.filter(
    (remnant) =>
      isRemnantInStock(remnant) && materialKeys.has(getMaterialKey(remnant)),
  );
  const area = formatMeasure(
    getAreaMeasure(sumAreasMm2(remnants), project.unit),
  );
  const texts =
    remnants.length === 0
      ? {
          title: "None match these materials",
          subtitle: "Offcuts you keep are used first next time",
        }
      : {
          title: `${formatCount(remnants.length, "matching remnant")} · ${area}`,
          subtitle: "Used before new sheets",
        };

  return (
    <ListSection title="Remnants" className="mt-2">
      <ListRow
        icon={ExcludeSquareIcon}
        title={texts.title}
        subtitle={
          project.useRemnants
            ? texts.subtitle
            : "Remnants are turned off in Settings"
        }
        chevron
        onPress={() =>
          router.navigate({
            pathname: "/remnants",
            params: { unit: project.unit },
          })
        }
      />
    </ListSection>
  );
}
