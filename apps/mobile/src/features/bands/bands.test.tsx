import { BANDS } from "@sheetwright/core/records/collections";
import { NO_BAND_EDGES } from "@sheetwright/core/records/part";
import { createBandedInputs } from "@sheetwright/core/test/bandFactories";
import { openRecordStore } from "@sheetwright/core/test/factories";
import { screen } from "@testing-library/react-native";
import { renderEditor } from "@/features/editor/test/renderEditor";
import { pressButton, pressKeys, selectTab } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";

describe("the band library", () => {
  async function openBandForm() {
    const app = await renderApp({ initialUrl: "/materials" });
    await app.user.press(
      await screen.findByRole("tab", { name: "Edge bands" }),
    );
    await pressButton(app.user, "Add band");
    await app.user.paste(screen.getByLabelText("Band name"), "Oak ABS");
    return app;
  }

  it("lists an added band", async () => {
    const { user } = await openBandForm();

    await pressKeys(user, ["2", "Next", ..."50", "Add"]);

    expect(
      await screen.findByText("2 mm thick · 50 mm overhang"),
    ).toBeOnTheScreen();
  });

  it("keeps the exact thickness when the form's unit changes", async () => {
    const { user, storage } = await openBandForm();
    await pressKeys(user, "2");

    await user.press(screen.getByRole("radio", { name: "in" }));
    await pressKeys(user, ["Add"]);
    await screen.findByText(/ thick$/);

    const store = await openRecordStore(storage);
    expect(await store.loadRecords(BANDS)).toMatchObject([{ thicknessMm: 2 }]);
  });
});

describe("the part form", () => {
  it("deducts the band that is chosen for one edge", async () => {
    const { user } = await renderEditor(
      createBandedInputs({ part: { bandEdges: NO_BAND_EDGES } }),
    );
    await pressButton(user, /^Part A,/);

    await pressButton(user, "No band");
    await pressButton(user, /^Left/);
    await user.press(screen.getByRole("radio", { name: /^Oak ABS/ }));
    await pressButton(user, "Done");

    expect(
      await screen.findByLabelText(
        "Finished size 597 × 400, cut size 595 × 400",
      ),
    ).toBeOnTheScreen();
  });

  it("derives the finished size from a cut size", async () => {
    const { user } = await renderEditor(createBandedInputs());
    await pressButton(user, /^Part A,/);

    await pressButton(user, /^Finished size/);
    await user.press(screen.getByRole("radio", { name: /^Cut size/ }));

    expect(
      await screen.findByLabelText(
        "Finished size 601 × 404, cut size 597 × 400",
      ),
    ).toBeOnTheScreen();
  });

  it("shows one size in a workspace without bands or allowances", async () => {
    const { user } = await renderEditor();

    await pressButton(user, /^Part A,/);

    expect(screen.queryByText("Cut size")).toBeNull();
  });
});

describe("a sheet's allowance", () => {
  it("enlarges the cut size of its parts", async () => {
    const { user } = await renderEditor();
    await selectTab(user, "Sheets");
    await pressButton(user, /^Birch/);

    await pressButton(user, "Grinding or planing allowance");
    await pressKeys(user, ["2", "Save"]);
    await selectTab(user, "Parts");

    expect(await screen.findByText("Cut 604 × 404")).toBeOnTheScreen();
  });
});
