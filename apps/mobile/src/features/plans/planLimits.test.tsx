import { PROJECTS } from "@sheetwright/core/records/collections";
import { createGeometry } from "@sheetwright/core/shapes/test/factories";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  createPart,
  createProject,
  createProjectInputs,
} from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { pressButton, selectTab } from "@/test/editorSteps";
import { waitForResult } from "@/test/resultSteps";
import { advanceTime, suppressNextWarning } from "@/test/screenSteps";
import { createExpiringAccount, renderWithPlan } from "./test/renderWithPlan";

const BUY_BUTTON = /^Get Pro for/;
const QUOTA_REASON = "You’ve used this month’s 3 free calculations.";
const PROJECT_REASON = "The Free plan holds 3 projects.";
const L_SHAPE = createGeometry("L shape", 860, 800, {
  legAMm: 540,
  legBMm: 480,
});

const inputs = createProjectInputs();
const editorUrl = `/projects/${inputs.project.id}`;
const calculatingUrl = `${editorUrl}/calculating`;

const createFreeAccount = (monthlyCalcCount) =>
  createAccount({ usage: { monthlyCalcCount } });
const renderProject = (url, options = {}) =>
  renderWithPlan(url, { projects: [inputs], ...options });

describe("without quota", () => {
  it("Calculate opens Plans, and a purchase resumes the calculation", async () => {
    const { user, getPathname } = await renderProject(editorUrl, {
      account: createFreeAccount(3),
    });
    await pressButton(user, "Calculate");
    await screen.findByText(QUOTA_REASON);

    await pressButton(user, BUY_BUTTON);

    await waitForResult();
    expect(getPathname()).toContain("/runs/");
  });

  it("Recalculate opens Plans", async () => {
    const run = createUnsavedRun(inputs, { inputsHash: "outdated" });
    const { user } = await renderProject(`${editorUrl}/runs/${run.id}`, {
      account: createFreeAccount(3),
      runs: [run],
    });

    await pressButton(user, "Recalculate");

    expect(await screen.findByText("Restore purchases")).toBeOnTheScreen();
  });

  it("the calculating URL starts no search", async () => {
    const { getPathname } = await renderProject(calculatingUrl, {
      account: createFreeAccount(3),
    });

    await screen.findByText(QUOTA_REASON);
    await advanceTime(3000);

    expect(getPathname()).toBe(calculatingUrl);
  });
});

describe("when another device has used the quota", () => {
  async function calculateWithStaleQuota() {
    const app = await renderProject(editorUrl, {
      account: createFreeAccount(2),
    });
    await screen.findByText("1 of 3 left this month");
    const { account } = app.server;
    app.server.account = {
      ...account,
      entitlement: { ...account.entitlement, monthlyCalcCount: 3 },
    };
    await pressButton(app.user, "Calculate");
    await screen.findByText(QUOTA_REASON);
    return app;
  }

  it("Calculate saves no run", async () => {
    const { server } = await calculateWithStaleQuota();

    await advanceTime(3000);

    expect(server.listRequests("POST /runs")).toEqual([]);
  });

  it("a purchase restarts the calculation", async () => {
    const { user, getPathname } = await calculateWithStaleQuota();

    await pressButton(user, "See plans");
    await pressButton(user, BUY_BUTTON);

    await waitForResult();
    expect(getPathname()).toContain("/runs/");
  });
});

it("does not charge a calculation that fails to save", async () => {
  suppressNextWarning();
  const { user, storage, server } = await renderProject(editorUrl);
  await advanceTime(3000);
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    key.includes("/runs/")
      ? Promise.reject(new Error("Full"))
      : setItem(key, value);

  await pressButton(user, "Calculate");
  await screen.findByText("Couldn’t save this layout");

  expect(server.listRequests("POST /quota/consume")).toEqual([]);
});

it("counts an offline calculation once, before and after its upload", async () => {
  const app = await renderProject(calculatingUrl, { isOnline: false });
  await waitForResult();
  const runId = app.getPathname().split("/").at(-1);
  const { server, setOnline } = await app.restartApp(editorUrl);
  await screen.findByText("2 of 3 left this month");

  const { entitlement } = createAccount({
    usage: { monthlyCalcCount: 1, countedRunIds: [runId] },
  });
  server.account = { ...server.account, entitlement };
  await setOnline(true);
  await advanceTime(5000);

  expect(server.listRequests("POST /runs")).toHaveLength(1);
  expect(screen.getByText("2 of 3 left this month")).toBeOnTheScreen();
});

