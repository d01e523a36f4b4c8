import { createPart, createSheet } from "@sheetwright/core/test/factories";
import {
  createFrontSet,
  createFronts,
} from "@sheetwright/core/test/grainSetFactories";
import { screen } from "@testing-library/react-native";
import { renderEditor } from "@/features/editor/test/renderEditor";
import {
  pressButton,
  pressKeys,
  selectTab,
  waitUntilFormCloses,
} from "@/test/editorSteps";

describe("a grain-matched set", () => {
  async function openNewSet(parts = createFronts()) {
    const app = await renderEditor({ parts });
    await app.user.longPress(
      await screen.findByRole("button", { name: /^Part B,/ }),
    );
    await app.user.press(screen.getByRole("checkbox", { name: /^Part A,/ }));
    await pressButton(app.user, "Match grain");
    return app;
  }

  it("takes the selected parts in their order", async () => {
    const { user } = await openNewSet();

    await pressButton(user, "Save");

    expect(
      await screen.findByRole("checkbox", { name: /^Part A,.*Set B · 2 of 2/ }),
    ).toBeOnTheScreen();
  });

  it("cannot be saved in a direction that does not fit", async () => {
    await openNewSet(createFronts({ lengthMm: 2300 }));

    expect(
      screen.getByText(/Together these parts take 2584 × 596 mm/),
    ).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("stores a new order and direction", async () => {
    const { user, readStoredInputs } = await renderEditor({
      parts: createFrontSet().slice(0, 2),
    });
    await pressButton(user, "Set A · 2 parts");

    await pressButton(user, "Move part A later");
    await user.press(screen.getByRole("tab", { name: "Side by side" }));
    await pressButton(user, "Save");
    await screen.findByText("Set B saved");

    expect((await readStoredInputs()).parts[0].grainSet).toMatchObject({
      direction: "sideBySide",
      positions: [1],
    });
  });

  it("can be removed from its problem", async () => {
    const { user } = await renderEditor({
      parts: createFrontSet({ lengthMm: 2000 }),
    });
    await screen.findByText("1 set does not fit");

    await pressButton(user, "Edit set");
    await pressButton(user, "Remove set");
    await screen.findByText("Set removed");

    expect(
      await screen.findByRole("button", { name: "Calculate" }),
    ).toBeEnabled();
  });
});

describe("saw settings", () => {
  async function saveBreakOffWidth(trimMm) {
    const app = await renderEditor({
      sheets: [createSheet({ kerfMm: 0, trimMm })],
    });
    await selectTab(app.user, "Sheets");
    await app.user.press(screen.getByText("Birch"));
    await pressButton(app.user, "Break-off width");
    await pressKeys(app.user, ["2", "0", "Save"]);
    return app;
  }

  it("stores the first cut", async () => {
    const { user } = await renderEditor();
    await selectTab(user, "Settings");

    await pressButton(user, /^First cut/);
    await user.press(screen.getByRole("radio", { name: /^Across/ }));

    expect(
      await screen.findByRole("button", {
        name: /Across the sheet/,
      }),
    ).toBeOnTheScreen();
  });

  it("shows a saved break-off width on the sheet's card", async () => {
    await saveBreakOffWidth(0);

    expect(await screen.findByText("20 mm break-off width")).toBeOnTheScreen();
  });

  it("refuses a trim under the break-off width", async () => {
    await saveBreakOffWidth(10);

    expect(
      await screen.findByText(/Edge trim must be 0 or at least 20 mm/),
    ).toBeOnTheScreen();
  });

  it("offers untrimmed ends for a part as long as the sheet", async () => {
    const { user, readStoredInputs } = await renderEditor({
      parts: [createPart({ lengthMm: 2440 })],
    });

    await pressButton(user, "Trim per edge");
    await pressKeys(user, ["Save"]);
    await waitUntilFormCloses();

    expect((await readStoredInputs()).sheets[0].edgeTrimsMm).toEqual({
      top: 10,
      bottom: 10,
      left: 0,
      right: 0,
    });
  });
});
