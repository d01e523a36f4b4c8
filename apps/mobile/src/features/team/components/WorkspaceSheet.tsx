import { formatCount } from "@sheetwright/core/units/formatQuantities";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { BottomSheet } from "@/components/BottomSheet";
import { ListRow } from "@/components/ListRow";
import { ListSection } from "@/components/ListSection";
import { useCurrentWorkspace } from "@/features/auth/hooks/useCurrentWorkspace";
import { useAccount } from "@/features/auth/hooks/useSession";
import { ROLE_LABELS } from "@/features/team/roles";

interface WorkspaceSheetProps {
  onSelect: (workspaceId: string) => void;
  onClose: () => void;
}

export function WorkspaceSheet({
  onSelect,
  onClose,
}: WorkspaceSheetProps): ReactElement {
  const account = useAccount();
  const currentWorkspace = useCurrentWorkspace();

  return (
    <BottomSheet visible onClose={onClose} title="Workspaces">
      <ListSection footer="To join another workspace, open its invitation link.">
        {account?.workspaces.map(({ id, name, role, memberCount }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={`${ROLE_LABELS[role]} · ${formatCount(memberCount, "member")}`}
            leading={<Avatar name={name} size={40} shape="square" />}
            selected={id === currentWorkspace?.id}
            onPress={() => onSelect(id)}
          />
        ))}
      </ListSection>
    </BottomSheet>
  );
}
