import { createAccount } from "@sheetwright/core/test/accountFactories";
import { DOOR } from "@sheetwright/core/test/draftFactories";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import { FakeServer } from "@sheetwright/core/test/fakeServer";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import {
  dragPart,
  renderLayoutEditor,
} from "@/features/layoutEditor/test/layoutEditorSteps";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton, pressKeys } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun } from "@/test/resultSteps";
import { selectOption } from "@/test/screenSteps";
import { getSignInRoute } from "./signInRoutes";
import { enterCode, submitEmail } from "./test/signInSteps";

async function signIn(user) {
  await submitEmail(user);
  await enterCode();
}

/** Types the part "Table top", chooses a Pro shape for it and signs in to `account` from Plans. */
async function signInFromShapePicker(account) {
  const inputs = createProjectInputs();
  const initialUrl = `/projects/${inputs.project.id}`;
  const app = await renderApp({
    initialUrl,
    storage: await createProjectStorage([inputs]),
    server: new FakeServer(account),
  });
  const { user } = app;
  await pressButton(user, "Add part");
  await user.paste(screen.getByLabelText("Name"), "Table top");
  await pressKeys(user, [..."900", "Next", ..."600"]);
  await pressButton(user, /^Shape,/);
  await selectOption(user, "Ellipse");
  await pressButton(user, "Use this shape");
  await pressButton(user, "Sign in to get Pro");
  await signIn(user);
  return { ...app, initialUrl };
}

describe("a guest who signs in", () => {
  it("keeps the open part form without buying", async () => {
    const { user } = await signInFromShapePicker(createAccount());
    await screen.findByRole("button", { name: "Get Pro" });

    await pressButton(user, "Close");
    await pressButton(user, "Close");

    expect(await screen.findByDisplayValue("Table top")).toBeOnTheScreen();
  });

  it("adds the part of the open form to the account", async () => {
    const { user, storage } = await signInFromShapePicker(
      createAccount({ productId: "pro_monthly" }),
    );
    await screen.findByRole("button", { name: "Shape, Ellipse" });

    await pressKeys(user, ["Add"]);

    await screen.findByText(/^Added /);
    const [key] = [...storage.values].find(([, json]) =>
      json.includes("Table top"),
    );
    expect(key).toMatch(/^users\//);
  });

  it("keeps unsaved layout edits", async () => {
    const { user, getPathname } = await renderLayoutEditor();
    await dragPart(DOOR, { x: 1500, y: 500 });
    act(() => router.push(getSignInRoute({ returnTo: getPathname() })));

    await signIn(user);

    expect(await screen.findByRole("button", { name: "Undo" })).toBeEnabled();
  });

  it("returns to the Share sheet", async () => {
    const { user } = await renderApp(await createStoredRun());
    await pressButton(user, "Share");
    await pressButton(user, "Sign in to share a link");

    await signIn(user);

    expect(await screen.findByText("Export and share")).toBeOnTheScreen();
  });
});
