import { runInSlices } from "@sheetwright/core/documents/resumable";
import { formatInstanceCount } from "@sheetwright/core/editor/describePart";
import {
  buildImportChanges,
  type ImportPlan,
} from "@sheetwright/core/import/importChanges";
import { buildProjectValues } from "@sheetwright/core/projects/projectDefaults";
import { suggestProjectName } from "@sheetwright/core/projects/projectNames";
import {
  buildCreateChange,
  buildUndoChanges,
} from "@sheetwright/core/records/changes";
import {
  getPartCollection,
  getSheetCollection,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import { nameSchema } from "@sheetwright/core/records/fields";
import { isLiveRecord } from "@sheetwright/core/records/recordMetadata";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { router } from "expo-router";
import { showUndoToast } from "@/components/showUndoToast";
import { commitNewProject } from "@/features/projects/actions/createProject";
import { deleteProject } from "@/features/projects/actions/updateProject";
import { playHaptic } from "@/lib/haptics";
import { getEditorRoute } from "@/lib/projectRoutes";

function showImportToast(
  plan: ImportPlan,
  undoImport: () => Promise<void>,
): void {
  playHaptic("success");
  showUndoToast(`Imported ${formatInstanceCount(plan.parts)}`, undoImport);
}

/** Writes `plan` in one commit and returns to the project's editor. */
export async function importIntoProject(
  store: RecordStore,
  projectId: string,
  plan: ImportPlan,
): Promise<void> {
  const existing = {
    sheets: await store.loadRecords(getSheetCollection(projectId)),
    parts: await store.loadRecords(getPartCollection(projectId)),
  };
  const changes = await runInSlices(
    buildImportChanges(projectId, plan, existing, store.createId, new Date()),
  );
  await store.commitChanges(changes);

  router.dismissTo(getEditorRoute(projectId));
  showImportToast(plan, () =>
    store.commitChanges(buildUndoChanges(changes, new Date())),
  );
}

/** Creates a project from `plan`, named after `fileName`, and opens its editor. */
export async function importAsProject(
  store: RecordStore,
  plan: ImportPlan,
  fileName: string | null,
  unit: LengthUnit,
): Promise<void> {
  const projects = await store.loadRecords(PROJECTS);
  const name =
    nameSchema.safeParse(fileName?.replace(/\.\w+$/, "")).data ??
    suggestProjectName(projects.filter(isLiveRecord));
  const projectId = store.createId();
  const existing = { sheets: [], parts: [] };
  const changes = await runInSlices(
    buildImportChanges(projectId, plan, existing, store.createId, new Date()),
  );
  await commitNewProject(store, projectId, [
    buildCreateChange(
      PROJECTS,
      projectId,
      buildProjectValues(name, unit, projects),
    ),
    ...changes,
  ]);

  router.replace(getEditorRoute(projectId));
  showImportToast(plan, async () => {
    const project = (await store.loadRecords(PROJECTS)).find(
      ({ id }) => id === projectId,
    );
    router.dismissTo("/");
    if (project) await deleteProject(store, project);
  });
}
