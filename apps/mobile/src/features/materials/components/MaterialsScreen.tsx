import { formatBand } from "@sheetwright/core/bands/formatBand";
import { matchesSheetQuery } from "@sheetwright/core/materials/library";
import { matchesQuery } from "@sheetwright/core/text/matchesQuery";
import type { ReactElement } from "react";
import { useState } from "react";
import { SegmentedControl } from "@/components/SegmentedControl";
import { useDefaultUnit } from "@/features/auth/hooks/useDefaultUnit";
import { addBand } from "@/features/bands/actions/bandActions";
import { BandDrawing } from "@/features/bands/components/BandDrawing";
import { BandForm } from "@/features/bands/components/BandForm";
import { BandList } from "@/features/bands/components/BandList";
import { useBands } from "@/features/bands/hooks/useBands";
import { useRecordStore } from "@/records/recordStoreContext";
import { useMaterials } from "../hooks/useMaterials";
import { AddMaterialSheet } from "./AddMaterialSheet";
import { LibraryScreen } from "./LibraryScreen";
import { MaterialList } from "./MaterialList";
import { MaterialsIllustration } from "./MaterialsIllustration";

const TABS = [
  { value: "sheets", label: "Sheets" },
  { value: "bands", label: "Edge bands" },
] as const;

export function MaterialsScreen(): ReactElement {
  const store = useRecordStore();
  const materialsQuery = useMaterials();
  const bandsQuery = useBands();
  const unit = useDefaultUnit();
  const [tab, setTab] = useState<"sheets" | "bands">("sheets");
  const tabs = (
    <SegmentedControl options={TABS} value={tab} onChange={setTab} />
  );

  if (tab === "bands") {
    return (
      <LibraryScreen
        noun="band"
        tabs={tabs}
        itemsQuery={bandsQuery}
        emptyState={{
          illustration: <BandDrawing thicknessMm={0.5} scale={3} />,
          title: "Keep the bands you use",
          message:
            "Save each band once, and its thickness comes off every cut size.",
        }}
        isMatch={(band, query) => matchesQuery(formatBand(band, unit), query)}
        renderList={(bands) => <BandList bands={bands} unit={unit} />}
        renderAddSheet={(onClose) => (
          <BandForm
            preferredUnit={unit}
            onSave={(draft) => addBand(store, draft)}
            onClose={onClose}
          />
        )}
      />
    );
  }
  return (
    <LibraryScreen
      noun="material"
      tabs={tabs}
      itemsQuery={materialsQuery}
      emptyState={{
        illustration: <MaterialsIllustration />,
        title: "Keep the sheets you buy",
        message:
          "Save each size and price once, then add it to any project in one tap.",
      }}
      isMatch={(material, query) => matchesSheetQuery(material, query, unit)}
      renderList={(materials) => (
        <MaterialList materials={materials} unit={unit} />
      )}
      renderAddSheet={(onClose) => (
        <AddMaterialSheet unit={unit} onClose={onClose} />
      )}
    />
  );
}
