import { act, screen } from "@testing-library/react-native";
import { useState } from "react";
import { renderComponent } from "@/test/renderComponent";
import { Button } from "./Button";
import { ErrorState } from "./ErrorState";
import { SearchField } from "./SearchField";
import { SegmentedControl } from "./SegmentedControl";
import { SkeletonRows } from "./SkeletonRows";
import { Switch } from "./Switch";
import { TextField } from "./TextField";
import { UnitSwitch } from "./UnitSwitch";

function DigitsField() {
  const [digits, setDigits] = useState("");
  return (
    <TextField
      label="Code"
      value={digits}
      onChangeText={(text) => setDigits(text.replace(/\D/g, ""))}
    />
  );
}

describe("Button", () => {
  it.each([
    { state: "enabled", props: {}, callCount: 1 },
    { state: "disabled", props: { disabled: true }, callCount: 0 },
    { state: "loading", props: { loading: true }, callCount: 0 },
  ])(
    "calls onPress $callCount times when $state",
    async ({ props, callCount }) => {
      const onPress = jest.fn();
      const { user } = renderComponent(
        <Button label="Calculate" onPress={onPress} {...props} />,
      );

      await user.press(screen.getByRole("button", { name: "Calculate" }));

      expect(onPress).toHaveBeenCalledTimes(callCount);
    },
  );
});

describe("SegmentedControl", () => {
  function renderTabs() {
    const onChange = jest.fn();
    const options = [
      { value: "sheets", label: "Sheets" },
      { value: "parts", label: "Parts" },
    ];
    return {
      onChange,
      ...renderComponent(
        <SegmentedControl
          options={options}
          value="parts"
          onChange={onChange}
        />,
      ),
    };
  }

  it("reports the pressed tab's value", async () => {
    const { user, onChange } = renderTabs();

    await user.press(screen.getByRole("tab", { name: "Sheets" }));

    expect(onChange).toHaveBeenCalledWith("sheets");
  });

  it("ignores a press on the selected tab", async () => {
    const { user, onChange } = renderTabs();

    await user.press(
      screen.getByRole("tab", { name: "Parts", selected: true }),
    );

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe("UnitSwitch", () => {
  it("reports the pressed unit", async () => {
    const onChange = jest.fn();
    const { user } = renderComponent(
      <UnitSwitch value="mm" onChange={onChange} />,
    );

    await user.press(screen.getByRole("radio", { name: "in", checked: false }));

    expect(onChange).toHaveBeenCalledWith("in");
  });
});

describe("Switch", () => {
  it.each([true, false])("reports the opposite of %s", async (value) => {
    const onValueChange = jest.fn();
    const { user } = renderComponent(
      <Switch label="Grain lock" value={value} onValueChange={onValueChange} />,
    );

    await user.press(
      screen.getByRole("switch", { name: "Grain lock", checked: value }),
    );

    expect(onValueChange).toHaveBeenCalledWith(!value);
  });
});

describe("SearchField", () => {
  it("clears its text", async () => {
    const onChangeText = jest.fn();
    const { user } = renderComponent(
      <SearchField
        placeholder="Search projects"
        value="kit"
        onChangeText={onChangeText}
      />,
    );

    await user.press(screen.getByRole("button", { name: "Clear search" }));

    expect(onChangeText).toHaveBeenCalledWith("");
  });
});

describe("TextField", () => {
  it("shows the error in place of the hint", () => {
    renderComponent(
      <TextField label="Name" hint="Shown on labels" error="Enter a name." />,
    );

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
    expect(screen.queryByText("Shown on labels")).toBeNull();
  });

  it("shows only the text that its owner accepts", async () => {
    const { user } = renderComponent(<DigitsField />);

    await user.type(screen.getByLabelText("Code"), "4a8b");

    expect(screen.getByLabelText("Code")).toHaveDisplayValue("48");
  });
});

describe("ErrorState", () => {
  it("retries on Try again", async () => {
    const onRetry = jest.fn();
    const { user } = renderComponent(
      <ErrorState
        title="Projects did not load"
        message="Nothing was changed."
        onRetry={onRetry}
      />,
    );

    await user.press(screen.getByRole("button", { name: "Try again" }));

    expect(onRetry).toHaveBeenCalledTimes(1);
  });
});

describe("SkeletonRows", () => {
  it("appears only after 300 ms", () => {
    renderComponent(<SkeletonRows />);

    act(() => jest.advanceTimersByTime(299));
    expect(screen.queryByLabelText("Loading")).toBeNull();

    act(() => jest.advanceTimersByTime(1));
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });
});