it("blocks a second calculation with an unknown quota until the device reconnects", async () => {
  const account = createAccount();
  const app = await renderProject(calculatingUrl, {
    account: {
      ...account,
      entitlement: { ...account.entitlement, calcMonth: "2020-01" },
    },
    isOnline: false,
  });
  await waitForResult();
  const { server, setOnline, getPathname } =
    await app.restartApp(calculatingUrl);
  await screen.findByText("Connect to verify your plan");

  server.account = account;
  await setOnline(true);

  await waitForResult();
  expect(getPathname()).toContain("/runs/");
});

it("delays a calculation above fair use by 30 seconds", async () => {
  const account = createAccount({
    productId: "pro_monthly",
    usage: { dailyCalcCount: 500 },
  });
  const { getPathname } = await renderProject(calculatingUrl, { account });
  await screen.findByText("Starting in 30 s");

  await advanceTime(30_000);

  await waitForResult();
  expect(getPathname()).toContain("/runs/");
});

describe("at the project limit", () => {
  async function renderFullWorkspace(url) {
    const app = await renderWithPlan(url, { isOnline: false });
    const createdBy = app.server.account.user.id;
    const projects = [
      { name: "Bench" },
      { name: "Desk" },
      { name: "Shelf" },
      { name: "Stool", deletedAt: new Date().toISOString() },
    ];
    for (const values of projects) {
      app.server.sync
        .getWorkspace()
        .setRecord(PROJECTS, createProject({ ...values, createdBy }));
    }
    await app.setOnline(true);
    await screen.findByText(url === "/" ? "Bench" : "Stool");
    return app;
  }

  it.each([
    ["New", "/", ["New project"], "Create project"],
    ["Import", "/", ["Import a part list"], "Import parts"],
    [
      "Duplicate",
      "/",
      ["Options for Bench", /^Duplicate/],
      "Project duplicated",
    ],
    ["Restore", "/deleted", ["Restore Stool"], "Project restored"],
  ])(
    "%s opens Plans and resumes after a purchase",
    async (_, url, buttonNames, expectedText) => {
      const { user } = await renderFullWorkspace(url);
      for (const name of buttonNames) await pressButton(user, name);
      await screen.findByText(PROJECT_REASON);

      await pressButton(user, BUY_BUTTON);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe("a locked option", () => {
  it("selects the cut type after a purchase", async () => {
    const { user } = await renderProject(editorUrl);
    await selectTab(user, "Settings");
    await user.press(screen.getByText("Nested"));
    await screen.findByText("Parts are placed freely, for a CNC or a laser.");

    await pressButton(user, BUY_BUTTON);

    expect(
      await screen.findByRole("radio", { name: /^Nested/, checked: true }),
    ).toBeOnTheScreen();
  });

  it("returns to the open part form with the shape after a purchase", async () => {
    const { user } = await renderProject(editorUrl);
    await pressButton(user, /^Part A,/);
    await pressButton(user, /^Shape,/);
    await user.press(screen.getByLabelText("L shape"));
    await pressButton(user, "Use this shape");

    await pressButton(user, BUY_BUTTON);

    expect(await screen.findByLabelText("Shape, L shape")).toBeOnTheScreen();
  });
});

describe("after a downgrade", () => {
  const createProProject = () =>
    createProjectInputs({
      project: createProject({ cutType: "nested" }),
      parts: [createPart(L_SHAPE)],
    });

  function renderDowngraded(projects, runs = []) {
    const account = createExpiringAccount(
      "pass_7_day",
      addDays(new Date(), -1),
    );
    return renderWithPlan(`/projects/${projects[0].project.id}`, {
      account,
      projects,
      runs,
    });
  }

  it("opens the run of every project above the limit", async () => {
    const projects = Array.from({ length: 4 }, createProProject);
    const runs = projects.map((project) => createUnsavedRun(project));
    let app = await renderDowngraded(projects, runs);
    await screen.findByText("View run 1");

    for (const { projectId, id } of runs) {
      app = await app.restartApp(`/projects/${projectId}`);
      await pressButton(app.user, /View run 1/);
      await waitForResult();
      expect(app.getPathname()).toContain(id);
    }
  });

  it("keeps a part's shape editable", async () => {
    const { user } = await renderDowngraded([createProProject()]);
    await pressButton(user, /^Part A,/);
    await pressButton(user, /^Shape,/);

    await pressButton(user, "Use this shape");

    expect(await screen.findByLabelText("Shape, L shape")).toBeOnTheScreen();
  });

  it("opens Plans for a calculation that needs Pro", async () => {
    const { user } = await renderDowngraded([createProProject()]);

    await pressButton(user, "Calculate");

    expect(
      await screen.findByText("Parts are placed freely, for a CNC or a laser."),
    ).toBeOnTheScreen();
  });
});
