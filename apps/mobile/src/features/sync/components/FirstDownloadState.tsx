import { CloudArrowDownIcon } from "phosphor-react-native/src/icons/CloudArrowDown";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { SkeletonRows } from "@/components/SkeletonRows";
import { useDelayedSyncStatus } from "../hooks/useDelayedSyncStatus";

interface FirstDownloadStateProps {
  rowHeight: number;
  onNewProject: () => void;
}

/** Replaces an empty project list until the device knows whether the workspace has projects. */
export function FirstDownloadState({
  rowHeight,
  onNewProject,
}: FirstDownloadStateProps): ReactElement {
  const isDelayed = useDelayedSyncStatus() !== "synced";
  if (!isDelayed) return <SkeletonRows rowHeight={rowHeight} />;

  return (
    <EmptyState
      icon={CloudArrowDownIcon}
      tone="neutral"
      title="Nothing downloaded yet"
      message="This workspace’s projects appear as soon as the connection allows. You can start a new one meanwhile."
    >
      <Button label="New project" icon={PlusIcon} onPress={onNewProject} />
    </EmptyState>
  );
}
