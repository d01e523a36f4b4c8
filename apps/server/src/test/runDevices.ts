import type { RecordStore } from "@sheetwright/core/records/recordStore";
import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { RunDriver } from "@sheetwright/core/test/recutFactories";
import { expect } from "vitest";
import { openDevice, type TestServer } from "./cuttingDevices";
import type { TestUser } from "./testClient";
import { uploadParent } from "./uploadParent";

export function waitForContent(
  { store }: { store: RecordStore },
  runId: string,
) {
  return expect.poll(() => store.storage.readRunContent(runId)).not.toBeNull();
}

async function openRunDevice(
  server: TestServer,
  user: TestUser,
  { projectId, id }: UnsavedRun,
) {
  const device = await openDevice(server, user);
  await waitForContent(device, id);
  return { ...device, driver: new RunDriver(device.store, projectId, id) };
}

/** Returns the devices of two members, each with a driver for the same run. Each of its sheets has one cut. */
export async function createRunTeam(server: TestServer, sheetCount?: number) {
  const user = await server.signIn();
  const { inputs, parent } = await uploadParent(user, {}, sheetCount);
  const maya = await openRunDevice(server, user, parent);
  const tom = await openRunDevice(server, await server.addMember(user), parent);
  return { user, inputs, maya, tom };
}
