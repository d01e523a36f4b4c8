import { getRunCollection } from "@sheetwright/core/records/collections";
import { findContinuation } from "@sheetwright/core/recuts/linkedRuns";
import { cancelRecut } from "@sheetwright/core/recuts/saveRecut";
import { listRunRemnants } from "@sheetwright/core/remnants/runRemnants";
import { RunDriver } from "@sheetwright/core/test/recutFactories";
import { getRunStatus } from "@sheetwright/core/workshop/runStatus";
import { describe, expect, it } from "vitest";
import { openDevice, syncInOrder } from "../../test/cuttingDevices";
import { setUpTestServer } from "../../test/testServer";
import { uploadParent } from "../../test/uploadParent";

const server = setUpTestServer();

describe("syncing linked runs", () => {
  async function openRunDevice(user, { projectId, id }) {
    const device = await openDevice(server, user);
    await expect
      .poll(() => device.store.storage.readRunContent(id))
      .not.toBeNull();
    return { ...device, driver: new RunDriver(device.store, projectId, id) };
  }

  async function createTeam() {
    const user = await server.signIn();
    const { inputs, parent } = await uploadParent(user);
    const maya = await openRunDevice(user, parent);
    const tom = await openRunDevice(await server.addMember(user), parent);
    return { user, inputs, maya, tom };
  }

  it("warns the later of two offline recuts that took the same offcut", async () => {
    const { maya, tom } = await createTeam();
    const mayaRecut = await maya.driver.saveRecut();
    const tomRecut = await tom.driver.saveRecut();

    await syncInOrder(maya, tom);

    expect(listRunRemnants(await tomRecut.loadRun())).toMatchObject([
      { problem: "used", remnant: { usedByRunId: mayaRecut.runId } },
    ]);
  });

  it("frees a cancelled recut's offcut without a conflict", async () => {
    const { user, maya } = await createTeam();
    const recut = await maya.driver.saveRecut();
    await cancelRecut(maya.store, await recut.loadRun(), server.currentTime);

    await maya.syncChanges();

    expect(await user.pullRecords("remnant")).toMatchObject([
      { usedByRunId: null, deletedAt: expect.any(String) },
    ]);
    expect(await user.pullRecords("syncConflict")).toEqual([]);
  });

  it("moves an offcut to a recut's nested edit without a conflict", async () => {
    const { user, maya } = await createTeam();
    const recut = await maya.driver.saveRecut();
    await maya.syncChanges();
    const edit = await recut.saveEdit(undefined, "nested");

    await maya.syncChanges();

    expect(maya.store.state.getState().failures).toEqual([]);
    expect(await user.pullRecords("remnant")).toMatchObject([
      { usedByRunId: edit.runId, deletedAt: null },
    ]);
    expect(await user.pullRecords("syncConflict")).toEqual([]);
  });

  it("continues a teammate's job with an edited continuation", async () => {
    const { inputs, maya, tom } = await createTeam();
    await maya.driver.markFirstCut();
    const continuation = await maya.driver.saveContinuation(inputs);
    const edit = await continuation.saveEdit();

    await syncInOrder(maya, tom);

    const runs = await tom.store.loadRecords(getRunCollection(edit.projectId));
    expect(findContinuation(runs, tom.driver.runId)).toMatchObject({
      id: edit.runId,
      originalRunId: continuation.runId,
    });
  });

  it("charges nothing for an edit of a started run's other sheets", async () => {
    const { user, maya } = await createTeam();
    await maya.driver.markFirstCut();
    await (await maya.driver.splitRun()).saveEdit();

    await maya.syncChanges();

    expect(await user.pullRecords("run")).toHaveLength(3);
    expect((await user.getAccount()).entitlement.monthlyCalcCount).toBe(1);
  });

  it("completes a continued run on a teammate's device", async () => {
    const { inputs, maya, tom } = await createTeam();
    await maya.driver.markFirstCut();
    await maya.driver.saveContinuation(inputs);

    await syncInOrder(maya, tom);

    expect(getRunStatus((await tom.driver.loadRun()).progress)).toBe(
      "completed",
    );
  });
});
