import {
  PROJECT_SORT_KEYS,
  type ProjectSortKey,
} from "@sheetwright/core/projects/projectList";
import { z } from "zod";
import { useStoredDocument } from "@/records/useStoredDocument";

const sortKeySchema = z.enum(PROJECT_SORT_KEYS);

interface ProjectSort {
  sortKey: ProjectSortKey;
  isLoading: boolean;
  saveSortKey: (sortKey: ProjectSortKey) => Promise<void>;
}

/** Subscribes to this device's order of the project list. */
export function useProjectSort(): ProjectSort {
  const { data, error, writeValue } = useStoredDocument(
    "preferences/projectSortKey",
    sortKeySchema,
  );
  return {
    sortKey: data ?? "updatedAt",
    isLoading: data === undefined && !error,
    saveSortKey: writeValue,
  };
}
