import type { ShareLink, ShareRequest } from "@sheetwright/core/api/share";
import type { UseQueryResult } from "@tanstack/react-query";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { InlineError } from "@/components/InlineError";
import { describeError } from "@/lib/describeError";
import { useIsOnline } from "@/lib/useIsOnline";
import { useCreateLink } from "../hooks/useShareLinks";
import { NoLinkCard, type NoLinkStatus } from "./NoLinkCard";

type LinksQuery = UseQueryResult<ShareLink[]>;

function getOnlineStatus(
  { data: links, isError }: LinksQuery,
  runId: string,
): NoLinkStatus {
  if (isError) return "failed";
  if (!links) return "loading";
  return links.some((link) => link.runId === runId) ? "revoked" : "none";
}

/** Shown while a run has no active link. */
export function CreateLinkCard({
  workspaceId,
  runId,
  linksQuery,
}: ShareRequest & { linksQuery: LinksQuery }): ReactElement {
  const status = useIsOnline() ? getOnlineStatus(linksQuery, runId) : "offline";
  const creation = useCreateLink(workspaceId, runId);

  return (
    <NoLinkCard status={status}>
      {creation.error && (
        <InlineError message={describeError(creation.error)} />
      )}
      {status === "failed" ? (
        <Button
          label="Try again"
          loading={linksQuery.isFetching}
          onPress={linksQuery.refetch}
        />
      ) : (
        <Button
          label={creation.error ? "Try again" : "Create link"}
          icon={LinkIcon}
          disabled={status === "offline" || status === "loading"}
          loading={creation.isPending}
          onPress={creation.mutate}
        />
      )}
    </NoLinkCard>
  );
}
