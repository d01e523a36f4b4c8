import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { BackHandler } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { tapButtonAt } from "@/test/editorSteps";
import { renderComponent } from "@/test/renderComponent";
import { advanceTime } from "@/test/screenSteps";
import { setWindowSize } from "@/test/setWindowSize";
import { ActionSheet } from "./ActionSheet";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";
import { ConfirmDialog } from "./ConfirmDialog";
import { Screen } from "./Screen";
import { SelectField } from "./SelectField";
import { SideDrawer } from "./SideDrawer";
import { showToast } from "./showToast";
import { Text } from "./Text";

const MATERIAL_OPTIONS = [
  { value: "oak", label: "Oak" },
  { value: "birch", label: "Birch" },
];

function MaterialField() {
  const [material, setMaterial] = useState("oak");
  return (
    <SelectField
      label="Material"
      options={MATERIAL_OPTIONS}
      value={material}
      onChange={setMaterial}
    />
  );
}

function PartSheet() {
  const [visible, setVisible] = useState(true);
  return (
    <>
      <Text>Part list</Text>
      <BottomSheet
        visible={visible}
        onClose={() => setVisible(false)}
        title="Add part"
      >
        <MaterialField />
      </BottomSheet>
    </>
  );
}

/** Each tap replaces the screen behind the sheet. */
function CounterSheet() {
  const [tapCount, setTapCount] = useState(0);
  return (
    <>
      <Screen key={tapCount} />
      <BottomSheet visible onClose={jest.fn()} title={`${tapCount} taps`}>
        <Button label="0" onPress={() => setTapCount(tapCount + 1)} />
      </BottomSheet>
    </>
  );
}

function ProjectMenu({ onDelete }) {
  const [openOverlay, setOpenOverlay] = useState("actions");
  const closeOverlay = () => setOpenOverlay(null);
  return (
    <>
      <ActionSheet
        visible={openOverlay === "actions"}
        onClose={closeOverlay}
        title="Kitchen"
        actions={[
          { label: "Delete", onPress: () => setOpenOverlay("confirmation") },
        ]}
      />
      <ConfirmDialog
        visible={openOverlay === "confirmation"}
        onClose={closeOverlay}
        title="Delete Kitchen?"
        confirmLabel="Delete project"
        onConfirm={onDelete}
      />
    </>
  );
}

function FormName() {
  return <Text>{useWatch({ name: "name" })}</Text>;
}

function FormSheet() {
  const form = useForm({ defaultValues: { name: "Shelf" } });
  return (
    <FormProvider {...form}>
      <BottomSheet visible onClose={jest.fn()} title="Edit part">
        <FormName />
      </BottomSheet>
    </FormProvider>
  );
}

async function dragPanel(edge, event) {
  fireGestureHandler(getByGestureTestId(`${edge}-panel-drag`), [
    {},
    event,
    event,
  ]);
  await advanceTime(0);
}

function getButton(name) {
  return screen.getByRole("button", { name });
}

describe("BottomSheet", () => {
  it("hides the screen behind it from screen readers", () => {
    renderComponent(<PartSheet />);

    expect(screen.queryByText("Part list")).toBeNull();
  });

  it.each([
    { buttonName: "Done", width: 390 },
    { buttonName: "Dismiss", width: 390 },
    { buttonName: "Done", width: 1024 },
  ])(
    "returns to the screen on $buttonName at width $width",
    async ({ buttonName, width }) => {
      setWindowSize({ width, height: 844 });
      const { user } = renderComponent(<PartSheet />);

      await user.press(getButton(buttonName));

      expect(screen.getByText("Part list")).toBeOnTheScreen();
    },
  );

  it("unmounts its content after the exit transition", async () => {
    const { user } = renderComponent(<PartSheet />);

    await user.press(getButton("Done"));
    await advanceTime(200);

    expect(
      screen.queryByText("Add part", { includeHiddenElements: true }),
    ).toBeNull();
  });

  it.each([
    { gesture: "a long drag", translationY: 150, velocityY: 0 },
    { gesture: "a fling", translationY: 30, velocityY: 1200 },
  ])("closes on $gesture", async ({ translationY, velocityY }) => {
    renderComponent(<PartSheet />);

    await dragPanel("bottom", { translationY, velocityY });

    expect(screen.queryByText("Add part")).toBeNull();
  });

  it("stays open after a short drag", async () => {
    renderComponent(<PartSheet />);

    await dragPanel("bottom", { translationY: 30, velocityY: 0 });

    expect(screen.getByText("Add part")).toBeOnTheScreen();
  });

  it("closes only the top sheet on the hardware back action", async () => {
    const addEventListener = jest.spyOn(BackHandler, "addEventListener");
    const { user } = renderComponent(<PartSheet />);
    await user.press(getButton("Material, Oak"));
    const [, backListener] = addEventListener.mock.lastCall;

    act(() => void backListener());

    expect(screen.queryByText("Birch")).toBeNull();
    expect(screen.getByText("Add part")).toBeOnTheScreen();
  });

  it("shows the option chosen in a sheet above it", async () => {
    const { user } = renderComponent(<PartSheet />);

    await user.press(getButton("Material, Oak"));
    await user.press(screen.getByRole("radio", { name: "Birch" }));

    expect(getButton("Material, Birch")).toBeOnTheScreen();
  });

  it("keeps its content's state when a rotation turns it into a dialog", async () => {
    const { user } = renderComponent(<PartSheet />);
    await user.press(getButton("Material, Oak"));
    await user.press(screen.getByRole("radio", { name: "Birch" }));

    act(() => setWindowSize({ width: 844, height: 390 }));

    expect(getButton("Material, Birch")).toBeOnTheScreen();
  });

  it("passes the surrounding form to its content", () => {
    renderComponent(<FormSheet />);

    expect(screen.getByText("Shelf")).toBeOnTheScreen();
  });
});

describe("SideDrawer", () => {
  it("closes when dragged to the left", async () => {
    const onClose = jest.fn();
    renderComponent(
      <SideDrawer visible onClose={onClose}>
        <Text>Projects</Text>
      </SideDrawer>,
    );

    await dragPanel("left", { translationX: -150, velocityX: 0 });

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe("ConfirmDialog opened from an ActionSheet", () => {
  it.each([
    { buttonName: "Delete project", callCount: 1 },
    { buttonName: "Cancel", callCount: 0 },
  ])(
    "confirms $callCount times on $buttonName",
    async ({ buttonName, callCount }) => {
      const onDelete = jest.fn();
      const { user } = renderComponent(<ProjectMenu onDelete={onDelete} />);

      await user.press(getButton("Delete"));
      await user.press(getButton(buttonName));

      expect(onDelete).toHaveBeenCalledTimes(callCount);
    },
  );
});

describe("showToast", () => {
  it("runs the action while a sheet is open", async () => {
    const onPress = jest.fn();
    const { user } = renderComponent(<PartSheet />);
    act(() =>
      showToast("Deleted Door", { action: { label: "Undo", onPress } }),
    );

    await user.press(getButton("Undo"));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it("removes the toast after its duration", async () => {
    renderComponent(<Text>Part list</Text>);
    act(() => showToast("Deleted Door"));

    await advanceTime(3900);
    expect(screen.getByText("Deleted Door")).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.queryByText("Deleted Door")).toBeNull();
  });
});

it("accepts a second tap in a sheet when the screen behind it changes", async () => {
  const { user } = renderComponent(<CounterSheet />);

  await tapButtonAt(user, "0");
  await tapButtonAt(user, "0");

  expect(screen.getByText("2 taps")).toBeOnTheScreen();
});
