import type { Recut, RunContent } from "../records/runContent";
import type { PartInstance } from "../workshop/cutSheets";
import type { RunGroup, StoredRun } from "./loadRunGroup";
import { buildRecutContent } from "./recutContent";
import {
  listRecutSources,
  type OffcutSource,
  type RecutSource,
} from "./recutSources";

export interface RecutOption {
  source: RecutSource;
  content: RunContent;
}

export function getOffcutOrigin({
  run,
  offcut,
}: OffcutSource): NonNullable<Recut["offcut"]> {
  return {
    runId: run.runId,
    sheetIndex: run.recut ? null : offcut.sheetIndex,
    wasKept: offcut.isKept,
  };
}

function findFirstOption(
  run: StoredRun,
  { part, instance, sheetIndex, setLabel }: PartInstance,
  sources: RecutSource[],
): RecutOption | null {
  for (const source of sources) {
    const content = buildRecutContent(run.content.snapshot, part, source);
    if (!content) continue;
    const offcut = source.kind === "offcut" ? getOffcutOrigin(source) : null;
    const recut = {
      runId: run.runId,
      sheetIndex,
      instance,
      qty: part.qty,
      setLabel,
      offcut,
    };
    return { source, content: { ...content, recut } };
  }
  return null;
}

/** Returns the best offcut, the best remnant and the best new sheet that hold `spoiledInstance`, in that order of preference. */
export function planRecut(
  group: RunGroup,
  spoiledInstance: PartInstance,
): RecutOption[] {
  return listRecutSources(group).flatMap(
    (sources) => findFirstOption(group.run, spoiledInstance, sources) ?? [],
  );
}
