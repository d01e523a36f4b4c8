import { formatPartCode } from "@sheetwright/core/projects/partCode";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { renderHook, screen, waitFor } from "@testing-library/react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { createProjectStorage } from "@/test/createProjectStorage";
import { addPart, pressButton, pressKeys } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime } from "@/test/screenSteps";
import { useHasSizeColumn } from "./hooks/useHasSizeColumn";
import { renderEditor } from "./test/renderEditor";

function getCalculateButton() {
  return screen.getByLabelText("Calculate");
}

describe("a part that does not fit", () => {
  const parts = [createPart({ lengthMm: 2450 })];

  it("says by how much and why", async () => {
    await renderEditor({ parts });

    expect(
      screen.getByText(
        "It is 30 mm too long. After 10 mm of trim on each edge, this sheet gives 2420 × 1200 mm.",
      ),
    ).toBeOnTheScreen();
  });

  it("blocks Calculate", async () => {
    await renderEditor({ parts });

    expect(screen.getByText("1 part does not fit")).toBeOnTheScreen();
    expect(getCalculateButton()).toBeDisabled();
  });

  it("is fixed by a larger sheet of its material", async () => {
    const { user } = await renderEditor({ parts });

    await pressButton(user, "Add a larger sheet");
    await pressKeys(user, [..."2800", "Add"]);

    await waitFor(() => expect(getCalculateButton()).toBeEnabled());
  });

  it("is fixed by unlocking the grain when it fits rotated", async () => {
    const { user } = await renderEditor({
      sheets: [createSheet({ grain: "length" })],
      parts: [createPart({ widthMm: 2000, grainLocked: true })],
    });

    await pressButton(user, "Unlock grain");

    await waitFor(() => expect(getCalculateButton()).toBeEnabled());
  });
});

describe("a material without a sheet", () => {
  const parts = [
    createPart({ material: "Oak" }),
    createPart({ code: "B", material: "Oak" }),
  ];

  it("is counted once for all its parts", async () => {
    await renderEditor({ parts });

    expect(screen.getByText("1 material needs a sheet")).toBeOnTheScreen();
  });

  it("is offered on the Sheets tab of a project without sheets", async () => {
    const { user } = await renderEditor({ parts, sheets: [] });
    await pressButton(user, /No sheets yet/);

    await pressButton(user, "Add a sheet of Oak · 18 mm");
    await pressKeys(user, ["Add"]);

    await waitFor(() => expect(getCalculateButton()).toBeEnabled());
  });

  it("is fixed by adding its sheet", async () => {
    const { user } = await renderEditor({ parts });

    await pressButton(user, "Add its sheet");
    await pressKeys(user, ["Add"]);

    await waitFor(() => expect(getCalculateButton()).toBeEnabled());
  });

  it("is fixed by choosing another material for all its parts", async () => {
    const { user } = await renderEditor({ parts });

    await pressButton(user, "Choose material");
    await user.press(screen.getByText("Birch · 18 mm"));

    await waitFor(() => expect(getCalculateButton()).toBeEnabled());
  });
});

it("gives a grain to the sheet of a grain-locked part from its warning", async () => {
  const { user, readStoredInputs } = await renderEditor({
    sheets: [createSheet({ grain: "none" })],
    parts: [createPart({ grainLocked: true })],
  });

  await pressButton(user, "Set grain");
  await pressKeys(user, ["Save"]);

  await waitFor(() =>
    expect(screen.queryByText("The sheet has no grain")).toBeNull(),
  );
  expect((await readStoredInputs()).sheets[0].grain).toBe("length");
});

