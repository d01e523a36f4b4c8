import type { Billing } from "@sheetwright/core/plans/billing";
import type { TokenStore } from "@sheetwright/core/session/tokenStore";
import type { DocumentStore } from "@sheetwright/core/storage/documentStore";
import type { TabCoordinator } from "@sheetwright/core/storage/tabCoordinator";
import type { AxiosAdapter } from "axios";
import { createContext, use } from "react";
import type { Exporter } from "@/platform/exporter/exporter";
import type { FilePicker } from "@/platform/filePicker/filePicker";
import type { SolverHost } from "@/platform/solverHost/solverHost";

/** Everything that an entry point hands to the app. */
export interface AppDependencies {
  documents: DocumentStore;
  tabs: TabCoordinator;
  solverHost: SolverHost;
  filePicker: FilePicker;
  exporter: Exporter;
  tokenStore: TokenStore;
  billing: Billing;
  serverUrl: string;
  /** Replaces axios's HTTP transport. */
  httpAdapter?: AxiosAdapter;
  termsUrl?: string;
  privacyUrl?: string;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error("useDependencies requires a DependenciesContext provider");
  }
  return dependencies;
}
