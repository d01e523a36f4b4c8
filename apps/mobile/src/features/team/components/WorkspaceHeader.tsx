import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import { renameWorkspace } from "@sheetwright/core/client/teamRequests";
import { PROJECTS, REMNANTS } from "@sheetwright/core/records/collections";
import { nameSchema } from "@sheetwright/core/records/fields";
import { isRemnantInStock } from "@sheetwright/core/remnants/remnantStatus";
import { formatCount } from "@sheetwright/core/units/formatQuantities";
import { type ReactElement, useState } from "react";
import { ProfileHeader } from "@/components/ProfileHeader";
import { TextPromptSheet } from "@/components/TextPromptSheet";
import { useTeamMutation } from "@/features/team/hooks/useTeam";
import { useRecords } from "@/records/useRecords";

interface WorkspaceHeaderProps {
  workspace: WorkspaceSummary;
  canManage: boolean;
}

export function WorkspaceHeader({
  workspace,
  canManage,
}: WorkspaceHeaderProps): ReactElement {
  const { data: projects = [] } = useRecords(PROJECTS);
  const { data: remnants = [] } = useRecords(REMNANTS);
  const [isRenaming, setIsRenaming] = useState(false);
  const rename = useTeamMutation((apiClient, name: string) =>
    renameWorkspace(apiClient, workspace.id, name),
  );
  const projectCountText = formatCount(projects.length, "project");
  const remnantCount = remnants.filter(isRemnantInStock).length;
  const contentText =
    remnantCount > 0
      ? `${projectCountText} and ${formatCount(remnantCount, "remnant")}`
      : projectCountText;

  return (
    <>
      <ProfileHeader
        name={workspace.name}
        subtitle={
          workspace.memberCount > 1
            ? `Sharing ${contentText}`
            : `Only you · ${contentText}`
        }
        avatarShape="square"
        editAction={
          canManage
            ? { label: "Rename workspace", onPress: () => setIsRenaming(true) }
            : undefined
        }
      />
      <TextPromptSheet
        visible={isRenaming}
        onClose={() => setIsRenaming(false)}
        title="Rename workspace"
        label="Workspace name"
        autoCapitalize="words"
        initialValue={workspace.name}
        schema={nameSchema}
        onSubmit={rename.mutateAsync}
      />
    </>
  );
}
