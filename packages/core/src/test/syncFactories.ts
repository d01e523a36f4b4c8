import type { ProjectInputs } from "../projects/projectInputs";
import { buildUpdateChange } from "../records/changes";
import { getPartCollection } from "../records/collections";
import type { PartValues } from "../records/part";
import type { RecordStore } from "../records/recordStore";
import type { SyncConflict } from "../records/syncConflict";
import { createAccount } from "./accountFactories";
import { createMetadata, createProjectInputs } from "./factories";
import { FakeServer } from "./fakeServer";
import { commitProject, openSyncDevice } from "./syncDevice";

/** Returns a device that has synced `inputs` to the last workspace of `account` on a new stand-in server. */
export async function createSyncedDevice(
  inputs = createProjectInputs(),
  account = createAccount(),
) {
  const server = new FakeServer(account);
  const workspaceId = account.workspaces.at(-1)?.id;
  const device = await openSyncDevice(server, { workspaceId });
  await commitProject(device.store, inputs);
  await device.engine.syncNow();
  return {
    ...device,
    server,
    inputs,
    workspace: server.sync.getWorkspace(workspaceId),
    partCollection: getPartCollection(inputs.project.id),
  };
}

export function editFirstPart(
  { store, inputs }: { store: RecordStore; inputs: ProjectInputs },
  values: Partial<PartValues>,
): Promise<void> {
  return store.commitChanges([
    buildUpdateChange(
      getPartCollection(inputs.project.id),
      inputs.parts[0],
      values,
    ),
  ]);
}

/** Returns a conflict in which the first part's length replaced 720 mm. */
export function createConflict(
  { project, parts }: ProjectInputs,
  overrides: Partial<SyncConflict> = {},
): SyncConflict {
  return {
    ...createMetadata(),
    kind: "field",
    projectId: project.id,
    entityType: "part",
    entityId: parts[0].id,
    keptValues: { lengthMm: parts[0].lengthMm },
    keptBy: null,
    replacedValues: { lengthMm: 720 },
    replacedBy: null,
    ...overrides,
  };
}
