import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  DOOR,
  PINWHEEL_GAP,
  PINWHEEL_PARTS,
  SHELF,
} from "@sheetwright/core/test/draftFactories";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { pressButton } from "@/test/editorSteps";
import { suppressNextWarning } from "@/test/screenSteps";
import {
  dragPart,
  getSaveButton,
  renderLayoutEditor,
} from "./test/layoutEditorSteps";

const FREE_POSITION = { x: 1500, y: 500 };
const OVERLAPPING_POSITION = { x: 300, y: 100 };

describe("moving without a gesture", () => {
  it("lets a screen reader choose a part and step it", async () => {
    const { user } = await renderLayoutEditor();
    fireEvent(screen.getByLabelText(/^Editable layout/), "accessibilityTap");
    await pressButton(user, /Door/);

    await pressButton(user, "Move further across the sheet");

    expect(screen.getByText(/at 614 along, 414 across/)).toBeOnTheScreen();
  });

  it("saves a sheet when its last part moves to another", async () => {
    const { user } = await renderLayoutEditor({
      parts: [SHELF],
      sheetCount: 2,
    });

    for (const name of [
      "Move",
      /Shelf/,
      "Move to another sheet",
      /^Sheet 2/,
      "Save",
    ])
      await pressButton(user, name);

    expect(await screen.findByLabelText("Sheets: 1")).toBeOnTheScreen();
  });
});

describe("Redo", () => {
  async function undoCollision() {
    const { user } = await renderLayoutEditor();
    await dragPart(DOOR, OVERLAPPING_POSITION);
    await pressButton(user, "Undo");
    await screen.findByText("Drag a part to move it");
    return user;
  }

  it("repeats an undone edit", async () => {
    const user = await undoCollision();

    await pressButton(user, "Redo");

    expect(screen.getByText("Door overlaps Shelf")).toBeOnTheScreen();
  });

  it("is disabled by a new edit", async () => {
    await undoCollision();

    await dragPart(DOOR, FREE_POSITION);

    expect(screen.getByRole("button", { name: "Redo" })).toBeDisabled();
  });
});

describe("saving", () => {
  async function saveInterlockedParts(options?) {
    const { user } = await renderLayoutEditor(
      { parts: PINWHEEL_PARTS },
      options,
    );
    await dragPart(PINWHEEL_PARTS[3], PINWHEEL_GAP);
    await pressButton(user, "Fix");
    await pressButton(user, /^Save as nested/);
  }

  it("is blocked by a problem on another sheet", async () => {
    const { user } = await renderLayoutEditor({ sheetCount: 2 });
    await dragPart(DOOR, OVERLAPPING_POSITION);

    await user.press(screen.getByRole("tab", { name: /^Sheet 2/ }));

    expect(screen.getByText("Fix sheet 1 to save.")).toBeOnTheScreen();
    expect(getSaveButton()).toBeDisabled();
  });

  it("saves a layout that cannot be sawn as nested on Pro", async () => {
    await saveInterlockedParts({
      account: createAccount({ productId: "pro_monthly" }),
    });

    expect(await screen.findByText(/^Run 2.* · nested/)).toBeOnTheScreen();
  });

  it("opens Plans for that layout on Free", async () => {
    await saveInterlockedParts();

    expect(await screen.findByText("Restore purchases")).toBeOnTheScreen();
  });

  it("accepts no edit until it has finished", async () => {
    const { user, storage } = await renderLayoutEditor();
    await dragPart(DOOR, FREE_POSITION);
    jest.spyOn(storage, "setItem").mockReturnValue(new Promise(() => {}));
    await pressButton(user, "Save");

    await pressButton(user, "Undo");

    expect(screen.getByRole("button", { name: "Redo" })).toBeDisabled();
  });

  it("keeps the edits when the write fails", async () => {
    const { user, storage } = await renderLayoutEditor();
    await dragPart(DOOR, FREE_POSITION);
    suppressNextWarning();
    jest
      .spyOn(storage, "setItem")
      .mockRejectedValueOnce(new Error("Disk is full"));
    await pressButton(user, "Save");
    await screen.findByText(/^That was not saved/);

    await pressButton(user, "Save");

    expect(await screen.findByText("Edited by hand")).toBeOnTheScreen();
  });
});

describe("leaving", () => {
  it("asks before the back action discards changes", async () => {
    const { user } = await renderLayoutEditor();
    await dragPart(DOOR, FREE_POSITION);

    act(() => router.back());
    await pressButton(user, "Keep editing");

    expect(await screen.findByText("Ready to save")).toBeOnTheScreen();
  });

  it("returns to the original run on Discard", async () => {
    const { user } = await renderLayoutEditor();
    await dragPart(DOOR, FREE_POSITION);

    await pressButton(user, "Cancel");
    await pressButton(user, "Discard");

    expect(await screen.findByText(/^Run 1 · /)).toBeOnTheScreen();
  });

  it("does not ask after every edit is undone", async () => {
    const { user } = await renderLayoutEditor();
    await dragPart(DOOR, FREE_POSITION);
    await pressButton(user, "Undo");

    await pressButton(user, "Cancel");

    expect(await screen.findByText(/^Run 1 · /)).toBeOnTheScreen();
  });
});
