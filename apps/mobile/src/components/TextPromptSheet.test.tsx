import { nameSchema } from "@sheetwright/core/records/fields";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform, TextInput } from "react-native";
import { renderComponent } from "@/test/renderComponent";
import { suppressNextWarning } from "@/test/screenSteps";
import { TextPromptSheet } from "./TextPromptSheet";

describe("TextPromptSheet", () => {
  function renderPrompt({ text, onSubmit = jest.fn() }) {
    const onClose = jest.fn();
    const { user } = renderComponent(
      <TextPromptSheet
        visible
        onClose={onClose}
        title="Rename project"
        label="Name"
        initialValue="Kitchen"
        schema={nameSchema}
        onSubmit={onSubmit}
      />,
    );
    fireEvent.changeText(screen.getByLabelText("Name"), text);
    return { user, onSubmit, onClose };
  }

  it("selects the text on focus where the platform does not", () => {
    const { setSelection } = TextInput.prototype;
    setSelection.mockClear();
    renderPrompt({ text: "Kitchen" });

    fireEvent(screen.getByLabelText("Name"), "focus");

    expect(setSelection.mock.calls).toEqual(
      Platform.select({ ios: [[0, 7]], android: [] }),
    );
  });

  it("submits the parsed value", async () => {
    const { user, onSubmit } = renderPrompt({ text: " Pantry " });

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(onSubmit).toHaveBeenCalledWith("Pantry");
  });

  it("closes after a submission", async () => {
    const { user, onClose } = renderPrompt({ text: "Pantry" });

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(onClose).toHaveBeenCalled();
  });

  it("shows the schema's message instead of submitting invalid text", async () => {
    const { user, onSubmit } = renderPrompt({ text: "" });

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(screen.getByRole("alert")).toHaveTextContent("Enter a name.");
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it("stays open with the text when saving fails", async () => {
    suppressNextWarning();
    const { user, onClose } = renderPrompt({
      text: "Pantry",
      onSubmit: jest.fn().mockRejectedValue(new Error("write failed")),
    });

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(screen.getByRole("alert")).toHaveTextContent(/try again/);
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Pantry");
    expect(onClose).not.toHaveBeenCalled();
  });

  it("asks before a backdrop press discards changed text", async () => {
    const { user, onClose } = renderPrompt({ text: "Pantry" });

    await user.press(screen.getByRole("button", { name: "Dismiss" }));

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
