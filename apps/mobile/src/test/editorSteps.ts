import {
  listPartKeys,
  listSheetFields,
  type PartEntry,
  type SheetEntry,
} from "@sheetwright/core/test/editorEntries";
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { selectOption, type User } from "./screenSteps";

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(await screen.findByRole("button", { name }));
}

export async function selectRowOption(
  user: User,
  rowName: string | RegExp,
  optionName: string | RegExp,
) {
  await pressButton(user, rowName);
  await selectOption(user, optionName);
}

/** Like `pressButton`, with the touch's position and the capture phase, which `user.press` leaves out. */
export async function tapButtonAt(
  user: User,
  name: string | RegExp,
  pageY = 780,
) {
  const button = await screen.findByRole("button", { name });
  const isCaptured = fireEvent(button, "startShouldSetResponderCapture", {
    nativeEvent: { pageX: 200, pageY },
  });
  if (!isCaptured) await user.press(button);
}

export async function selectTab(
  user: User,
  name: "Sheets" | "Parts" | "Settings",
) {
  await user.press(await screen.findByRole("tab", { name }));
}

/** Presses keypad keys by their labels. A string is pressed character by character. */
export async function pressKeys(user: User, keys: Iterable<string>) {
  const keypad = within(screen.getByLabelText("Keypad"));
  for (const key of keys) {
    await user.press(keypad.getByLabelText(key === " " ? "space" : key));
  }
}

export async function enterNumber(user: User, label: string, text: string) {
  await user.press(screen.getByLabelText(label));
  await pressKeys(user, text);
}

export async function waitUntilFormCloses() {
  await waitFor(() => expect(screen.queryByLabelText("Keypad")).toBeNull());
}

/** Starts on any tab of the editor and ends on Sheets. */
export async function addSheet(user: User, sheet: SheetEntry = {}) {
  await selectTab(user, "Sheets");
  await pressButton(user, "Add sheet");
  if (sheet.material)
    await user.paste(screen.getByLabelText("Material"), sheet.material);
  if (sheet.grain) {
    await pressButton(user, /^Grain,/);
    await user.press(
      screen.getByRole("radio", { name: new RegExp(sheet.grain) }),
    );
  }
  for (const { label, text } of listSheetFields(sheet)) {
    await enterNumber(user, label, text);
  }
  await pressKeys(user, ["Add"]);
  await waitUntilFormCloses();
}

/** Starts on any tab of the editor and ends on Parts. */
export async function addPart(user: User, part: PartEntry) {
  const { name, toggles = [] } = part;
  await selectTab(user, "Parts");
  await pressButton(user, "Add part");
  if (name) await user.paste(screen.getByLabelText("Name"), name);
  for (const label of toggles) await user.press(screen.getByLabelText(label));
  await pressKeys(user, listPartKeys(part));
  await screen.findByText(/^Added /);
  await pressButton(user, "Done");
  await waitUntilFormCloses();
}
