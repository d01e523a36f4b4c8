import type { ShareLink } from "@sheetwright/core/api/share";
import { formatDayInSentence } from "@sheetwright/core/text/formatDate";
import { LinkIcon } from "phosphor-react-native/src/icons/Link";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import type { RunResult } from "@/features/runs/runResult";
import { useCurrentTime } from "@/lib/useCurrentTime";
import { useShareLinks } from "../hooks/useShareLinks";
import { ActiveLinkCard } from "./ActiveLinkCard";
import { CreateLinkCard } from "./CreateLinkCard";
import { NoLinkCard } from "./NoLinkCard";
import { RevokeLinkDialog } from "./RevokeLinkDialog";

function OtherRunLinks({
  links,
  onRevoke,
}: {
  links: ShareLink[];
  onRevoke: (link: ShareLink) => void;
}): ReactElement {
  const now = useCurrentTime();

  return (
    <ListSection title="Links to other runs">
      {links.map((link) => (
        <ListRow
          key={link.id}
          icon={LinkIcon}
          title={`Run ${link.runNumber}`}
          subtitle={`Link created ${formatDayInSentence(link.createdAt, now)}`}
          trailing={
            <Button
              label="Revoke"
              aria-label={`Revoke link to run ${link.runNumber}`}
              variant="destructiveText"
              size="compact"
              onPress={() => onRevoke(link)}
            />
          }
          className="py-2 pr-2"
        />
      ))}
    </ListSection>
  );
}

function ProjectLinks({
  result: { project, run },
  workspaceId,
}: {
  result: RunResult;
  workspaceId: string;
}): ReactElement {
  const linksQuery = useShareLinks({ workspaceId, projectId: project.id });
  const [linkToRevoke, setLinkToRevoke] = useState<ShareLink | null>(null);
  const activeLinks = (linksQuery.data ?? []).filter(
    ({ revokedAt }) => revokedAt === null,
  );
  const link = activeLinks.find(({ runId }) => runId === run.id);
  const otherLinks = activeLinks.filter(({ runId }) => runId !== run.id);

  return (
    <>
      {link ? (
        <ActiveLinkCard
          link={link}
          projectName={project.name}
          onRevoke={() => setLinkToRevoke(link)}
        />
      ) : (
        <CreateLinkCard
          workspaceId={workspaceId}
          runId={run.id}
          linksQuery={linksQuery}
        />
      )}
      {otherLinks.length > 0 && (
        <OtherRunLinks links={otherLinks} onRevoke={setLinkToRevoke} />
      )}
      {linkToRevoke && (
        <RevokeLinkDialog
          link={linkToRevoke}
          onClose={() => setLinkToRevoke(null)}
        />
      )}
    </>
  );
}

export function LinkSection({
  result,
  onSignIn,
}: {
  result: RunResult;
  onSignIn: () => void;
}): ReactElement {
  const workspace = useCurrentWorkspace();
  if (workspace)
    return <ProjectLinks result={result} workspaceId={workspace.id} />;

  return (
    <NoLinkCard status="none">
      <Button label="Sign in to share a link" onPress={onSignIn} />
    </NoLinkCard>
  );
}
