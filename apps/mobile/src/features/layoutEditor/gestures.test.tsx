import { DOOR, SHELF } from "@sheetwright/core/test/draftFactories";
import { screen } from "@testing-library/react-native";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { State } from "react-native-gesture-handler";
import { Text as SvgText } from "react-native-svg";
import { pinchTopEdge } from "@/test/diagramSteps";
import { pressButton } from "@/test/editorSteps";
import {
  dragPart,
  dragPartWithoutDrop,
  getSaveButton,
  liftTouchedPart,
  pressPart,
  renderLayoutEditor,
  touchPart,
} from "./test/layoutEditorSteps";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => {}),
}));

const FREE_POSITION = { x: 1500, y: 500 };
const OVERLAPPING_POSITION = { x: 300, y: 100 };

beforeEach(() => jest.mocked(notificationAsync).mockClear());

describe("dragging", () => {
  it("mounts a touched part without lifting it", async () => {
    await renderLayoutEditor();

    await touchPart(DOOR);

    expect(screen.getByTestId("dragged-group")).not.toBeVisible();
  });

  it("lifts a part when the finger moves", async () => {
    await renderLayoutEditor();

    await dragPartWithoutDrop(DOOR, FREE_POSITION);

    expect(screen.getByTestId("dragged-group")).toBeVisible();
  });

  it("lifts the part that a swap has put under the finger", async () => {
    await renderLayoutEditor();
    await pressPart("long-press", DOOR);
    await touchPart(SHELF);
    await pressPart("long-press", SHELF);

    await liftTouchedPart(SHELF);

    expect(screen.getByText("Moving Door")).toBeOnTheScreen();
  });

  it("names a collision", async () => {
    await renderLayoutEditor();

    await dragPart(DOOR, OVERLAPPING_POSITION);

    expect(screen.getByRole("alert")).toHaveTextContent(/^Door overlaps Shelf/);
  });

  it("disables Save during a collision", async () => {
    await renderLayoutEditor();

    await dragPart(DOOR, OVERLAPPING_POSITION);

    expect(getSaveButton()).toBeDisabled();
  });

  it("turns red before the drop, with one warning haptic", async () => {
    await renderLayoutEditor();

    await dragPartWithoutDrop(DOOR, OVERLAPPING_POSITION, { x: -100, y: 100 });

    expect(screen.getByTestId("drag-collision")).toBeVisible();
    expect(jest.mocked(notificationAsync).mock.calls).toEqual([
      [NotificationFeedbackType.Warning],
    ]);
  });

  it("renders no other part again", async () => {
    await renderLayoutEditor();
    const getLabelProps = () =>
      screen
        .UNSAFE_getAllByType(SvgText)
        .filter(({ props }) => props.children === "Shelf")[0].props;
    const initialProps = getLabelProps();

    await dragPartWithoutDrop(DOOR, OVERLAPPING_POSITION, FREE_POSITION);

    expect(getLabelProps()).toBe(initialProps);
  });

  it("leaves the part in position when the system cancels the gesture", async () => {
    await renderLayoutEditor();

    await dragPart(DOOR, FREE_POSITION, State.CANCELLED);

    expect(screen.getByText("Drag a part to move it")).toBeOnTheScreen();
  });

  it("does not snap while Snap is off", async () => {
    const { user } = await renderLayoutEditor();
    await user.press(screen.getByRole("switch", { name: "Snap" }));

    await dragPart(DOOR, { ...DOOR, x: 612 });

    expect(screen.getByText("Door is too close to Shelf")).toBeOnTheScreen();
  });

  it("moves half as far on a sheet that is magnified twice", async () => {
    const { user } = await renderLayoutEditor({
      parts: [{ ...SHELF, widthMm: 1200 }],
    });
    await pinchTopEdge(2);

    await dragPart({ x: 10, y: 500 }, { x: 1010, y: 500 });

    await pressButton(user, "Move");
    expect(screen.getByText(/at 510 along, 10 across/)).toBeOnTheScreen();
  });
});

describe("pressing", () => {
  it("rotates a part on a tap", async () => {
    const { user } = await renderLayoutEditor();

    await pressPart("tap", DOOR);

    await pressButton(user, "Move");
    expect(screen.getByText(/^400 × 300 mm at/)).toBeOnTheScreen();
  });

  it("explains that the grain blocks a rotation", async () => {
    await renderLayoutEditor({
      sheet: { grain: "length" },
      parts: [{ ...SHELF, grainLocked: true }],
    });

    await pressPart("tap", SHELF);

    expect(screen.getByText("Shelf can’t be turned")).toBeOnTheScreen();
  });

  it("swaps two long-pressed parts", async () => {
    const { user } = await renderLayoutEditor();

    await pressPart("long-press", SHELF);
    await pressPart("long-press", DOOR);

    await pressButton(user, "Move");
    expect(screen.getByText(/^600 × 400 mm at 314 along/)).toBeOnTheScreen();
  });
});
