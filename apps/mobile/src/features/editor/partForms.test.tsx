import {
  createPart,
  createProject,
  createSheet,
} from "@sheetwright/core/test/factories";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { delay } from "es-toolkit/promise/delay";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FRACTION_SCALE } from "@/components/MixedNumber";
import {
  addPart,
  enterNumber,
  pressButton,
  pressKeys,
  waitUntilFormCloses,
} from "@/test/editorSteps";
import { advanceTime, suppressNextWarning } from "@/test/screenSteps";
import { setWindowSize } from "@/test/setWindowSize";
import { renderEditor } from "./test/renderEditor";

async function openPartEntry(
  overrides: Parameters<typeof renderEditor>[0] = {},
) {
  const editor = await renderEditor({ parts: [], ...overrides });
  await pressButton(editor.user, "Add part");
  return editor;
}

beforeEach(() => {
  jest.mocked(useKeyboardState).mockReturnValue(false);
});

describe("part entry", () => {
  async function addInchPart() {
    const editor = await openPartEntry({
      project: createProject({ unit: "in" }),
    });
    await pressKeys(editor.user, ["1", "2", "3/8", "Next", "9", "Add"]);
    await screen.findByText(/^Added /);
    return editor;
  }

  it("shows an inch fraction as entered", async () => {
    await addInchPart();

    expect(screen.getByText('Added 12 3/8 × 9"')).toBeOnTheScreen();
  });

  it("draws a field's fraction smaller than its whole number", async () => {
    const { user } = await openPartEntry({
      project: createProject({ unit: "in" }),
    });

    await pressKeys(user, ["1", "2", "space", "5", "/16"]);

    expect(
      screen.getByText("5/16", { includeHiddenElements: true }),
    ).toHaveStyle({ fontSize: 22 * FRACTION_SCALE });
  });

  it("leaves a hardware keyboard's fraction to the input", async () => {
    const { user } = await openPartEntry({
      project: createProject({ unit: "in" }),
    });

    await user.paste(screen.getByLabelText("Length"), "12 5/16");

    expect(
      screen.queryByText("5/16", { includeHiddenElements: true }),
    ).toBeNull();
  });

  it("stores an inch fraction exactly", async () => {
    const { readStoredInputs } = await addInchPart();

    expect((await readStoredInputs()).parts).toMatchObject([
      { lengthMm: 314.325, widthMm: 228.6, qty: 1 },
    ]);
  });

  it("bands two edges that are tapped before the form renders again", async () => {
    await openPartEntry();

    await act(async () => {
      fireEvent.press(screen.getByLabelText("Band top edge"));
      fireEvent.press(screen.getByLabelText("Band left edge"));
    });

    expect(screen.getByLabelText("Band top edge")).toBeChecked();
  });

  it("keeps the options and returns to the length after Add", async () => {
    const { user, readStoredInputs } = await openPartEntry();
    await user.press(screen.getByLabelText("Grain lock"));
    await user.press(screen.getByLabelText("Band top edge"));

    await pressKeys(user, ["6", "00", "Next", "4", "00", "Next", "2", "Add"]);
    await pressKeys(user, ["5", "00", "Next", "3", "00", "Add"]);

    await screen.findByText("Added 500 × 300 mm");
    const options = {
      grainLocked: true,
      bandEdges: { top: "project", left: null },
    };
    expect((await readStoredInputs()).parts).toMatchObject([
      { code: "A", lengthMm: 600, qty: 2, ...options },
      { code: "B", lengthMm: 500, qty: 1, ...options },
    ]);
  });

  it("adds every part that is entered during a slow write", async () => {
    const { user, storage, readStoredInputs } = await openPartEntry();
    jest
      .spyOn(storage, "setItem")
      .mockImplementationOnce(async (key, value) => {
        await delay(10_000);
        await storage.setItem(key, value);
      });

    for (const length of ["7", "8", "9"])
      await pressKeys(user, [length, "Next", "5", "Add"]);
    await advanceTime(10_000);

    expect((await readStoredInputs()).parts).toMatchObject([
      { code: "A", lengthMm: 7 },
      { code: "B", lengthMm: 8 },
      { code: "C", lengthMm: 9 },
    ]);
  });

  it("takes a hardware keyboard, where Enter adds", async () => {
    const { user } = await openPartEntry();

    await user.type(screen.getByLabelText("Length"), "60cm");
    await user.type(screen.getByLabelText("Width"), "400", {
      submitEditing: true,
    });

    expect(await screen.findByText("Added 600 × 400 mm")).toBeOnTheScreen();
  });

  it("offers the project's materials", async () => {
    const sheets = [
      createSheet(),
      createSheet({ material: "MDF", thicknessMm: 6, sortIndex: 1 }),
    ];
    const { user, readStoredInputs } = await openPartEntry({ sheets });

    await pressButton(user, /^Material,/);
    await user.press(screen.getByText("MDF · 6 mm"));
    await pressKeys(user, ["9", "Next", "9", "Add"]);

    await screen.findByText(/^Added/);
    expect((await readStoredInputs()).parts).toMatchObject([
      { material: "MDF", thicknessMm: 6 },
    ]);
  });

  it("moves the keypad to a field that is missing", async () => {
    const { user } = await openPartEntry();

    await pressKeys(user, ["6", "Add"]);
    await screen.findByText("Enter the width.");
    await pressKeys(user, "4");

    expect(screen.getByLabelText("Width")).toHaveDisplayValue("4");
  });

  it("keeps the input when the write fails", async () => {
    suppressNextWarning();
    const { user, storage } = await openPartEntry();
    storage.remainingWriteCount = 0;

    await pressKeys(user, ["6", "Next", "4", "Add"]);

    expect(await screen.findByText(/That was not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Length")).toHaveDisplayValue("6");
  });

  it("asks before it discards typed text", async () => {
    const { user } = await openPartEntry();

    await pressKeys(user, "6");
    await pressButton(user, "Done");
    await pressButton(user, "Keep editing");

    expect(screen.getByLabelText("Length")).toHaveDisplayValue("6");
  });

  it("hides the keypad while the system keyboard edits the name", async () => {
    const { user } = await openPartEntry();
    jest.mocked(useKeyboardState).mockReturnValue(true);

    await user.type(screen.getByLabelText("Name"), "Door", { skipBlur: true });

    expect(screen.queryByLabelText("Keypad")).toBeNull();
  });

  it("works in landscape", async () => {
    setWindowSize({ width: 844, height: 390 });
    const { user } = await renderEditor({ parts: [] });

    await addPart(user, {
      name: "Door",
      length: "716",
      width: "396",
      qty: "3",
    });

    expect(
      screen.getByLabelText(/^Part A, Door, 716 × 396 mm, quantity 3/),
    ).toBeOnTheScreen();
  });
});

describe("part editing", () => {
  it("replaces a tapped value and rounds no other in another unit", async () => {
    const { user, readStoredInputs } = await renderEditor({
      project: createProject({ unit: "in" }),
    });
    await pressButton(user, /^Part A/);

    await enterNumber(user, "Qty", "7");
    await pressKeys(user, ["Save"]);

    await waitUntilFormCloses();
    expect((await readStoredInputs()).parts).toMatchObject([
      { lengthMm: 600, widthMm: 400, qty: 7 },
    ]);
  });

  it("closes an unchanged form without a question", async () => {
    const { user } = await renderEditor();
    await pressButton(user, /^Part A/);

    await pressButton(user, "Cancel");

    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });

  it("asks before it discards a changed option", async () => {
    const { user } = await renderEditor();
    await pressButton(user, /^Part A/);

    await user.press(screen.getByLabelText("Can rotate"));
    await pressButton(user, "Cancel");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("duplicates a part under the next code", async () => {
    const { user } = await renderEditor({
      parts: [createPart({ name: "Door" })],
    });

    await pressButton(user, /^Part A/);
    await pressButton(user, "Duplicate");

    expect(await screen.findByLabelText(/^Part B, Door/)).toBeOnTheScreen();
  });

  it("restores a deleted part with Undo", async () => {
    const { user } = await renderEditor();
    await pressButton(user, /^Part A/);
    await pressButton(user, "Delete");
    await screen.findByText("List your parts");

    await pressButton(user, "Undo");

    expect(await screen.findByLabelText(/^Part A,/)).toBeOnTheScreen();
  });
});
