import { projectListSchema } from "@sheetwright/core/api/sync";
import {
  buildCreateChange,
  buildDeleteChange,
  buildRestoreChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import {
  getPartCollection,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { describe, expect, it } from "vitest";
import { QUEUES } from "../../database/jobQueue";
import { startTestWorker } from "../../test/integrator";
import { setUpTestServer } from "../../test/testServer";
import { purgeDeletedProjects } from "./purge";

const server = setUpTestServer();

/** Deletes a project with a run, and runs the purge `dayCount` days later. */
async function purgeAfter(dayCount) {
  const user = await server.signIn();
  const inputs = await user.pushProject();
  const run = createUnsavedRun(inputs);
  await user.uploadRun(run);
  await user.pushChanges([
    buildDeleteChange(PROJECTS, inputs.project, server.currentTime),
  ]);
  const { cursor } = await user.pullPage();
  server.advanceTime({ days: dayCount });
  await purgeDeletedProjects(server.dependencies.database, server.currentTime);
  return { user, run, cursor, ...inputs };
}

describe("GET /projects", () => {
  it("lists each project with its latest run", async () => {
    const user = await server.signIn();
    const inputs = await user.pushProject();
    await user.uploadRun(createUnsavedRun(inputs));
    await user.uploadRun(createUnsavedRun(inputs));

    const { body } = await user.get(
      `/projects?workspaceId=${user.workspaceId}`,
    );

    expect(projectListSchema.parse(body).records).toMatchObject([
      { entityType: "project", record: { id: inputs.project.id } },
      { entityType: "run", parentId: inputs.project.id, record: { number: 2 } },
    ]);
  });
});

describe("the purge", () => {
  it("is scheduled by the worker", async () => {
    await startTestWorker(server);

    const schedules = await server.dependencies.jobQueue.getSchedules();

    expect(schedules.map(({ name }) => name)).toContain(
      QUEUES.purgeDeletedProjects,
    );
  });

  it("keeps a project for 30 days", async () => {
    const { user } = await purgeAfter(30);

    expect(await user.pullRecords("project")).toHaveLength(1);
  });

  it("tells a device that had already pulled the deletion", async () => {
    const { user, project, cursor } = await purgeAfter(31);

    expect((await user.pullPage(cursor)).purgedProjectIds).toEqual([
      project.id,
    ]);
  });

  it("removes the project's records", async () => {
    const { user } = await purgeAfter(31);

    expect((await user.pullPage()).records).toEqual([]);
  });

  it("removes the project's run contents", async () => {
    const { user, run } = await purgeAfter(31);

    expect(
      (
        await user.get(
          `/runs/${run.id}/content?workspaceId=${user.workspaceId}`,
        )
      ).status,
    ).toBe(404);
  });

  it.each([
    ["restore", ({ project }) => buildRestoreChange(PROJECTS, project.id)],
    [
      "create",
      ({ project }) => buildCreateChange(PROJECTS, project.id, project),
    ],
    [
      "part edit",
      ({ project, parts }) =>
        buildUpdateChange(getPartCollection(project.id), parts[0], { qty: 9 }),
    ],
  ])("rejects a later %s", async (_, buildChange) => {
    const { user, ...inputs } = await purgeAfter(31);

    expect(await user.pushChanges([buildChange(inputs)])).toMatchObject([
      { error: { code: "project_purged" } },
    ]);
  });
});

describe("GET /projects/{projectId}/workspace", () => {
  it("names the workspace to a member who has several", async () => {
    const user = await server.signIn();
    const { project } = await user.pushProject();
    const teammate = await server.addMember(user);

    const { body } = await teammate.get(`/projects/${project.id}/workspace`);

    expect(body).toEqual({ workspaceId: user.workspaceId });
  });
});
