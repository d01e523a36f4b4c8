import { buildDeleteChange } from "@sheetwright/core/records/changes";
import { PROJECTS } from "@sheetwright/core/records/collections";
import { loadProjectReleaseChanges } from "@sheetwright/core/remnants/releaseRemnants";
import { listRunRemnants } from "@sheetwright/core/remnants/runRemnants";
import { describe, expect, it } from "vitest";
import { createCuttingTeam, syncInOrder } from "../../test/cuttingDevices";
import { setUpTestServer } from "../../test/testServer";
import { purgeDeletedProjects } from "../projects/purge";

const server = setUpTestServer();

/** Maya starts `run` and Tom starts `otherRun`, and neither has synced. */
async function startBothRuns() {
  const team = await createCuttingTeam(server);
  await team.maya.startRun(team.run);
  await team.tom.startRun(team.otherRun);
  return team;
}

describe("two claims on one remnant", () => {
  it("give it to the first arrival", async () => {
    const { admin, maya, tom, otherRun } = await startBothRuns();

    await syncInOrder(tom, maya);

    expect(await admin.pullRecords("remnant")).toMatchObject([
      { usedByRunId: otherRun.id },
    ]);
  });

  it("warn exactly one run when they arrive together", async () => {
    const { maya, tom, run, otherRun } = await startBothRuns();

    await Promise.all([maya.syncChanges(), tom.syncChanges()]);

    const runs = [await maya.loadRun(run), await tom.loadRun(otherRun)];
    expect(
      new Set(runs.flatMap(listRunRemnants).map(({ problem }) => problem)),
    ).toEqual(new Set([null, "used"]));
  });

  it("leave the losing run its marks", async () => {
    const { admin, maya, tom, otherRun } = await startBothRuns();
    await tom.markFirstCut(otherRun);

    await syncInOrder(maya, tom);

    expect(await admin.pullRecords("cutMark")).toMatchObject([
      { deletedAt: null },
    ]);
  });

  it("raise no sync conflict", async () => {
    const { admin, maya, tom } = await startBothRuns();

    await syncInOrder(maya, tom);

    expect(await admin.pullRecords("syncConflict")).toEqual([]);
  });
});

describe("cancelling a run", () => {
  it("releases its uncut remnant", async () => {
    const { admin, maya, run } = await startBothRuns();
    await maya.syncChanges();

    await maya.cancelRun(run);
    await maya.syncChanges();

    expect(await admin.pullRecords("remnant")).toMatchObject([
      { usedByRunId: null },
    ]);
  });

  it("does not release the remnant that another run won", async () => {
    const { admin, maya, tom, run, otherRun } = await startBothRuns();
    await tom.cancelRun(otherRun);

    await syncInOrder(maya, tom);

    expect(await admin.pullRecords("remnant")).toMatchObject([
      { usedByRunId: run.id },
    ]);
  });
});

describe.each([
  ["cancelling its run", ({ maya, run }) => maya.cancelRun(run)],
  [
    "deleting its project",
    async ({ maya: { store }, project }) =>
      store.commitChanges([
        ...(await loadProjectReleaseChanges(store, project.id, new Date())),
        buildDeleteChange(PROJECTS, project, new Date()),
      ]),
  ],
])("a remnant that Tom cuts while Maya is %s", (_, releaseRemnant) => {
  it.each([
    ["tom", "maya"],
    ["maya", "tom"],
  ])("stays used when %s syncs before %s", async (first, second) => {
    const team = await createCuttingTeam(server);
    const { admin, maya, tom, run } = team;
    await maya.startRun(run);
    await syncInOrder(maya, tom);
    await tom.markFirstCut(run);
    await releaseRemnant(team);

    await syncInOrder(team[first], team[second]);

    expect(await admin.pullRecords("remnant")).toMatchObject([
      { usedByRunId: run.id },
    ]);
  });
});

describe("a remnant that the losing run has cut", () => {
  it.each([
    ["tom", "maya"],
    ["maya", "tom"],
  ])(
    "passes to it when the winner is cancelled and %s syncs before %s",
    async (first, second) => {
      const team = await startBothRuns();
      const { admin, maya, tom, run, otherRun } = team;
      await syncInOrder(maya, tom);
      await tom.markFirstCut(otherRun);
      await maya.cancelRun(run);

      await syncInOrder(team[first], team[second]);

      expect(await admin.pullRecords("remnant")).toMatchObject([
        { usedByRunId: otherRun.id },
      ]);
    },
  );

  it("is free when that cut was undone", async () => {
    const { admin, maya, tom, run, otherRun } = await startBothRuns();
    await tom.markFirstCut(otherRun);
    await syncInOrder(maya, tom);
    await tom.undoFirstCut(otherRun);
    await maya.cancelRun(run);

    await syncInOrder(tom, maya);

    expect(await admin.pullRecords("remnant")).toMatchObject([
      { usedByRunId: null },
    ]);
  });
});

describe("the purge of a project", () => {
  it("removes its marks and progress and keeps the remnant", async () => {
    const { admin, maya, project, run } = await createCuttingTeam(server);
    await maya.markFirstCut(run);
    await maya.syncChanges();
    await admin.pushChanges([
      buildDeleteChange(PROJECTS, project, server.currentTime),
    ]);
    server.advanceTime({ days: 31 });

    await purgeDeletedProjects(
      server.dependencies.database,
      server.currentTime,
    );

    expect((await admin.pullPage()).records).toMatchObject([
      { entityType: "remnant" },
    ]);
  });
});