describe("a swipe on a part's row", () => {
  async function swipeRow(editor, { partIndex = 0, distance = 100 } = {}) {
    const { id } = (await editor.readStoredInputs()).parts[partIndex];
    const events = [0, 0, -distance, -distance].map((translationX) => ({
      translationX,
      velocityX: 0,
    }));
    fireGestureHandler(getByGestureTestId(`row-swipe-${id}`), events);
    await advanceTime(300);
  }

  it("reveals Delete, which deletes the part", async () => {
    const editor = await renderEditor();

    await swipeRow(editor);
    await pressButton(editor.user, "Delete");

    await screen.findByText("List your parts");
    expect((await editor.readStoredInputs()).parts).toEqual([]);
  });

  it("closes again when it is shorter than one action", async () => {
    const editor = await renderEditor();

    await swipeRow(editor, { distance: 60 });

    expect(screen.queryByText("Delete")).toBeNull();
  });

  it("closes the row that was open", async () => {
    const editor = await renderEditor({
      parts: [createPart(), createPart({ code: "B" })],
    });
    await swipeRow(editor);

    await swipeRow(editor, { partIndex: 1 });

    await waitFor(() => expect(screen.getAllByText("Delete")).toHaveLength(1));
  });
});

describe("Calculate", () => {
  it("asks first when the stock is certain to run out", async () => {
    const { user, getPathname, editorUrl } = await renderEditor({
      sheets: [createSheet({ qty: 1 })],
      parts: [createPart({ qty: 30 })],
    });

    await user.press(getCalculateButton());

    expect(
      screen.getByText(/at least 2 more sheets of Birch · 18 mm/),
    ).toBeOnTheScreen();
    expect(getPathname()).toBe(editorUrl);
  });
});

describe("after a run", () => {
  const inputs = createProjectInputs();
  const run = createUnsavedRun(inputs);

  it("opens its result from the Calculate bar", async () => {
    const { user, getPathname, editorUrl } = await renderEditor(inputs, [run]);

    await pressButton(user, /View run 1/);

    await waitFor(() =>
      expect(getPathname()).toBe(`${editorUrl}/runs/${run.id}`),
    );
  });

  it("marks the project as changed when a part is added", async () => {
    const { user } = await renderEditor(inputs, [run]);

    await addPart(user, { length: "50", width: "30" });

    expect(screen.getByText("5 parts · changed since run 1")).toBeOnTheScreen();
  });

  it("does not mark the project as changed when the unit is switched", async () => {
    const { user } = await renderEditor(inputs, [run]);

    await user.press(screen.getByText("cm"));

    await screen.findByLabelText(/60 × 40 cm/);
    expect(screen.getByText("4 parts · 1 material")).toBeOnTheScreen();
  });
});

it("renders only the visible rows of 5,000 parts", async () => {
  const parts = Array.from({ length: 5000 }, (_, index) =>
    createPart({ code: formatPartCode(index), sortIndex: index }),
  );

  await renderEditor({ parts });

  expect(screen.getAllByLabelText(/^Part [A-Z]+,/).length).toBeLessThan(50);
});

describe("the size column of a part list", () => {
  const shortSizePart = createPart({ lengthMm: 1828.8, widthMm: 285.75 });
  const longSizePart = createPart({ lengthMm: 873.125, widthMm: 271.4625 });

  it("exists when every size fits", () => {
    const parts = [shortSizePart];

    const { result } = renderHook(() => useHasSizeColumn(parts, "in"));

    expect(result.current).toBe(true);
  });

  it("is omitted in every row when one size is too long", () => {
    const parts = [shortSizePart, longSizePart];

    const { result } = renderHook(() => useHasSizeColumn(parts, "in"));

    expect(result.current).toBe(false);
  });
});

it("offers a retry when the project cannot be read", async () => {
  const inputs = createProjectInputs();
  const storage = await createProjectStorage([inputs]);
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.includes(inputs.project.id)
      ? Promise.reject(new Error(`Cannot read key ${key}`))
      : getItem(key);
  const { user } = await renderApp({
    initialUrl: `/projects/${inputs.project.id}`,
    storage,
  });
  await screen.findByText("Couldn’t open this project");

  storage.getItem = getItem;
  await pressButton(user, "Try again");

  expect(await screen.findByLabelText(/^Part A,/)).toBeOnTheScreen();
});

it("explains a project that does not exist", async () => {
  await renderApp({ initialUrl: "/projects/unknown" });

  expect(await screen.findByText("This project is gone")).toBeOnTheScreen();
});
