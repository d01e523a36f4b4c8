import type { UnsavedRun } from "@sheetwright/core/runs/saveRun";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { createBandedInputs } from "@sheetwright/core/test/bandFactories";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import { listDiagramTexts } from "@/test/diagramSteps";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { waitForResult } from "@/test/resultSteps";

/** The parts of all runs have since been deleted. */
const PROJECT_INPUTS = createProjectInputs({ parts: [] });

/** Each worktop takes one sheet. */
function createWorktopRun(qty: number, stockQty: number | null = null) {
  return createUnsavedRun({
    ...PROJECT_INPUTS,
    sheets: [createSheet({ qty: stockQty })],
    parts: [createPart({ name: "Worktop", lengthMm: 2000, widthMm: 900, qty })],
  });
}

/** Opens Compare from the last of `runs`. */
async function renderCompare(runs: UnsavedRun[], options = {}) {
  const app = await renderApp({
    storage: await createProjectStorage([PROJECT_INPUTS], runs),
    initialUrl: `/projects/${PROJECT_INPUTS.project.id}/runs/${runs[runs.length - 1].id}/compare`,
    ...options,
  });
  await screen.findAllByText("Draft");
  return app;
}

function listColumnTitles() {
  return screen.getAllByText(/^Run \d+$/).map(({ children }) => children[0]);
}

it("offers to open the best run", async () => {
  await renderCompare([createWorktopRun(1), createWorktopRun(2)]);

  expect(screen.getByText("Run 1 is the best of these")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open run 1" })).toBeEnabled();
});

it("reads out best marks and differences", async () => {
  await renderCompare([createWorktopRun(1), createWorktopRun(2)]);

  expect(
    screen.getByLabelText(/^Run 2, Sheets 2 \(\+1\), Yield 60.5% \(best\)/),
  ).toBeOnTheScreen();
});

it("shows the cost that Result and the quote show", async () => {
  const { project } = PROJECT_INPUTS;

  await renderCompare([createUnsavedRun({ ...createBandedInputs(), project })]);

  expect(await screen.findByLabelText(/Cost \$56\.59/)).toBeOnTheScreen();
});

it("labels a run with unplaced parts", async () => {
  await renderCompare([createWorktopRun(3, 1), createWorktopRun(3)]);

  expect(screen.getByText("2 left out")).toBeOnTheScreen();
});

it("labels a run that is not synced", async () => {
  const account = createAccount();
  const server = new FakeServer(account);
  server.isReachable = false;

  await renderCompare([createWorktopRun(1)], { account, server });

  expect(screen.getByText("Not synced")).toBeOnTheScreen();
});

it("explains how to get a second run", async () => {
  await renderCompare([createWorktopRun(1)]);

  expect(screen.getByText("Only one run so far")).toBeOnTheScreen();
});

it.each([
  ["Best first", ["Run 2", "Run 1", "Run 3"]],
  ["Same job only", ["Run 1", "Run 3"]],
])("applies the option %s", async (name, expectedTitles) => {
  const { user } = await renderCompare(
    [2, 1, 2].map((qty) => createWorktopRun(qty)),
  );
  await pressButton(user, "Sort and filter");

  await user.press(screen.getByRole("switch", { name }));

  await pressButton(user, "Done");
  await screen.findByText("Run 1");
  expect(listColumnTitles()).toEqual(expectedTitles);
});

it("renders only the columns near the run that it opened from", async () => {
  await renderCompare(Array.from({ length: 30 }, () => createWorktopRun(1)));

  expect(listColumnTitles()).toContain("Run 30");
  expect(listColumnTitles()).not.toContain("Run 1");
});

it("opens an old run intact after its parts were deleted", async () => {
  const { user } = await renderCompare([
    createWorktopRun(2),
    createWorktopRun(1),
  ]);

  await user.press(screen.getByRole("radio", { name: /^Run 1/ }));
  await pressButton(user, "Open run 1");

  await waitForResult();
  expect(screen.getByLabelText("Sheets: 2")).toBeOnTheScreen();
  expect(listDiagramTexts()).toContain("Worktop");
});
