import type { WorkspaceSummary } from "@sheetwright/core/api/account";
import { addEmailBreaks } from "@sheetwright/core/text/addEmailBreaks";
import type { ReactElement } from "react";
import { SelectField } from "@/components/SelectField";
import { useTeam } from "@/features/team/hooks/useTeam";
import { describeError } from "@/lib/describeError";

interface SuccessorFieldProps {
  /** A workspace whose only admin is the signed-in user. */
  workspace: WorkspaceSummary;
  successorId: string | null;
  onChange: (userId: string) => void;
}

export function SuccessorField({
  workspace,
  successorId,
  onChange,
}: SuccessorFieldProps): ReactElement {
  const { data: team, error } = useTeam(workspace.id);
  const candidates =
    team?.members.filter(({ role }) => role === "member") ?? [];

  return (
    <SelectField
      label={`New admin of ${workspace.name}`}
      placeholder="Choose a member"
      options={candidates.map(({ userId, displayName, email }) => ({
        value: userId,
        label: displayName,
        description: addEmailBreaks(email),
      }))}
      value={successorId}
      disabled={!team}
      error={error ? describeError(error) : undefined}
      onChange={onChange}
    />
  );
}
