import { describe, expect, it } from "vitest";
import {
  signInIntegrator,
  startTestWorker,
  waitForJob,
} from "../../test/integrator";
import { setUpTestServer } from "../../test/testServer";
import { jobResultSchema } from "./schemas";
import { solveApiJob } from "./solveApiJob";

const server = setUpTestServer();

async function completeJob(overrides) {
  const { api, submitJob } = await signInIntegrator(server);
  const { id } = await submitJob(overrides);
  await startTestWorker(server);
  await waitForJob(api, id);
  return (path) =>
    fetch(`${server.url}/v1/jobs/${id}/${path}`, {
      headers: { Authorization: `Bearer ${api.token}` },
    });
}

describe("a completed job", () => {
  async function fetchDoorResult() {
    const fetchOutput = await completeJob({
      bandPricePerM: 2,
      parts: [
        {
          id: "door",
          lengthMm: 700,
          widthMm: 400,
          qty: 2,
          bandEdges: { top: true },
        },
      ],
    });

    return jobResultSchema.parse(await (await fetchOutput("result")).json());
  }

  it("has a result with the totals", async () => {
    expect(await fetchDoorResult()).toMatchObject({
      sheetsUsed: 1,
      bandLengthMm: 1400,
      totalCost: 2.8,
    });
  });

  it("prices the band by its metres to two decimals, as the app does", async () => {
    const fetchOutput = await completeJob({
      bandPricePerM: 10,
      parts: [
        {
          id: "door",
          lengthMm: 704,
          widthMm: 400,
          qty: 1,
          bandEdges: { top: true },
        },
      ],
    });

    expect(await (await fetchOutput("result")).json()).toMatchObject({
      bandLengthMm: 704,
      totalCost: 7,
    });
  });

  it("has a result with the caller's IDs", async () => {
    const result = await fetchDoorResult();

    expect(result.layouts[0].placements).toMatchObject([
      { partId: "door", instance: 0 },
      { partId: "door", instance: 1 },
    ]);
  });

  it.each([
    ["svg", "image/svg+xml", "&lt;b&gt;"],
    ["dxf", "image/vnd.dxf", "LWPOLYLINE"],
    ["csv", "text/csv", "<b>"],
  ])("downloads as %s", async (format, expectedType, expectedText) => {
    const fetchOutput = await completeJob({
      name: 'Кухня "1"',
      parts: [{ id: "side", name: "<b>", lengthMm: 720, widthMm: 560 }],
    });

    const response = await fetchOutput(format);

    expect(response.headers.get("Content-Type")).toBe(expectedType);
    expect(await response.text()).toContain(expectedText);
  });

  it("names a sheetIndex past the last sheet", async () => {
    const fetchOutput = await completeJob();

    const { error } = await (await fetchOutput("svg?sheetIndex=1")).json();

    expect(error).toMatchObject({ code: "not_found", field: "sheetIndex" });
  });
});

describe("the worker", () => {
  it("alternates between users when one has a backlog", async () => {
    const first = await signInIntegrator(server);
    const second = await signInIntegrator(server);
    for (const name of ["A1", "A2", "A3"]) await first.submitJob({ name });
    const lastJob = await first.submitJob({ name: "A4" });
    for (const name of ["B1", "B2"]) await second.submitJob({ name });
    const startedNames = [];
    const runTask = async (_taskName, request) => {
      startedNames.push(request.name);
      return solveApiJob(request);
    };

    await startTestWorker(server, { threadPool: { runTask } });
    await waitForJob(first.api, lastJob.id);

    expect(startedNames).toEqual(["A1", "B1", "A2", "B2", "A3", "A4"]);
  });
});
