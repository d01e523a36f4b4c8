import {
  MATERIALS,
  PROJECTS,
  REMNANTS,
} from "@sheetwright/core/records/collections";
import { isRemnantInStock } from "@sheetwright/core/remnants/remnantStatus";
import { ExcludeSquareIcon } from "phosphor-react-native/src/icons/ExcludeSquare";
import { FolderSimpleIcon } from "phosphor-react-native/src/icons/FolderSimple";
import { ScanIcon } from "phosphor-react-native/src/icons/Scan";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { UsersIcon } from "phosphor-react-native/src/icons/Users";
import type { IconComponent } from "@/components/types";
import { useRestorableProjects } from "@/features/projects/hooks/useRestorableProjects";
import { SCAN_ROUTE } from "@/lib/labelRoutes";
import { useRecords } from "@/records/useRecords";

interface DrawerEntry {
  path: string;
  label: string;
  icon: IconComponent;
  count?: number;
}

/** Returns the drawer's destinations in display order. */
export function useDrawerEntries(): DrawerEntry[] {
  const projectCount = useRecords(PROJECTS).data?.length;
  const materialCount = useRecords(MATERIALS).data?.length;
  const remnantCount =
    useRecords(REMNANTS).data?.filter(isRemnantInStock).length;
  const deletedCount = useRestorableProjects().data?.length;

  return [
    {
      path: "/",
      label: "Projects",
      icon: FolderSimpleIcon,
      count: projectCount,
    },
    {
      path: "/remnants",
      label: "Remnants",
      icon: ExcludeSquareIcon,
      count: remnantCount,
    },
    {
      path: "/materials",
      label: "Materials",
      icon: StackIcon,
      count: materialCount,
    },
    { path: SCAN_ROUTE, label: "Scan label", icon: ScanIcon },
    { path: "/team", label: "Team", icon: UsersIcon },
    {
      path: "/deleted",
      label: "Recently deleted",
      icon: TrashIcon,
      count: deletedCount,
    },
  ];
}
