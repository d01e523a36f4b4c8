import { countOwnProjects } from "@sheetwright/core/plans/countOwnProjects";
import { canAddProject } from "@sheetwright/core/plans/features";
import { runUserAction } from "@/lib/runUserAction";
import { useRecordStore } from "@/records/recordStoreContext";
import { useSyncEngine } from "@/records/useSyncEngine";
import { type GatedAction, usePlan } from "../plansContext";

/** Returns the function that runs an action that adds a project. At the plan's limit, it opens Plans first. */
export function useRequireProjectCapacity(): (action: GatedAction) => void {
  const store = useRecordStore();
  const engine = useSyncEngine();
  const { plan, openPlans } = usePlan();

  return (action) =>
    runUserAction(async () => {
      const projectCount = await (engine?.countOwnProjects() ??
        countOwnProjects(store));
      if (canAddProject(plan, projectCount)) action(store);
      else openPlans({ feature: "unlimitedProjects", onUnlock: action });
    });
}
