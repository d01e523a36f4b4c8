import { NO_BAND_EDGES, PROJECT_BAND_ID } from "@sheetwright/core/records/part";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  createPart,
  createProject,
  createSheet,
} from "@sheetwright/core/test/factories";
import {
  createRunContent,
  createSnapshotRemnant,
} from "@sheetwright/core/test/runFactories";
import { formatMoney } from "@sheetwright/core/units/formatQuantities";
import { screen, within } from "@testing-library/react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import {
  fireGesture,
  listDiagramTexts,
  pinchTopEdge,
  tapDiagram,
} from "@/test/diagramSteps";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun, renderResult } from "@/test/resultSteps";

/** Upright on the phone, this part fills the top half of the sheet and its offcut the bottom half. */
const HALF_SHEET_PART = createPart({
  name: "Worktop",
  lengthMm: 1200,
  widthMm: 1200,
  qty: 1,
});
/** Until it is magnified, this strip along the top of the sheet is too narrow for a label. */
const STRIP_PART = createPart({
  name: "Strip",
  lengthMm: 50,
  widthMm: 1200,
  qty: 1,
  rotationAllowed: false,
});
const TWO_MATERIALS = {
  sheets: [createSheet(), createSheet({ material: "Oak", sortIndex: 1 })],
  parts: [STRIP_PART, createPart({ material: "Oak", code: "B", sortIndex: 1 })],
};
const SHORT_OF_STOCK = {
  sheets: [createSheet({ qty: 1 })],
  parts: [createPart({ lengthMm: 1300, widthMm: 700, qty: 4 })],
};

describe("the summary", () => {
  it("shows the totals of the whole job", async () => {
    await renderResult({
      project: createProject({ bandPricePerM: 2 }),
      parts: [
        createPart({ bandEdges: { ...NO_BAND_EDGES, top: PROJECT_BAND_ID } }),
      ],
    });

    const totals = within(screen.getByLabelText("Totals")).getAllByLabelText(
      /: /,
    );
    expect(totals.map((total) => total.props["aria-label"])).toEqual([
      "Sheets: 1",
      "Total yield: 32.2 %",
      "Waste: 2.02 m²",
      "Band: 2.40 m",
      `Cost: ${formatMoney(54.8, "USD")}`,
    ]);
  });

  it("says when there are no prices", async () => {
    await renderResult({ sheets: [createSheet({ pricePerSheet: null })] });

    expect(screen.getByLabelText("Cost: No prices")).toBeOnTheScreen();
  });

  it.each([true, false])(
    "claims the fewest sheets only on a proof: %s",
    async (isSheetCountMinimal) => {
      await renderResult({}, { isSheetCountMinimal });

      expect(screen.queryByText("Fewest sheets possible") !== null).toBe(
        isSheetCountMinimal,
      );
    },
  );

  it("shows no notice for a current run whose search converged", async () => {
    await renderResult();

    expect(screen.queryByText(/^(Stopped|Changed)/)).toBeNull();
  });

  it("recalculates a run that is out of date", async () => {
    const storedRun = await createStoredRun({}, { inputsHash: "outdated" });
    const { user } = await renderApp({
      ...storedRun,
      account: createAccount(),
    });
    expect(await screen.findByText("Changed since run 1")).toBeOnTheScreen();

    await pressButton(user, "Recalculate");

    expect(
      await screen.findByText("Run 2 · guillotine · mm"),
    ).toBeOnTheScreen();
  });

  it("says how many more sheets the unplaced parts need", async () => {
    await renderResult(SHORT_OF_STOCK);

    expect(await screen.findByText("Buy 3 more sheets.")).toBeOnTheScreen();
  });

  it("lists the unplaced parts", async () => {
    const { user } = await renderResult(SHORT_OF_STOCK);

    await pressButton(user, "Show");

    expect(
      await screen.findByLabelText(/^Part A, Shelf, 1300 × 700 mm, quantity 3/),
    ).toBeOnTheScreen();
  });

  it("lists the sheets to buy", async () => {
    const { user } = await renderResult({
      parts: [createPart({ ...HALF_SHEET_PART, qty: 6 })],
    });

    await pressButton(user, "Shopping list");

    expect(await screen.findByText("3 sheets")).toBeOnTheScreen();
  });
});

