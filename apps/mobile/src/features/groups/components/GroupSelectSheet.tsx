import { listGroupNames } from "@sheetwright/core/groups/partGroups";
import { nameSchema } from "@sheetwright/core/records/fields";
import type { Part } from "@sheetwright/core/records/part";
import { uniq } from "es-toolkit/array/uniq";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useState } from "react";
import { Button } from "@/components/Button";
import { SelectSheet } from "@/components/SelectSheet";
import { TextPromptSheet } from "@/components/TextPromptSheet";

interface GroupSelectSheetProps {
  /** All parts of the project. */
  parts: readonly Part[];
  /** Empty is no group; null selects nothing. */
  value: string | null;
  onChange: (groupName: string) => void;
  onClose: () => void;
}

/** Chooses one of the project's groups or names a new one. Without any group it asks for a name at once. */
export function GroupSelectSheet({
  parts,
  value,
  onChange,
  onClose,
}: GroupSelectSheetProps): ReactElement {
  const groupNames = uniq(["", ...listGroupNames(parts), value ?? ""]);
  const [isNaming, setIsNaming] = useState(groupNames.length === 1);

  if (isNaming) {
    return (
      <TextPromptSheet
        visible
        title="New group"
        label="Cabinet or room"
        placeholder="Such as Sink base"
        hint="It is printed on each part’s label."
        schema={nameSchema}
        onSubmit={onChange}
        onClose={onClose}
      />
    );
  }
  return (
    <SelectSheet
      visible
      title="Group"
      options={groupNames.map((name) => ({
        value: name,
        label: name || "No group",
      }))}
      value={value}
      footer={
        <Button
          label="New group"
          icon={PlusIcon}
          variant="secondary"
          onPress={() => setIsNaming(true)}
        />
      }
      onChange={onChange}
      onClose={onClose}
    />
  );
}
