import { createSingleTabCoordinator } from "@sheetwright/core/storage/tabCoordinator";

export const tabCoordinator = createSingleTabCoordinator();
