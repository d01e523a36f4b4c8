import { execFile } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { describe, expect, it, onTestFinished } from "vitest";
import {
  signInIntegrator,
  startTestWorker,
  WAIT_OPTIONS,
} from "../../test/integrator";
import { setUpTestServer } from "../../test/testServer";

const MANUAL_URL = new URL("../../../../../docs/api.md", import.meta.url);

const server = setUpTestServer();

const getDocument = async () =>
  (await server.createClient().get("/v1/openapi.json")).body;

describe("the OpenAPI document", () => {
  it("leaves out the app's own routes", async () => {
    const paths = Object.keys((await getDocument()).paths);

    expect(paths).toContain("/v1/jobs");
    expect(paths.filter((path) => !path.startsWith("/v1/"))).toEqual([]);
  });

  it("requires only sheets and parts in a job", async () => {
    const { JobRequest } = (await getDocument()).components.schemas;

    expect(JobRequest.required).toEqual(["sheets", "parts"]);
  });

  it("has an example job that the API accepts", async () => {
    const { api } = await signInIntegrator(server);
    const { JobRequest } = (await getDocument()).components.schemas;

    expect((await api.post("/v1/jobs", JobRequest.example)).status).toBe(202);
  });
});

it("serves the reference page's files itself", async () => {
  const pageUrl = `${server.url}/v1/docs`;
  const page = await (await fetch(pageUrl)).text();
  const fileUrls = [...page.matchAll(/(?:href|src)="(.+?)"/g)].map(
    ([, path]) => new URL(path, pageUrl),
  );

  const responses = await Promise.all(
    fileUrls.map((url) => server.app.request(url, { method: "HEAD" })),
  );

  expect(fileUrls.map(({ origin }) => origin)).toEqual([
    server.url,
    server.url,
  ]);
  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
});

it("runs the shell examples of docs/api.md", async () => {
  const { api } = await signInIntegrator(server);
  await startTestWorker(server);
  const outputDirectory = mkdtempSync(join(tmpdir(), "sheetwright-api-"));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
  const examples = readFileSync(MANUAL_URL, "utf8").matchAll(
    /```sh\n(.+?)```/gs,
  );
  const script = [...examples].map(([, commands]) => commands).join("\n");

  const { stdout } = await promisify(execFile)(
    "bash",
    ["-eo", "pipefail", "-c", script],
    {
      cwd: outputDirectory,
      env: { PATH: process.env.PATH, API_URL: server.url, API_KEY: api.token },
      timeout: WAIT_OPTIONS.timeout,
    },
  );

  expect(stdout).toContain('"partId":"door"');
  expect(readdirSync(outputDirectory).sort()).toEqual([
    "cuts.csv",
    "job.dxf",
    "sheet-1.svg",
  ]);
});
