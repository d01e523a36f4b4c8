import { buildCreateChange } from "@sheetwright/core/records/changes";
import { MATERIALS } from "@sheetwright/core/records/collections";
import {
  createProjectInputs,
  createSheet,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { fireEvent, screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import {
  enterNumber,
  pressButton,
  pressKeys,
  selectTab,
} from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";

const PROJECT_INPUTS = createProjectInputs();
const EDITOR_URL = `/projects/${PROJECT_INPUTS.project.id}`;

/** Starts with walnut in the library and a project with a birch sheet. */
async function renderWithLibrary(initialUrl: string) {
  const storage = await createProjectStorage([PROJECT_INPUTS]);
  const store = await openRecordStore(storage);
  await store.commitChanges([
    buildCreateChange(
      MATERIALS,
      store.createId(),
      createSheet({ material: "Walnut", pricePerSheet: 120 }),
    ),
  ]);
  return renderApp({ initialUrl, storage });
}

describe("Materials", () => {
  it("adds a common size with a price to an empty library", async () => {
    const { user } = await renderApp({ initialUrl: "/materials" });

    await pressButton(user, "Add material");
    await pressButton(user, "Glass");
    await pressButton(user, /^Mirror glass/);
    await enterNumber(user, "Price each", "75");
    await pressKeys(user, ["Add"]);

    expect(await screen.findByHintText("Edits the material")).toHaveTextContent(
      /Mirror glass.*75\.00/,
    );
  });

  it("shows an edited price", async () => {
    const { user } = await renderWithLibrary("/materials");

    await pressButton(user, /Walnut/);
    await enterNumber(user, "Price each", "99");
    await pressKeys(user, ["Save"]);

    expect(await screen.findByText(/99\.00/)).toBeOnTheScreen();
  });

  it("restores a deleted material on Undo", async () => {
    const { user } = await renderWithLibrary("/materials");
    await pressButton(user, /Walnut/);
    await pressButton(user, "Delete");
    await screen.findByText("Keep the sheets you buy");

    await pressButton(user, "Undo");

    expect(await screen.findByText("Walnut")).toBeOnTheScreen();
  });

  it("says when a search has no matches", async () => {
    const { user } = await renderWithLibrary("/materials");

    await user.paste(await screen.findByLabelText("Search materials"), "oak");

    expect(screen.getByText("No matching materials")).toBeOnTheScreen();
  });
});

describe("the Sheets tab", () => {
  it("keeps the picker's height in a shorter category", async () => {
    const { user } = await renderWithLibrary(EDITOR_URL);
    await selectTab(user, "Sheets");
    await pressButton(user, "Materials");
    fireEvent(screen.getByTestId("presets"), "layout", {
      nativeEvent: { layout: { height: 540 } },
    });

    await pressButton(user, "Glass");

    expect(screen.getByTestId("presets")).toHaveStyle({ minHeight: 540 });
  });

  it("adds a library sheet with its price in one press", async () => {
    const { user } = await renderWithLibrary(EDITOR_URL);
    await selectTab(user, "Sheets");
    await pressButton(user, "Materials");

    await pressButton(user, /^Walnut/);

    expect(
      await screen.findByRole("button", { name: "Not used yet" }),
    ).toHaveTextContent(/Walnut.*120\.00/);
  });

  it("saves a project's sheet to the library", async () => {
    const { user, restartApp } = await renderWithLibrary(EDITOR_URL);
    await selectTab(user, "Sheets");
    await pressButton(user, /Birch/);

    await pressButton(user, "Save to Materials");
    await screen.findByText("Saved to Materials");
    await restartApp("/materials");

    expect(await screen.findByText("Birch")).toBeOnTheScreen();
  });
});
