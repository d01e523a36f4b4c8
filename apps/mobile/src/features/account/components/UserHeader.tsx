import type { User } from "@sheetwright/core/api/account";
import { nameSchema } from "@sheetwright/core/records/fields";
import { addEmailBreaks } from "@sheetwright/core/text/addEmailBreaks";
import { type ReactElement, useState } from "react";
import { ProfileHeader } from "@/components/ProfileHeader";
import { TextPromptSheet } from "@/components/TextPromptSheet";
import { updateUser } from "@/features/account/actions/updateSettings";
import { useSessionStore } from "@/features/auth/sessionStoreContext";

export function UserHeader({ user }: { user: User }): ReactElement {
  const sessionStore = useSessionStore();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ProfileHeader
        name={user.displayName}
        subtitle={addEmailBreaks(user.email)}
        editAction={{
          label: "Edit your name",
          onPress: () => setIsEditing(true),
        }}
      />
      <TextPromptSheet
        visible={isEditing}
        onClose={() => setIsEditing(false)}
        title="Your name"
        label="Name"
        hint="Your team sees this name."
        autoCapitalize="words"
        autoComplete="name"
        initialValue={user.displayName}
        schema={nameSchema}
        onSubmit={(displayName) => updateUser(sessionStore, { displayName })}
      />
    </>
  );
}
