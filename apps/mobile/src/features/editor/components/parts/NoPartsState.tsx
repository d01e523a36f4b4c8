import { router } from "expo-router";
import { FileArrowDownIcon } from "phosphor-react-native/src/icons/FileArrowDown";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { getImportRoute } from "@/lib/projectRoutes";
import { PartsIllustration } from "./PartsIllustration";

export function NoPartsState({
  projectId,
  onAddPart,
}: {
  projectId: string;
  onAddPart: () => void;
}): ReactElement {
  return (
    <EmptyState
      illustration={<PartsIllustration />}
      title="List your parts"
      message="Enter each part’s length, width and quantity. A name is optional."
    >
      <Button label="Add your first part" icon={PlusIcon} onPress={onAddPart} />
      <Button
        label="Import a part list"
        icon={FileArrowDownIcon}
        variant="secondary"
        onPress={() => router.push(getImportRoute(projectId))}
      />
    </EmptyState>
  );
}
