import { buildCreateChange } from "../records/changes";
import {
  getPartCollection,
  getSheetCollection,
  PROJECTS,
} from "../records/collections";
import type { RecordChange } from "../records/operation";
import type { ProjectInputValues } from "./projectInputs";

/** Returns the changes that create the project `projectId` with a copy of each sheet and part. */
export function buildProjectChanges(
  projectId: string,
  { project, sheets, parts }: ProjectInputValues,
  createId: () => string,
): RecordChange[] {
  return [
    buildCreateChange(PROJECTS, projectId, project),
    ...sheets.map((sheet) =>
      buildCreateChange(getSheetCollection(projectId), createId(), sheet),
    ),
    ...parts.map((part) =>
      buildCreateChange(getPartCollection(projectId), createId(), part),
    ),
  ];
}
