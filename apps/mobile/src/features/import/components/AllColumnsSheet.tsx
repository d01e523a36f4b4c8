import type { ImportField } from "@sheetwright/core/import/importSettings";
import { type ReactElement, useState } from "react";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { formatMappedColumn } from "../describeColumn";
import type { ImportDraft } from "../hooks/useImportDraft";
import { FIELD_LABELS } from "../importOptions";
import { ColumnSelectSheet } from "./ColumnSelectSheet";

const SECTIONS: { title: string; fields: ImportField[] }[] = [
  {
    title: "Part",
    fields: ["name", "length", "width", "qty", "group", "shape"],
  },
  {
    title: "Material",
    fields: ["material", "thickness", "grain", "rotation", "grainSet"],
  },
  {
    title: "Edge banding",
    fields: [
      "bands",
      "bandTop",
      "bandBottom",
      "bandLeft",
      "bandRight",
      "bandLengthCount",
      "bandWidthCount",
      "bandName",
    ],
  },
  {
    title: "Other",
    fields: ["lengthRemainder", "widthRemainder", "unit", "enabled"],
  },
];

interface AllColumnsSheetProps {
  draft: ImportDraft;
  onClose: () => void;
}

export function AllColumnsSheet({
  draft,
  onClose,
}: AllColumnsSheetProps): ReactElement {
  const [selectedField, setSelectedField] = useState<ImportField | null>(null);

  return (
    <>
      <BottomSheet
        visible
        title="All columns"
        contentClassName="gap-5"
        onClose={onClose}
      >
        {SECTIONS.map(({ title, fields }) => (
          <ListSection key={title} title={title}>
            {fields.map((field) => (
              <ListRow
                key={field}
                title={FIELD_LABELS[field]}
                value={formatMappedColumn(draft, field)}
                chevron
                onPress={() => setSelectedField(field)}
              />
            ))}
          </ListSection>
        ))}
      </BottomSheet>
      {selectedField && (
        <ColumnSelectSheet
          draft={draft}
          field={selectedField}
          onClose={() => setSelectedField(null)}
        />
      )}
    </>
  );
}
