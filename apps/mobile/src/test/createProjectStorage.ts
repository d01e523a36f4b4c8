import { buildProjectChanges } from "@sheetwright/core/projects/projectChanges";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { buildCreateChange } from "@sheetwright/core/records/changes";
import { BANDS } from "@sheetwright/core/records/collections";
import { saveRun, type UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { openRecordStore } from "@sheetwright/core/test/factories";
import { createGuestStorage } from "./renderApp";

/** Returns a guest's storage that holds `projects` and `runs`. Sheets and parts get new IDs. */
export async function createProjectStorage(
  projects: ProjectInputs[],
  runs: UnsavedRun[] = [],
) {
  const storage = await createGuestStorage();
  const store = await openRecordStore(storage);
  await store.commitChanges(
    projects.flatMap((inputs) => [
      ...inputs.bands.map((band) => buildCreateChange(BANDS, band.id, band)),
      ...buildProjectChanges(inputs.project.id, inputs, store.createId),
    ]),
  );
  for (const run of runs) await saveRun(store, run);
  return storage;
}