describe("the sheets", () => {
  it("shows identical sheets once, with their count", async () => {
    await renderResult({
      parts: [createPart({ lengthMm: 2420, widthMm: 1200, qty: 3 })],
    });

    expect(screen.getByRole("tab")).toHaveTextContent(/^Sheets 1–3.*×3$/);
  });

  it("shows the sheet of the pressed tab", async () => {
    const { user } = await renderResult(TWO_MATERIALS);

    await user.press(screen.getByRole("tab", { name: /^Sheet 2/ }));

    expect(screen.getByText("Oak")).toBeOnTheScreen();
  });

  it("names a remnant", async () => {
    const content = createRunContent(
      {},
      { remnants: [createSnapshotRemnant()] },
    );

    await renderResult({}, { content });

    expect(
      screen.getByLabelText("Cutting layout, Remnant: 1 part on 700 × 500 mm"),
    ).toBeOnTheScreen();
  });

  it("gives the parts of the sheet as a list", async () => {
    const { user } = await renderResult();

    await pressButton(user, "Part list");

    expect(
      await screen.findByLabelText(/^Part A, Shelf, 600 × 400 mm, quantity 4/),
    ).toBeOnTheScreen();
  });
});

describe("the diagram", () => {
  it("shows a part's details on a tap", async () => {
    await renderResult({ parts: [HALF_SHEET_PART] });

    await tapDiagram({ y: 100 });

    expect(await screen.findByText("A · Worktop")).toBeOnTheScreen();
  });

  it("shows an offcut's size on a tap", async () => {
    await renderResult({ parts: [HALF_SHEET_PART] });

    await tapDiagram({ y: 400 });

    expect(await screen.findByText("1216 × 1200 mm")).toBeOnTheScreen();
  });

  it("chooses the labels again after a pinch", async () => {
    await renderResult({ parts: [STRIP_PART] });
    expect(listDiagramTexts()).not.toContain("A");

    await pinchTopEdge(4);

    expect(listDiagramTexts()).toEqual(
      expect.arrayContaining(["A", "Strip", "50 × 1200"]),
    );
  });

  it("finds the tapped part in a magnified sheet", async () => {
    await renderResult({ parts: [HALF_SHEET_PART] });
    await pinchTopEdge(4);

    await tapDiagram({ y: 400 });

    expect(await screen.findByText("A · Worktop")).toBeOnTheScreen();
  });

  it("accumulates no gesture relations across renders", async () => {
    await renderResult({ parts: [STRIP_PART] });

    await pinchTopEdge(4);

    const { config } = getByGestureTestId("diagram-pan");
    expect(config.simultaneousWith).toHaveLength(1);
  });

  it("magnifies at most eight times", async () => {
    await renderResult({ parts: [STRIP_PART] });
    await pinchTopEdge(50);

    await tapDiagram({ y: 120 });

    expect(await screen.findByText("2366 × 1200 mm")).toBeOnTheScreen();
  });

  it("pans no further than the end of the sheet", async () => {
    await renderResult({ parts: [HALF_SHEET_PART] });
    await pinchTopEdge(4);

    await fireGesture(
      "pan",
      [0, 0, -9000, -9000].map((translationY) => ({
        translationX: 0,
        translationY,
      })),
    );
    await tapDiagram({ y: 400 });

    expect(await screen.findByText("1216 × 1200 mm")).toBeOnTheScreen();
  });

  it("resets the zoom for another sheet", async () => {
    const { user } = await renderResult(TWO_MATERIALS);
    await pinchTopEdge(4);
    const resetButton = screen.getByLabelText("Show the whole sheet");

    await user.press(screen.getByRole("tab", { name: /^Sheet 2/ }));

    expect(resetButton).not.toBeOnTheScreen();
  });

  it("fits the sheet again on a double tap", async () => {
    await renderResult({ parts: [STRIP_PART] });
    await pinchTopEdge(4);

    await fireGesture("double-tap", []);

    expect(listDiagramTexts()).not.toContain("A");
  });
});

describe("a run that cannot be shown", () => {
  it("says when the run does not exist", async () => {
    const { storage, run } = await createStoredRun();

    await renderApp({
      storage,
      initialUrl: `/projects/${run.projectId}/runs/unknown`,
    });

    expect(await screen.findByText("Run not found")).toBeOnTheScreen();
  });

  it("says when its content is missing", async () => {
    const options = await createStoredRun();
    options.storage.values.delete(`guest/runs/${options.run.id}`);

    await renderApp(options);

    expect(
      await screen.findByText("This layout is not on this device"),
    ).toBeOnTheScreen();
  });

  it("says when its content is unreadable", async () => {
    const options = await createStoredRun();
    options.storage.values.set(`guest/runs/${options.run.id}`, "{");

    await renderApp(options);

    expect(await screen.findByText("Couldn’t open this run")).toBeOnTheScreen();
  });
});
