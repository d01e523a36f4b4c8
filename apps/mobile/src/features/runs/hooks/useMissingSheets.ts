import { countInstances } from "@sheetwright/core/projects/countInstances";
import type { RunContent } from "@sheetwright/core/records/runContent";
import { buildShortageJob } from "@sheetwright/core/runs/buildShortageJob";
import {
  listSheetLines,
  type SheetLine,
} from "@sheetwright/core/runs/runCosts";
import { useQuery } from "@tanstack/react-query";
import { useDependencies } from "@/dependencies";

const QUICK_PACKING_OPTIONS = { seed: 1, timeLimitMs: 300 };

export interface MissingSheets {
  sheetLines: SheetLine[];
  /** Instances that fit a remnant but none of the project's sheets. */
  oversizeCount: number;
}

/** Packs a run's unplaced parts onto new sheets. Undefined until then, and for a complete run. */
export function useMissingSheets(
  runId: string,
  content: RunContent,
): MissingSheets | undefined {
  const { solverHost } = useDependencies();
  const { data } = useQuery({
    queryKey: ["missingSheets", runId],
    async queryFn({ signal }) {
      const { patterns, unplacedParts } = await solverHost.solveJob(
        buildShortageJob(content),
        QUICK_PACKING_OPTIONS,
        {
          signal,
          onProgress: () => undefined,
        },
      );
      return {
        sheetLines: listSheetLines(content.snapshot, patterns),
        oversizeCount: countInstances(unplacedParts),
      };
    },
    enabled: content.unplacedParts.length > 0,
    networkMode: "always",
    staleTime: Number.POSITIVE_INFINITY,
  });
  return data;
}
