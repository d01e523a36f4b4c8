import type { Role } from "@sheetwright/core/api/fields";
import type { SelectOption } from "@/components/types";

export const ROLE_LABELS: Record<Role, string> = {
  admin: "Admin",
  member: "Member",
};

export const ROLE_OPTIONS: SelectOption<Role>[] = [
  {
    value: "member",
    label: ROLE_LABELS.member,
    description: "Sees and edits everything, prices included",
  },
  {
    value: "admin",
    label: ROLE_LABELS.admin,
    description: "Also invites and removes people",
  },
];
