import {
  listBandIds,
  replaceBands,
  setEdgeBand,
} from "@sheetwright/core/bands/bandEdits";
import { describeBandIds } from "@sheetwright/core/bands/formatBand";
import type { Band } from "@sheetwright/core/records/band";
import type { BandEdges } from "@sheetwright/core/records/part";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import type { Edge } from "@sheetwright/solver/model/job";
import { EDGES } from "@sheetwright/solver/model/job";
import { uniq } from "es-toolkit/array/uniq";
import type { ReactElement } from "react";
import { useState } from "react";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { BandSelectSheet } from "./BandSelectSheet";
import { EdgeIcon } from "./EdgeIcon";

const TITLES = {
  all: "All banded edges",
  top: "Top",
  bottom: "Bottom",
  left: "Left",
  right: "Right",
};
type Target = keyof typeof TITLES;

interface EdgeBandListProps {
  /** The `bandEdges` of each part that is being edited. */
  edgesByPart: readonly BandEdges[];
  bands: readonly Band[];
  unit: LengthUnit;
  onChange: (edgesByPart: BandEdges[]) => void;
}

/** Sets the band of all banded edges at once, or of each edge, on one or more parts. */
export function EdgeBandList({
  edgesByPart,
  bands,
  unit,
  onChange,
}: EdgeBandListProps): ReactElement {
  const [openTarget, setOpenTarget] = useState<Target | null>(null);
  const bandedEdges = EDGES.filter((edge) =>
    edgesByPart.some((edges) => edges[edge] !== null),
  );
  const titles =
    bandedEdges.length > 0 ? TITLES : { ...TITLES, all: "All edges" };

  function listTargetBandIds(target: Target): (string | null)[] {
    return target === "all"
      ? listBandIds(edgesByPart)
      : uniq(edgesByPart.map((edges) => edges[target]));
  }

  function getSharedBandId(target: Target): string | null | undefined {
    const bandIds = listTargetBandIds(target);
    return bandIds.length > 1 ? undefined : (bandIds.at(0) ?? null);
  }

  function renderRow(target: Target, edges: readonly Edge[]): ReactElement {
    return (
      <ListRow
        key={target}
        title={titles[target]}
        subtitle={describeBandIds(listTargetBandIds(target), bands, unit)}
        leading={<EdgeIcon edges={edges} />}
        chevron
        className="py-2"
        onPress={() => setOpenTarget(target)}
      />
    );
  }

  return (
    <>
      <ListSection>
        {renderRow("all", bandedEdges.length > 0 ? bandedEdges : EDGES)}
      </ListSection>
      <ListSection
        title="Each edge"
        footer="Top and bottom run along the length."
        className="mt-2"
      >
        {EDGES.map((edge) => renderRow(edge, [edge]))}
      </ListSection>
      {openTarget && (
        <BandSelectSheet
          title={
            openTarget === "all" ? titles.all : `${titles[openTarget]} edge`
          }
          bands={bands}
          unit={unit}
          value={getSharedBandId(openTarget)}
          onChange={(bandId) =>
            onChange(
              openTarget === "all"
                ? replaceBands(edgesByPart, bandId)
                : setEdgeBand(edgesByPart, openTarget, bandId),
            )
          }
          onClose={() => setOpenTarget(null)}
        />
      )}
    </>
  );
}
