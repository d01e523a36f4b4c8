import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import type { AppDependencies } from "@/dependencies";
import { deviceStorage } from "@/platform/deviceStorage";
import { createSolverHost } from "@/platform/solverHost/createSolverHost";
import { tabCoordinator } from "@/platform/tabCoordinator";

export function createDeviceDependencies(): AppDependencies {
  return {
    documents: new DocumentStore(deviceStorage),
    tabs: tabCoordinator,
    solverHost: createSolverHost(),
  };
}
