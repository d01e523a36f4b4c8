import { NO_STORE_BILLING } from "@sheetwright/core/plans/billing";
import { DocumentStore } from "@sheetwright/core/storage/documentStore";
import type { AppDependencies } from "@/dependencies";
import { deviceStorage } from "@/platform/deviceStorage";
import { deviceExporter } from "@/platform/exporter/deviceExporter";
import { deviceFilePicker } from "@/platform/filePicker/deviceFilePicker";
import { createSolverHost } from "@/platform/solverHost/createSolverHost";
import { tabCoordinator } from "@/platform/tabCoordinator";
import { tokenStore } from "@/platform/tokenStore";

export function createDeviceDependencies(serverUrl: string): AppDependencies {
  return {
    documents: new DocumentStore(deviceStorage),
    tabs: tabCoordinator,
    solverHost: createSolverHost(),
    filePicker: deviceFilePicker,
    exporter: deviceExporter,
    tokenStore,
    billing: NO_STORE_BILLING,
    serverUrl,
    termsUrl: process.env.EXPO_PUBLIC_TERMS_URL,
    privacyUrl: process.env.EXPO_PUBLIC_PRIVACY_URL,
  };
}
