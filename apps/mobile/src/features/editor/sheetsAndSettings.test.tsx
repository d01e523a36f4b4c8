import { createProject } from "@sheetwright/core/test/factories";
import { screen } from "@testing-library/react-native";
import {
  addSheet,
  enterNumber,
  pressButton,
  pressKeys,
  selectTab,
  waitUntilFormCloses,
} from "@/test/editorSteps";
import { renderEditor } from "./test/renderEditor";

async function openSheetForm() {
  const editor = await renderEditor();
  await selectTab(editor.user, "Sheets");
  await editor.user.press(screen.getByText("Birch"));
  return editor;
}

describe("sheet form", () => {
  it("stores every field", async () => {
    const { user, readStoredInputs } = await renderEditor({ sheets: [] });

    await addSheet(user, {
      material: "Oak",
      length: "2800",
      width: "2070",
      thickness: "19",
      kerf: "4.4",
      trim: "0",
      qty: "5",
      price: "86.5",
      grain: "Widthwise",
    });

    expect((await readStoredInputs()).sheets).toMatchObject([
      {
        material: "Oak",
        lengthMm: 2800,
        widthMm: 2070,
        thicknessMm: 19,
        kerfMm: 4.4,
        trimMm: 0,
        qty: 5,
        pricePerSheet: 86.5,
        grain: "width",
      },
    ]);
  });

  it("shows the error of an invalid field", async () => {
    const { user } = await openSheetForm();

    await enterNumber(user, "Blade kerf", "21");
    await pressKeys(user, ["Save"]);

    expect(
      await screen.findByText("Blade kerf must be between 0 and 20 mm."),
    ).toBeOnTheScreen();
  });

  it("changes the thickness of the parts with that of their only sheet", async () => {
    const { user, readStoredInputs } = await openSheetForm();

    await enterNumber(user, "Thickness", "19");
    await pressKeys(user, ["Save"]);

    await waitUntilFormCloses();
    expect((await readStoredInputs()).parts).toMatchObject([
      { thicknessMm: 19 },
    ]);
  });

  it("duplicates a sheet", async () => {
    const { user } = await openSheetForm();

    await pressButton(user, "Duplicate");

    await waitUntilFormCloses();
    expect(screen.getAllByText("Birch")).toHaveLength(2);
  });

  it("restores a deleted sheet with Undo", async () => {
    const { user } = await openSheetForm();
    await pressButton(user, "Delete");
    await screen.findByText("1 material needs a sheet");

    await pressButton(user, "Undo");

    expect(await screen.findByText("Birch")).toBeOnTheScreen();
  });
});

describe("settings", () => {
  it("keeps the cut type after a restart", async () => {
    const { user, restartApp, editorUrl } = await renderEditor({
      project: createProject({ cutType: "nested" }),
    });
    await selectTab(user, "Settings");
    await user.press(screen.getByText("Guillotine"));

    const restartedApp = await restartApp(editorUrl);
    await selectTab(restartedApp.user, "Settings");

    expect(screen.getByRole("radio", { name: /Guillotine/ })).toBeChecked();
  });

  it("saves the labour rate with its basis", async () => {
    const { user } = await renderEditor();
    await selectTab(user, "Settings");

    await pressButton(user, /Labour/);
    await pressKeys(user, "1.5");
    await user.press(screen.getByText("Per cut"));
    await pressKeys(user, ["Save"]);

    expect(await screen.findByText(/1\.50 a cut$/)).toBeOnTheScreen();
  });
});
