import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getStringAsync } from "expo-clipboard";
import { pressButton, pressKeys, selectTab } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { selectOption, suppressNextWarning } from "@/test/screenSteps";
import {
  changeSetting,
  confirmImport,
  createFilePicker,
  HEADER,
  PART_LIST,
  readFixture,
  renderPreview,
  renderProject,
} from "./test/importSteps";

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

// Jest has no dynamic import. The libraries load without Node's Buffer, as they do on a phone.
jest.mock("./actions/loadWorkbookReader", () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  const { readWorkbook } = require("@sheetwright/core/import/readWorkbook");
  Object.assign(globalThis, { Buffer: nodeBuffer });
  return { loadWorkbookReader: async () => readWorkbook };
});

describe("preview", () => {
  it.each([
    ["why a row is skipped", "Row 3: length is not a number"],
    ["the number of skipped rows", "1 row will be skipped"],
  ])("shows %s", async (_description, expectedText) => {
    await renderPreview();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it("renders only the first of 5,000 rows", async () => {
    await renderPreview(HEADER + "\nDoor;716;396;1".repeat(5_000));

    await screen.findByText("5,000 rows ready");
    expect(screen.getAllByText("Door").length).toBeLessThan(100);
  });

  it("imports a fixed row", async () => {
    const { user, readStoredInputs } = await renderPreview();

    await pressButton(user, /Filler/);
    await pressKeys(user, [..."720", "Save"]);
    await confirmImport(user);

    expect((await readStoredInputs()).parts[2]).toMatchObject({
      name: "Filler",
      lengthMm: 720,
      widthMm: 60,
      qty: 2,
    });
  });

  it.each([[["Close"]], [["Change", "Choose a file"]]])(
    "asks before %j discards a fixed row",
    async (buttonNames) => {
      const { user } = await renderPreview();
      await pressButton(user, /Filler/);
      await pressKeys(user, [..."720", "Save"]);

      for (const name of buttonNames) await pressButton(user, name);

      expect(
        await screen.findByRole("button", { name: "Discard" }),
      ).toBeOnTheScreen();
    },
  );

  it("asks for an unmatched column", async () => {
    const { user } = await renderPreview(
      "Name;Length;Span;Qty\nDoor;716;396;3",
    );
    await screen.findByText("Which column is the width?");

    await pressButton(user, "Choose");
    await selectOption(user, /Span/);

    expect(
      await screen.findByRole("button", { name: "Add 3 parts" }),
    ).toBeEnabled();
  });

  it("disables Confirm until an ambiguous number is resolved", async () => {
    const { user } = await renderPreview(
      `${HEADER}\nTop;1.234;600;2\nDoor;716;396;3`,
    );
    expect(
      await screen.findByRole("button", { name: "Add 3 parts" }),
    ).toBeDisabled();

    await pressButton(user, "Exactly 1234");

    expect(screen.getByRole("button", { name: "Add 5 parts" })).toBeEnabled();
  });

  it("reads the file again in the chosen encoding", async () => {
    const { user } = await renderPreview(
      Buffer.from(`${HEADER}\nP\xf3\xb3ka;716;396;3`, "latin1"),
    );

    await pressButton(user, /^File settings/);
    await pressButton(user, /^Text encoding/);
    await selectOption(user, /Windows-1250/);

    expect(await screen.findByText("Półka")).toBeOnTheScreen();
  });

  it("keeps a fixed row in another encoding", async () => {
    const { user } = await renderPreview(
      Buffer.from(`${PART_LIST}\nP\xf3\xb3ka;716;396;1`, "latin1"),
    );
    await pressButton(user, /Filler/);
    await pressKeys(user, [..."720", "Save"]);
    await pressButton(user, /^File settings/);
    await pressButton(user, /^Text encoding/);

    await selectOption(user, /Windows-1250/);

    await screen.findByText("Półka");
    expect(screen.getByRole("button", { name: "Add 6 parts" })).toBeEnabled();
  });

  it("finds the part list in a workbook", async () => {
    await renderPreview(readFixture("21-second-worksheet.xlsx"));

    expect(await screen.findByText("Folding counter")).toBeOnTheScreen();
  });

  it.each([
    ["More than 5,000 rows", HEADER + "\nDoor;716;396;1".repeat(5_001)],
    ["This is not a spreadsheet", "%PDF-1.7"],
    ["No row can be imported", `${HEADER}\nFiller;tbc;60;2`],
  ])("shows “%s”", async (title, content) => {
    await renderPreview(content);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe("File settings", () => {
  it.each([
    [
      "Length and width",
      "Centimetres",
      "Rail;240;90;1;18",
      { lengthMm: 2400, widthMm: 900 },
    ],
    ["Thickness", "Centimetres", "Top;716;396;1;4", { thicknessMm: 40 }],
    [
      "Decimal separator",
      "Decimal comma",
      "Top;1.234;600;1;18",
      { lengthMm: 1234 },
    ],
  ])("applies %s: %s", async (settingName, optionName, row, expectedValues) => {
    const { user, readStoredInputs } = await renderPreview(
      `${HEADER};Thickness\n${row}`,
    );

    await changeSetting(user, settingName, optionName);
    await confirmImport(user);

    expect((await readStoredInputs()).parts[1]).toMatchObject(expectedValues);
  });

  it("reads the first row as data with No headings", async () => {
    const { user } = await renderPreview();

    await changeSetting(user, "Headings", "No headings");

    expect(await screen.findByText("3 rows · no headings")).toBeOnTheScreen();
  });

  it("keeps the selected unit with another heading row", async () => {
    const { user, readStoredInputs } = await renderPreview(
      `${HEADER}\nRail;240;90;1`,
    );
    await changeSetting(user, "Length and width", "Centimetres");

    await changeSetting(user, "Headings", "No headings");
    await confirmImport(user);

    expect((await readStoredInputs()).parts[1].lengthMm).toBe(2400);
  });

  it("reads the selected worksheet", async () => {
    const { user } = await renderPreview(
      readFixture("21-second-worksheet.xlsx"),
    );

    await changeSetting(user, "Worksheet", "Job");

    expect(
      await screen.findByRole("button", { name: /^File settings, Job/ }),
    ).toBeOnTheScreen();
  });
});

describe("Confirm", () => {
  it("appends the parts once after a double press", async () => {
    const { existingPart, readStoredInputs } = await renderPreview();
    const button = await screen.findByRole("button", { name: "Add 3 parts" });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    await screen.findByText("Imported 3 parts");
    expect((await readStoredInputs()).parts).toMatchObject([
      existingPart,
      { name: "Door", material: "Birch" },
    ]);
  });

  it("restores the replaced parts on Undo", async () => {
    const { user, existingPart, readStoredInputs } = await renderPreview();
    await user.press(
      await screen.findByRole("switch", { name: /^Replace the/ }),
    );
    await confirmImport(user);
    expect((await readStoredInputs()).parts).toMatchObject([{ name: "Door" }]);

    await pressButton(user, "Undo");

    await waitFor(async () =>
      expect((await readStoredInputs()).parts).toMatchObject([existingPart]),
    );
  });

  it("keeps the preview for another try after a failed save", async () => {
    const { user, storage, readStoredInputs } = await renderPreview();
    suppressNextWarning();
    jest
      .spyOn(storage, "setItem")
      .mockRejectedValueOnce(new Error("Disk full"));

    await pressButton(user, "Add 3 parts");
    await screen.findByText(/^That was not saved/);
    await confirmImport(user);

    expect((await readStoredInputs()).parts).toHaveLength(2);
  });

  it("gives a new material a sheet in a common size", async () => {
    const { user, readStoredInputs } = await renderPreview(
      `${HEADER};Material;Thickness\nDoor;716;396;3;Elm;19`,
    );

    await pressButton(user, "Match");
    await pressButton(user, /^Chipboard/);
    await confirmImport(user);

    expect((await readStoredInputs()).sheets[1]).toMatchObject({
      material: "Elm",
      thicknessMm: 19,
      lengthMm: 2800,
    });
  });
});

describe("entry points", () => {
  it("starts a project named after the file", async () => {
    const { user } = await renderApp({
      dependencies: { filePicker: createFilePicker(PART_LIST) },
    });

    await pressButton(user, "Import a part list");
    await pressButton(user, "Choose a file");
    await confirmImport(user);

    expect(
      await screen.findByRole("heading", { name: "Harlow" }),
    ).toBeOnTheScreen();
  });

  it("opens the preview when several rows are pasted into the part form", async () => {
    jest
      .mocked(getStringAsync)
      .mockResolvedValue("Door\t716\t396\t3\nRail\t564\t90\t6");
    const { user } = await renderProject();
    await selectTab(user, "Parts");
    await pressButton(user, "Add part");

    fireEvent.changeText(
      screen.getByLabelText("Name"),
      "Door\t716\t396\t3 Rail\t564\t90\t6",
    );

    expect(
      await screen.findByRole("button", { name: "Add 9 parts" }),
    ).toBeEnabled();
  });
});
