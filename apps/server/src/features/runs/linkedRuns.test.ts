import { randomUUID } from "node:crypto";
import { buildRecutContent } from "@sheetwright/core/recuts/recutContent";
import {
  createShelfInputs,
  createShelfRun,
} from "@sheetwright/core/test/recutFactories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../../test/testServer";
import { uploadParent } from "../../test/uploadParent";
import { grantPlan } from "../billing/grantPlan";

const server = setUpTestServer();

async function signInAsPro() {
  const user = await server.signIn();
  await grantPlan(
    server.dependencies.database,
    { email: user.email, plan: "pro", dayCount: 2 },
    server.currentTime,
  );
  return user;
}

function createRecut(
  { inputs, parent },
  { part = {}, snapshot = {}, recut = {} } = {},
) {
  const parentSnapshot = parent.content.snapshot;
  const content = buildRecutContent(
    { ...parentSnapshot, ...snapshot },
    { ...parentSnapshot.parts[0], ...part },
    { remnant: null, stockSheetId: inputs.sheets[0].id },
  );
  return createUnsavedRun(inputs, {
    kind: "recut",
    parentRunId: parent.id,
    plan: "pro",
    content: {
      ...content,
      recut: {
        runId: parent.id,
        sheetIndex: 0,
        instance: 0,
        qty: 2,
        offcut: null,
        ...recut,
      },
    },
  });
}

function createContinuation({ inputs, parent }) {
  return createUnsavedRun(inputs, {
    kind: "continuation",
    parentRunId: parent.id,
    plan: "pro",
  });
}

async function listRunPlans(user) {
  return (await user.pullRecords("run")).map(({ plan }) => plan);
}

describe("uploading a linked run", () => {
  it.each([
    ["does not charge a recut", createRecut, 1],
    ["charges a continuation", createContinuation, 2],
  ])("%s", async (_, createRun, expectedCount) => {
    const user = await server.signIn();

    const response = await user.uploadRun(createRun(await uploadParent(user)));

    expect(response).toMatchObject({
      result: { status: "applied" },
      entitlement: { monthlyCalcCount: expectedCount },
    });
  });

  it.each([
    ["another size", { part: { lengthMm: 500 } }],
    ["another cut type", { snapshot: { cutType: "nested" } }],
    ["an instance that its parent lacks", { recut: { instance: 2 } }],
  ])("rejects a recut with %s", async (_, overrides) => {
    const user = await server.signIn();

    const { result } = await user.uploadRun(
      createRecut(await uploadParent(user), overrides),
    );

    expect(result).toMatchObject({
      error: { code: "invalid_layout", field: "content.snapshot" },
    });
  });

  it("rejects a whole layout that is declared a recut", async () => {
    const user = await server.signIn();
    const upload = await uploadParent(user);
    const recut = createRecut(upload);

    const { result } = await user.uploadRun({
      ...recut,
      content: { ...recut.content, ...upload.parent.content },
    });

    expect(result).toMatchObject({
      error: { code: "invalid_layout", field: "content.snapshot" },
    });
  });

  it("rejects a split that holds more than its parent's other sheets", async () => {
    const user = await server.signIn();
    const run = createContinuation(await uploadParent(user));
    run.content.continuation = { keptSheetIndices: [0], outdatedPartIds: [] };

    const { result } = await user.uploadRun({ ...run, originalRunId: run.id });

    expect(result).toMatchObject({ error: { field: "content.snapshot" } });
  });

  it("rejects a recut without a parent", async () => {
    const user = await server.signIn();

    const { result } = await user.uploadRun({
      ...createRecut(await uploadParent(user)),
      parentRunId: null,
    });

    expect(result).toMatchObject({ error: { field: "parentRunId" } });
  });
});

describe("uploading an edited continuation", () => {
  async function createEdit(user) {
    const original = createContinuation(await uploadParent(user));
    await user.uploadRun(original);
    return { ...original, id: randomUUID(), originalRunId: original.id };
  }

  it("charges nothing", async () => {
    const user = await server.signIn();

    expect(await user.uploadRun(await createEdit(user))).toMatchObject({
      result: { status: "applied" },
      entitlement: { monthlyCalcCount: 2 },
    });
  });

  it.each([
    [
      "other parts",
      () => ({ content: createShelfRun(createShelfInputs()).content }),
    ],
    ["another parent", (edit) => ({ parentRunId: edit.originalRunId })],
    [
      "a whole run as its original",
      (edit) => ({ originalRunId: edit.parentRunId }),
    ],
  ])("rejects one with %s", async (_, buildOverrides) => {
    const user = await server.signIn();
    const edit = await createEdit(user);

    const { result } = await user.uploadRun({
      ...edit,
      ...buildOverrides(edit),
    });

    expect(result).toMatchObject({ error: { code: "invalid_layout" } });
  });
});

describe("the stored plan of a run", () => {
  it("is Free when a Free user states Pro", async () => {
    const user = await server.signIn();

    await user.uploadRun(createRecut(await uploadParent(user)));

    expect(await listRunPlans(user)).toEqual(["free", "free"]);
  });

  it("is Pro when Pro expired between calculation and upload", async () => {
    const user = await signInAsPro();
    const calculatedAt = server.currentTime.toISOString();
    server.advanceTime({ days: 3 });

    await uploadParent(user, {
      calculatedAt,
      entitlementIssuedAt: calculatedAt,
    });

    expect(await listRunPlans(user)).toEqual(["pro"]);
  });

  it.each([
    ["pro", "recut", createRecut],
    ["free", "continuation", createContinuation],
  ])(
    "is %s for a Free teammate's %s of a Pro run",
    async (expectedPlan, _, createRun) => {
      const user = await signInAsPro();
      const teammate = await server.addMember(user);

      await teammate.uploadRun(createRun(await uploadParent(user)));

      expect(await listRunPlans(user)).toEqual(["pro", expectedPlan]);
    },
  );
});
