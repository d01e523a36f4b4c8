import type { MaterialGroup } from "@sheetwright/core/checks/checkProject";
import { getGroupSheetValues } from "@sheetwright/core/editor/missingMaterials";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import type { EditorForm } from "../../editorForm";

/** The list is not virtualized, and an import can give every row its own material. */
const MAX_ROW_COUNT = 10;

interface MissingSheetsSectionProps {
  groups: MaterialGroup[];
  unit: LengthUnit;
  onOpenForm: (form: EditorForm) => void;
}

/** Offers a prefilled sheet form for each of `groups`. */
export function MissingSheetsSection({
  groups,
  unit,
  onOpenForm,
}: MissingSheetsSectionProps): ReactElement {
  return (
    <ListSection
      className="mt-2"
      title={`${formatCount(groups.length, "material needs", "materials need")} a sheet`}
    >
      {groups.slice(0, MAX_ROW_COUNT).map((group, index) => {
        const name = formatMaterial(group.material, unit);
        return (
          <ListRow
            key={group.materialKey}
            title={name}
            subtitle={formatCount(group.instanceCount, "part")}
            trailing={
              <Button
                label="Add"
                aria-label={`Add a sheet of ${name}`}
                variant={index === 0 ? "primary" : "secondary"}
                size="compact"
                onPress={() =>
                  onOpenForm({
                    type: "addSheet",
                    initialValues: getGroupSheetValues(group),
                  })
                }
              />
            }
          />
        );
      })}
    </ListSection>
  );
}
