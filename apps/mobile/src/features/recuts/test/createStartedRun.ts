import { openRecordStore } from "@sheetwright/core/test/factories";
import {
  createShelfInputs,
  createShelfRun,
  RunDriver,
} from "@sheetwright/core/test/recutFactories";
import { createProjectStorage } from "@/test/createProjectStorage";

/** Stores a run of three sheets with one part each, of which the first is cut. `partChanges` apply after the run. */
export async function createStartedRun(partChanges = {}) {
  const runInputs = createShelfInputs({ qty: 3 });
  const run = createShelfRun(runInputs);
  const inputs = {
    ...runInputs,
    parts: [{ ...runInputs.parts[0], ...partChanges }],
  };
  const storage = await createProjectStorage([inputs], [run]);
  const driver = new RunDriver(
    await openRecordStore(storage),
    run.projectId,
    run.id,
  );
  await driver.markFirstCut();
  return {
    storage,
    driver,
    inputs,
    resultUrl: `/projects/${run.projectId}/runs/${run.id}`,
  };
}
