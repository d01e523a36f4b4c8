import { PROJECTS } from "@sheetwright/core/records/collections";
import { describe, expect, it } from "vitest";
import { openDevice } from "../../test/cuttingDevices";
import { setUpTestServer } from "../../test/testServer";
import { advanceRevisions } from "./advanceRevisions";

const server = setUpTestServer();

describe("advanceRevisions", () => {
  it("lets a device whose cursor is ahead of a restored database pull new changes", async () => {
    const user = await server.signIn();
    const { store, syncChanges } = await openDevice(server, user);
    await store.updateStorage((storage, { feed }) =>
      storage.writeFeedState({ ...feed, cursor: 5_000 }),
    );

    await advanceRevisions(server.dependencies.database, new Date());
    const { project } = await user.pushProject();
    await syncChanges();

    expect(await store.loadRecords(PROJECTS)).toMatchObject([
      { id: project.id },
    ]);
  });
});
