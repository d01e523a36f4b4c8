import { randomUUID } from "node:crypto";
import type { RunUploadRequest } from "@sheetwright/core/api/runs";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { buildCreateChange } from "@sheetwright/core/records/changes";
import {
  getPartCollection,
  getSheetCollection,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import type {
  RecordChange,
  SyncOperation,
} from "@sheetwright/core/records/operation";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { summarizeRun } from "@sheetwright/core/runs/summarizeRun";

export function createEmail(): string {
  return `${randomUUID()}@oakline.example`;
}

export function createOperation(change: RecordChange): SyncOperation {
  return { operationId: randomUUID(), ...change };
}

/** Returns the operations that create the records of `inputs`, with their IDs. */
export function createProjectOperations({
  project,
  sheets,
  parts,
}: ProjectInputs): SyncOperation[] {
  return [
    buildCreateChange(PROJECTS, project.id, project),
    ...sheets.map((sheet) =>
      buildCreateChange(getSheetCollection(project.id), sheet.id, sheet),
    ),
    ...parts.map((part) =>
      buildCreateChange(getPartCollection(project.id), part.id, part),
    ),
  ].map(createOperation);
}

export function createRunUpload(
  workspaceId: string,
  { id, projectId, content, ...values }: UnsavedRun,
): RunUploadRequest {
  return {
    workspaceId,
    operation: {
      operationId: randomUUID(),
      entityType: "run",
      parentId: projectId,
      entityId: id,
      previousValues: null,
      changedValues: {
        ...values,
        ...summarizeRun(content),
        number: 1,
        deletedAt: null,
      },
    },
    content,
    calculatedAt: new Date().toISOString(),
    entitlementIssuedAt: null,
  };
}
