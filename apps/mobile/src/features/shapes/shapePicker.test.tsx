import type { Part } from "@sheetwright/core/records/part";
import { createGeometry } from "@sheetwright/core/shapes/test/factories";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  createPart,
  createProject,
  createProjectInputs,
} from "@sheetwright/core/test/factories";
import { getPartTint, LIGHT_PALETTE } from "@sheetwright/core/theme/palette";
import type { LengthUnit } from "@sheetwright/core/units/lengthUnit";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Path, Text as SvgText } from "react-native-svg";
import { createProjectStorage } from "@/test/createProjectStorage";
import {
  enterNumber,
  pressButton,
  pressKeys,
  selectTab,
  waitUntilFormCloses,
} from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime, type User } from "@/test/screenSteps";
import { setWindowSize } from "@/test/setWindowSize";

const cornerShelf = createPart(
  createGeometry("L shape", 860, 800, { legAMm: 540, legBMm: 480 }),
);

/** Opens the picker from the form of `part`, or of a new part without a size. */
async function openPicker({
  part,
  unit = "mm",
}: {
  part?: Part;
  unit?: LengthUnit;
} = {}) {
  const project = createProject({ unit });
  const editorUrl = `/projects/${project.id}`;
  const storage = await createProjectStorage([
    createProjectInputs({ project, parts: part ? [part] : [] }),
  ]);
  const app = await renderApp({
    initialUrl: editorUrl,
    storage,
    account: createAccount({ productId: "pro_monthly" }),
  });
  await selectTab(app.user, "Parts");
  await pressButton(app.user, part ? /^Part A,/ : "Add part");
  await pressButton(app.user, /^Shape,/);
  return { ...app, editorUrl };
}

function selectShape(user: User, name: string) {
  return user.press(screen.getByLabelText(name));
}

function layOutPreview(height: number) {
  const preview = screen.getByLabelText(/ outline$/);
  fireEvent(preview, "layout", {
    nativeEvent: { layout: { width: 356, height } },
  });
  return within(preview);
}

function getPreviewLabels() {
  return layOutPreview(212)
    .UNSAFE_getAllByType(SvgText)
    .map((label) => label.props.children);
}

describe("the shape picker", () => {
  it("lists 45 shapes", async () => {
    await openPicker();

    expect(screen.getAllByRole("radio")).toHaveLength(45);
  });

  it("filters the shapes by category", async () => {
    const { user } = await openPicker();

    await pressButton(user, "Notches");

    expect(screen.getByLabelText("U shape")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Circle")).toBeNull();
  });

  it("opens with the part's shape and sizes", async () => {
    await openPicker({ part: cornerShelf });

    expect(screen.getByLabelText("L shape")).toBeChecked();
    expect(getPreviewLabels()).toEqual(["860", "800", "A 540", "B 480"]);
  });

  it("updates an unedited parameter with the size", async () => {
    const { user } = await openPicker({ part: cornerShelf });
    await selectShape(user, "Triangle");

    await enterNumber(user, "Length", "900");

    expect(screen.getByLabelText("Apex A")).toHaveDisplayValue("450");
  });

  it("explains an impossible size", async () => {
    const { user } = await openPicker({ part: cornerShelf });

    await enterNumber(user, "Leg A", "900");
    await advanceTime(1000);

    expect(
      screen.getByText(/^Leg A must be less than 860 mm/),
    ).toBeOnTheScreen();
  });

  it("keeps the last valid outline for an impossible size", async () => {
    const { user } = await openPicker({ part: cornerShelf });

    await enterNumber(user, "Leg A", "900");
    await advanceTime(1000);

    expect(getPreviewLabels()).toContain("A 90");
  });

  it("draws the outline in a preview that is too low for dimensions", async () => {
    await openPicker({ part: cornerShelf });

    const paths = layOutPreview(48).UNSAFE_queryAllByType(Path);

    expect(paths.map((path) => path.props.fill)).toContain(
      getPartTint(LIGHT_PALETTE, 0).fill,
    );
  });

  it("refuses an impossible size", async () => {
    const { user } = await openPicker({ part: cornerShelf });
    await enterNumber(user, "Leg A", "900");

    await pressKeys(user, ["Use"]);

    expect(screen.getByLabelText("Leg A")).toHaveDisplayValue("900");
  });

  it("asks for the size of a part that has none", async () => {
    const { user } = await openPicker();
    await selectShape(user, "Circle");

    await pressButton(user, "Use this shape");

    expect(await screen.findByText("Enter the diameter.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Keypad")).toBeOnTheScreen();
  });

  it.each([
    { width: 390, height: 844 },
    { width: 844, height: 390 },
  ])(
    "returns the shape and size to the part form at $width × $height",
    async (windowSize) => {
      setWindowSize(windowSize);
      const { user } = await openPicker({ unit: "in" });
      await selectShape(user, "Half circle");
      await enterNumber(user, "Diameter", "24 3/4");

      await pressKeys(user, ["Use"]);

      expect(
        await screen.findByLabelText("Shape, Half circle"),
      ).toBeOnTheScreen();
      expect(screen.getByLabelText("Width")).toHaveDisplayValue("12 3/8");
    },
  );

  it("keeps the part form's other input", async () => {
    const { user } = await openPicker({ part: cornerShelf });
    await pressButton(user, "Close");
    await user.paste(screen.getByLabelText("Name"), "Table top");
    await pressButton(user, /^Shape,/);

    await selectShape(user, "Ellipse");
    await pressButton(user, "Use this shape");

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue(
      "Table top",
    );
  });

  it("asks before it discards typed sizes", async () => {
    const { user } = await openPicker({ part: cornerShelf });
    await enterNumber(user, "Length", "900");
    await selectShape(user, "Ellipse");

    await pressButton(user, "Close");
    await pressButton(user, "Discard");

    expect(await screen.findByLabelText("Length")).toHaveDisplayValue("860");
  });

  it("stores the parameters with the part", async () => {
    const { user, restartApp, editorUrl } = await openPicker({
      part: cornerShelf,
    });
    await enterNumber(user, "Leg B", "350");
    await pressKeys(user, ["Use"]);
    await pressButton(user, "Save");
    await waitUntilFormCloses();

    await restartApp(editorUrl);
    await pressButton(user, /^Part A,/);
    await pressButton(user, /^Shape,/);

    expect(screen.getByLabelText("Leg B")).toHaveDisplayValue("350");
  });
});
