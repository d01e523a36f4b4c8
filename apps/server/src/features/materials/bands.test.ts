import {
  buildCreateChange,
  buildDeleteChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import {
  BANDS,
  getPartCollection,
} from "@sheetwright/core/records/collections";
import { NO_BAND_EDGES } from "@sheetwright/core/records/part";
import { createBand } from "@sheetwright/core/test/factories";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";

const server = setUpTestServer();

async function createLibrary() {
  const user = await server.signIn();
  const band = createBand();
  await user.pushChanges([buildCreateChange(BANDS, band.id, band)]);
  return { user, band };
}

async function assignBand(user, bandId) {
  const { project, parts } = await user.pushProject();
  const [result] = await user.pushChanges([
    buildUpdateChange(getPartCollection(project.id), parts[0], {
      bandEdges: { ...NO_BAND_EDGES, top: bandId },
    }),
  ]);
  return result;
}

describe("a part's band", () => {
  it("is accepted from the workspace's library", async () => {
    const { user, band } = await createLibrary();

    expect(await assignBand(user, band.id)).toMatchObject({
      status: "applied",
    });
  });

  it("is accepted after another device has deleted it", async () => {
    const { user, band } = await createLibrary();
    await user.pushChanges([buildDeleteChange(BANDS, band, new Date())]);

    expect(await assignBand(user, band.id)).toMatchObject({
      status: "applied",
    });
  });

  it("is rejected when it belongs to another workspace", async () => {
    const { band } = await createLibrary();

    expect(await assignBand(await server.signIn(), band.id)).toMatchObject({
      status: "rejected",
      error: { code: "not_found", field: "bandEdges" },
    });
  });

  it("is rejected when its ID is malformed", async () => {
    expect(await assignBand(await server.signIn(), "oak")).toMatchObject({
      status: "rejected",
      error: { code: "invalid_request" },
    });
  });
});

describe("a band's thickness", () => {
  it.each([
    [1, "applied"],
    [-1, "rejected"],
  ])("of %d is %s", async (thicknessMm, status) => {
    const { user, band } = await createLibrary();

    expect(
      await user.pushChanges([buildUpdateChange(BANDS, band, { thicknessMm })]),
    ).toMatchObject([{ status }]);
  });
});
