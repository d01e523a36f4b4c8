import type { Run } from "@sheetwright/core/records/run";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useReplacement } from "@/features/runs/hooks/useReplacement";
import type { getResultRoute } from "@/lib/projectRoutes";
import { useConcurrentCutting } from "../hooks/useConcurrentCutting";

interface DuplicateCutNoticeProps {
  projectId: string;
  run: Run;
  /** Builds the route on which a replacement opens. */
  getRoute: typeof getResultRoute;
}

/** Warns when another run cuts the same parts as the partial run `run`. */
export function DuplicateCutNotice({
  projectId,
  run,
  getRoute,
}: DuplicateCutNoticeProps): ReactElement | null {
  const replacement = useReplacement(projectId, run.id);
  const subject = useConcurrentCutting(projectId, run);

  if (replacement) {
    return (
      <Banner
        tone="warning"
        title={`Replaced by run ${replacement.number}`}
        action={{
          label: `Open run ${replacement.number}`,
          onPress: () => router.replace(getRoute(projectId, replacement.id)),
        }}
        className="py-1.5"
      />
    );
  }

  if (!subject) return null;
  return (
    <Banner
      tone="warning"
      title={`${subject} was started too`}
      message="Check which of these parts are already cut."
      className="py-1.5"
    />
  );
}
