import {
  getRunCollection,
  getRunProgressCollection,
} from "@sheetwright/core/records/collections";
import { findStartedReplacedRun } from "@sheetwright/core/recuts/concurrentCutting";
import { findContinuation } from "@sheetwright/core/recuts/linkedRuns";
import { cancelRecut } from "@sheetwright/core/recuts/saveRecut";
import { listRunRemnants } from "@sheetwright/core/remnants/runRemnants";
import {
  insertProjectCopies,
  loadLocalCopy,
} from "@sheetwright/core/sync/localCopies";
import { RunDriver } from "@sheetwright/core/test/recutFactories";
import { loadRunsInWorkshop } from "@sheetwright/core/workshop/runStatus";
import { describe, expect, it } from "vitest";
import { openDevice, syncInOrder } from "../../test/cuttingDevices";
import { createRunTeam, waitForContent } from "../../test/runDevices";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

describe("syncing linked runs", () => {
  it("warns the later of two offline recuts that took the same offcut", async () => {
    const { maya, tom } = await createRunTeam(server);
    const mayaRecut = await maya.driver.saveRecut();
    const tomRecut = await tom.driver.saveRecut();

    await syncInOrder(maya, tom);

    expect(listRunRemnants(await tomRecut.loadRun())).toMatchObject([
      { problem: "used", remnant: { usedByRunId: mayaRecut.runId } },
    ]);
  });

  it("frees a cancelled recut's offcut without a conflict", async () => {
    const { user, maya } = await createRunTeam(server);
    const recut = await maya.driver.saveRecut();
    await cancelRecut(maya.store, await recut.loadRun(), server.currentTime);

    await maya.syncChanges();

    expect(await user.pullRecords("remnant")).toMatchObject([
      { usedByRunId: null, deletedAt: expect.any(String) },
    ]);
    expect(await user.pullRecords("syncConflict")).toEqual([]);
  });

  it("moves an offcut to a recut's nested edit without a conflict", async () => {
    const { user, maya } = await createRunTeam(server);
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

  describe("a recut that both devices have", () => {
    async function shareRecut() {
      const team = await createRunTeam(server);
      const { maya, tom } = team;
      const mayaRecut = await maya.driver.saveRecut();
      await syncInOrder(maya, tom);
      await waitForContent(tom, mayaRecut.runId);
      const { projectId, runId } = mayaRecut;
      const tomRecut = new RunDriver(tom.store, projectId, runId);
      return { ...team, mayaRecut, tomRecut };
    }

    async function editOnBothDevices() {
      const { user, inputs, maya, tom, mayaRecut, tomRecut } =
        await shareRecut();
      const mayaEdit = await mayaRecut.saveEdit();
      const tomEdit = await tomRecut.saveEdit();
      await syncInOrder(maya, tom, maya);
      await waitForContent(maya, tomEdit.runId);
      return { user, inputs, maya, mayaEdit };
    }

    async function listRecutIds({ driver }) {
      const { linkedRuns } = await driver.loadGroup();
      return linkedRuns.filter(({ recut }) => recut).map(({ runId }) => runId);
    }

    it("is cut once after two offline edits", async () => {
      const { maya, mayaEdit } = await editOnBothDevices();

      expect(await listRecutIds(maya)).toEqual([mayaEdit.runId]);
    });

    it("is in the workshop once after two offline edits", async () => {
      const { mayaEdit } = await editOnBothDevices();
      const { store, projectId, runId } = mayaEdit;

      expect(
        await loadRunsInWorkshop(store, [{ id: projectId }]),
      ).toMatchObject([{ runId }]);
    });

    it("keeps its offcut after two offline edits", async () => {
      const { mayaEdit } = await editOnBothDevices();

      expect(listRunRemnants(await mayaEdit.loadRun())).toMatchObject([
        { problem: null },
      ]);
    });

    it("raises no conflict after two offline edits", async () => {
      const { user } = await editOnBothDevices();

      expect(await user.pullRecords("syncConflict")).toEqual([]);
    });

    it("is replaced by the edit that follows two offline ones", async () => {
      const { maya, mayaEdit } = await editOnBothDevices();

      const lastEdit = await mayaEdit.saveEdit();

      expect(await listRecutIds(maya)).toEqual([lastEdit.runId]);
    });

    it("is cancelled with both offline edits when its part changes", async () => {
      const { inputs, maya } = await editOnBothDevices();
      await maya.driver.markFirstCut();
      const parts = inputs.parts.map((part) => ({ ...part, lengthMm: 590 }));

      await maya.driver.saveContinuation({ ...inputs, parts });

      expect(await listRecutIds(maya)).toEqual([]);
    });

    it("is cancelled with both offline edits", async () => {
      const { maya, mayaEdit } = await editOnBothDevices();

      await cancelRecut(
        maya.store,
        await mayaEdit.loadRun(),
        server.currentTime,
      );

      expect(await listRecutIds(maya)).toEqual([]);
    });

    it.each([
      ["before", ({ maya, tom }) => syncInOrder(tom, maya)],
      ["after", ({ maya, tom }) => syncInOrder(maya, tom, maya)],
    ])(
      "is named on its edit when a cut arrives %s that",
      async (_, syncDevices) => {
        const team = await shareRecut();
        const edit = await team.mayaRecut.saveEdit();
        await team.tomRecut.markFirstCut();

        await syncDevices(team);

        const { store, projectId } = edit;
        expect(
          findStartedReplacedRun(
            (await edit.loadRun()).summary,
            await store.loadRecords(getRunCollection(projectId)),
            await store.loadRecords(getRunProgressCollection(projectId)),
          ),
        ).toMatchObject({ id: team.tomRecut.runId });
      },
    );
  });

  it("continues a teammate's job with an edited continuation", async () => {
    const { inputs, maya, tom } = await createRunTeam(server);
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
    const { user, maya } = await createRunTeam(server);
    await maya.driver.markFirstCut();
    await (await maya.driver.splitRun()).saveEdit();

    await maya.syncChanges();

    expect(await user.pullRecords("run")).toHaveLength(3);
    expect((await user.getAccount()).entitlement.monthlyCalcCount).toBe(1);
  });

  it("uploads a copy of a job with edited partial runs to another workspace", async () => {
    const { maya } = await createRunTeam(server);
    await maya.driver.markFirstCut();
    await (await maya.driver.saveRecut()).saveEdit();
    await (await maya.driver.splitRun()).saveEdit();
    const localCopy = await loadLocalCopy(maya.store, maya.driver.projectId);
    const otherUser = await server.signIn();
    const otherDevice = await openDevice(server, otherUser);

    await insertProjectCopies(otherDevice.store, [localCopy]);
    await otherDevice.syncChanges();

    expect(
      (await otherUser.pullRecords("run")).map(({ kind }) => kind),
    ).toEqual(["computed", "recut", "continuation", "continuation"]);
  });
});
