import { canAddProject } from "@sheetwright/core/plans/features";
import { PROJECTS } from "@sheetwright/core/records/collections";
import { useRecordStore } from "@/records/recordStoreContext";
import { useAllRecords } from "@/records/useRecords";
import { type GatedAction, usePlan } from "../plansContext";

/** Returns the function that runs an action that adds a project. At the plan's limit, it opens Plans first. */
export function useRequireProjectCapacity(): (action: GatedAction) => void {
  const store = useRecordStore();
  const { data: projects = [] } = useAllRecords(PROJECTS);
  const { plan, openPlans } = usePlan();

  return (action) => {
    if (canAddProject(plan, projects, store.userId)) action(store);
    else openPlans({ feature: "unlimitedProjects", onUnlock: action });
  };
}
