import type { Part } from "@sheetwright/core/records/part";
import { DresserIcon } from "phosphor-react-native/src/icons/Dresser";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { useState } from "react";
import { Chip } from "@/components/Chip";
import { GroupSelectSheet } from "./GroupSelectSheet";

interface GroupChipProps {
  value: string;
  /** All parts of the project. */
  parts: readonly Part[];
  onChange: (groupName: string) => void;
}

/** The cabinet or room of the part in the form. */
export function GroupChip(props: GroupChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        label={props.value || "Cabinet or room"}
        icon={props.value ? DresserIcon : PlusIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupSelectSheet {...props} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
