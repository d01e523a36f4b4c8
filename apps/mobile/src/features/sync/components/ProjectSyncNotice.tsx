import { CloudArrowDownIcon } from "phosphor-react-native/src/icons/CloudArrowDown";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { useProjectConflicts } from "../hooks/useConflicts";
import { useIsDownloadIncomplete } from "../hooks/useIsDownloadIncomplete";
import { ConflictBanner } from "./ConflictBanner";

export function ProjectSyncNotice({
  projectId,
}: {
  projectId: string;
}): ReactElement | null {
  const conflicts = useProjectConflicts(projectId);
  const isDownloadIncomplete = useIsDownloadIncomplete(projectId);
  if (isDownloadIncomplete) {
    return (
      <Banner
        icon={CloudArrowDownIcon}
        title="Not fully downloaded yet"
        message="Some sheets and parts may be missing."
        className="py-2"
      />
    );
  }
  return conflicts.length > 0 ? <ConflictBanner conflicts={conflicts} /> : null;
}
