import { indexMaterials } from "@sheetwright/core/editor/projectMaterials";
import { formatMaterial } from "@sheetwright/core/units/formatMaterial";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { MaterialSpec } from "@sheetwright/solver/model/job";
import type { SelectOption } from "@/components/types";

interface MaterialSelectProps {
  options: SelectOption<string>[];
  onChange: (materialKey: string) => void;
}

/** Returns the props of a SelectField or SelectSheet whose values are the material keys of `sheets`. */
export function getMaterialSelectProps(
  sheets: readonly MaterialSpec[],
  unit: LengthUnit,
  onSelect: (material: MaterialSpec) => void,
): MaterialSelectProps {
  const materials = indexMaterials(sheets);
  return {
    options: [...materials].map(([value, material]) => ({
      value,
      label: formatMaterial(material, unit),
    })),
    onChange(materialKey) {
      const material = materials.get(materialKey);
      if (material) onSelect(material);
    },
  };
}
