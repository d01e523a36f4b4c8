import { randomUUID } from "node:crypto";
import { buildCreateChange } from "@sheetwright/core/records/changes";
import { MATERIALS, PROJECTS } from "@sheetwright/core/records/collections";
import { createProject, createSheet } from "@sheetwright/core/test/factories";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

/** Creates records in two tables, one per request, and resolves to their IDs. */
async function writeRecords(user, recordCount) {
  const changes = Array.from({ length: recordCount }, (_, index) =>
    index % 2 === 0
      ? buildCreateChange(MATERIALS, randomUUID(), createSheet())
      : buildCreateChange(PROJECTS, randomUUID(), createProject()),
  );
  for (const change of changes) await user.pushChanges([change]);
  return changes.map(({ entityId }) => entityId);
}

/** Pulls until it has caught up after `writes` finished, and resolves to the IDs that it received. */
async function pullDuring(user, writes) {
  let isWriting = true;
  writes.finally(() => {
    isWriting = false;
  });
  const ids = [];
  let cursor = 0;
  let isCaughtUp = false;
  while (!isCaughtUp) {
    const wasWriting = isWriting;
    const page = await user.pullPage(cursor);
    ids.push(...page.records.map(({ record }) => record.id));
    cursor = page.cursor;
    isCaughtUp = !wasWriting && !page.hasMore;
  }
  return ids;
}

describe("GET /changes", () => {
  it("continues across tables from the cursor of a full page", async () => {
    const user = await server.signIn();
    const ids = await writeRecords(user, 4);

    const firstPage = await user.pullPage(0, 2);
    const secondPage = await user.pullPage(firstPage.cursor, 2);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect(
      [...firstPage.records, ...secondPage.records].map(
        ({ record }) => record.id,
      ),
    ).toEqual(ids);
  });

  it("keeps the cursor when nothing changed", async () => {
    const user = await server.signIn();
    await user.pushProject();
    const { cursor } = await user.pullPage();

    expect(await user.pullPage(cursor)).toEqual({
      records: [],
      purgedProjectIds: [],
      cursor,
      hasMore: false,
    });
  });

  it("misses none of the 400 rows of four concurrent writers", async () => {
    const user = await server.signIn();
    const writes = Promise.all(
      Array.from({ length: 4 }, () => writeRecords(user, 100)),
    );

    const pulledIds = await pullDuring(user, writes);

    expect(pulledIds.sort()).toEqual((await writes).flat().sort());
  });
});
