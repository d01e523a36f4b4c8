import { PROJECT_BAND_ID } from "@sheetwright/core/records/part";
import { createPart, createSheet } from "@sheetwright/core/test/factories";
import { screen } from "@testing-library/react-native";
import { renderEditor } from "@/features/editor/test/renderEditor";
import { pressButton, pressKeys } from "@/test/editorSteps";

async function renderCabinet() {
  const app = await renderEditor({
    sheets: [createSheet(), createSheet({ material: "Oak", sortIndex: 1 })],
    parts: [
      createPart({ groupName: "Base 1" }),
      createPart({ code: "B", groupName: "Base 1", sortIndex: 1 }),
      createPart({ code: "C", sortIndex: 2 }),
    ],
  });
  const readParts = async () => (await app.readStoredInputs()).parts;
  return { ...app, readParts };
}

describe("a group", () => {
  it("is named in the part form", async () => {
    const { user } = await renderEditor();
    await pressButton(user, /^Part A,/);

    await pressButton(user, "Cabinet or room");
    await user.paste(screen.getByLabelText("Cabinet or room"), "Pantry");
    await pressButton(user, "Save");
    await screen.findByRole("button", { name: "Pantry" });
    await pressKeys(user, ["Save"]);

    expect(await screen.findByText("Pantry · Can rotate")).toBeOnTheScreen();
  });

  it("is renamed on all of its parts", async () => {
    const { user, readParts } = await renderCabinet();
    await pressButton(user, "By group");
    await user.press(screen.getAllByLabelText("Options for Base 1")[0]);

    await pressButton(user, "Rename");
    await user.paste(screen.getByLabelText("Cabinet or room"), "Sink");
    await pressButton(user, "Save");
    await screen.findByText("Group renamed");

    expect((await readParts()).map((part) => part.groupName)).toEqual([
      "Sink",
      "Sink",
      "",
    ]);
  });
});

describe("a selection", () => {
  async function selectFirstTwoParts() {
    const app = await renderCabinet();
    await app.user.longPress(
      await screen.findByRole("button", { name: /^Part A,/ }),
    );
    await app.user.press(screen.getByRole("checkbox", { name: /^Part B,/ }));
    return app;
  }

  it.each([
    ["Material", /^Oak/, { material: "Oak" }],
    ["Grain", /^Lock grain/, { grainLocked: true }],
  ])("changes %s on its parts only", async (action, name, values) => {
    const { user, readParts } = await selectFirstTwoParts();

    await pressButton(user, action);
    await user.press(screen.getByRole("radio", { name }));
    await screen.findByText(`${action} set for 8 parts`);

    expect(await readParts()).toMatchObject([
      values,
      values,
      { material: "Birch", grainLocked: false },
    ]);
  });

  it("asks before a backdrop press discards a change of banding", async () => {
    const { user } = await selectFirstTwoParts();
    await pressButton(user, "Banding");
    await pressButton(user, /^Top/);
    await user.press(screen.getByRole("radio", { name: /^Plain band/ }));

    await pressButton(user, "Dismiss");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("undoes a change of banding", async () => {
    const { user, readParts } = await selectFirstTwoParts();
    await pressButton(user, "Banding");
    await pressButton(user, /^Top/);
    await user.press(screen.getByRole("radio", { name: /^Plain band/ }));
    await pressButton(user, "Apply to 8 parts");
    await screen.findByText("Banding set for 8 parts");
    expect((await readParts())[1].bandEdges.top).toBe(PROJECT_BAND_ID);

    await pressButton(user, "Undo");

    expect((await readParts())[1].bandEdges.top).toBeNull();
  });
});
