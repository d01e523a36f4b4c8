import type { Run } from "@sheetwright/core/records/run";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { buildCutSheets } from "@sheetwright/core/workshop/cutSheets";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { RunStatusBadge } from "@/features/runs/components/RunStatusBadge";
import { useRunContent } from "@/records/useRunContent";
import { InstanceRow } from "./InstanceRow";

interface RecutRowProps {
  projectId: string;
  unit: LengthUnit;
  onOpen: (recutId: string) => void;
}

function RecutRow({
  projectId,
  run,
  unit,
  onOpen,
}: RecutRowProps & { run: Run }): ReactElement {
  const { data: content } = useRunContent(run.id);
  const rowProps = {
    trailing: <RunStatusBadge projectId={projectId} runId={run.id} />,
    onPress: () => onOpen(run.id),
  };
  if (!content?.recut)
    return (
      <ListRow
        title={`Run ${run.number}`}
        chevron
        className="min-h-[60px]"
        {...rowProps}
      />
    );

  const [instance] = buildCutSheets(content)[0].instances;
  return (
    <InstanceRow
      instance={{ ...instance, sheetIndex: content.recut.sheetIndex }}
      unit={unit}
      {...rowProps}
    />
  );
}

export function RecutList({
  title,
  recuts,
  ...rowProps
}: RecutRowProps & { title?: string; recuts: Run[] }): ReactElement | null {
  if (recuts.length === 0) return null;
  return (
    <ListSection title={title}>
      {recuts.map((run) => (
        <RecutRow key={run.id} run={run} {...rowProps} />
      ))}
    </ListSection>
  );
}
