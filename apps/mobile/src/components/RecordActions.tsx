import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Button } from "./Button";

interface RecordActionsProps {
  onDuplicate: () => void;
  onDelete: () => void;
  /** Further actions, shown between the two. */
  children?: ReactNode;
}

/** The last row of the form of a saved sheet or part. */
export function RecordActions({
  onDuplicate,
  onDelete,
  children,
}: RecordActionsProps): ReactElement {
  return (
    <View className="-mt-1 -mb-2 flex-row flex-wrap justify-between">
      <Button
        label="Duplicate"
        icon={CopyIcon}
        variant="text"
        size="compact"
        onPress={onDuplicate}
      />
      {children}
      <Button
        label="Delete"
        icon={TrashIcon}
        variant="destructiveText"
        size="compact"
        onPress={onDelete}
      />
    </View>
  );
}
