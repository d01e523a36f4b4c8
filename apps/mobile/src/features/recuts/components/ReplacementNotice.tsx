import { router } from "expo-router";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useReplacement } from "@/features/runs/hooks/useReplacement";
import type { getResultRoute } from "@/lib/projectRoutes";

interface ReplacementNoticeProps {
  projectId: string;
  runId: string;
  /** Builds the route on which the replacement opens. */
  getRoute: typeof getResultRoute;
}

/** Warns that a newer continuation holds the same parts as `runId`. */
export function ReplacementNotice({
  projectId,
  runId,
  getRoute,
}: ReplacementNoticeProps): ReactElement | null {
  const replacement = useReplacement(projectId, runId);
  if (!replacement) return null;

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
