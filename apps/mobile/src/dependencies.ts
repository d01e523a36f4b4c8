import type { DocumentStore } from "@sheetwright/core/storage/documentStore";
import { createContext, use } from "react";
import type { SolverHost } from "@/platform/solverHost/solverHost";

/** Everything that an entry point hands to the app. */
export interface AppDependencies {
  documents: DocumentStore;
  solverHost: SolverHost;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error("useDependencies requires a DependenciesContext provider");
  }
  return dependencies;
}
