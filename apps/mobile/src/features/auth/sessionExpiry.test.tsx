import { createAccount } from "@sheetwright/core/test/accountFactories";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton, pressKeys } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import {
  advanceTime,
  findHeading,
  suppressNextWarning,
} from "@/test/screenSteps";
import { enterCode, submitEmail } from "./test/signInSteps";

describe("a session that expires", () => {
  /** Types the part "Table top", then lets the server refuse the session's token. */
  async function expireInPartForm() {
    const inputs = createProjectInputs();
    const app = await renderApp({
      initialUrl: `/projects/${inputs.project.id}`,
      storage: await createProjectStorage([inputs]),
      account: createAccount(),
    });
    const { user, server, setOnline } = app;
    await pressButton(user, "Add part");
    await user.paste(screen.getByLabelText("Name"), "Table top");
    await pressKeys(user, [..."900", "Next", ..."600"]);
    await setOnline(false);
    server.setError("GET /me", "unauthorized");
    await setOnline(true);
    await findHeading(/You’ve been\ssigned out/);
    server.setHandler("GET /me", () => ({ body: server.account }));
    return app;
  }

  it("syncs the part of the form that was open", async () => {
    const { user, server } = await expireInPartForm();
    await submitEmail(user);
    await enterCode();
    await screen.findByDisplayValue("Table top");

    await pressKeys(user, ["Add"]);
    await advanceTime(5_000);

    expect(JSON.stringify(server.listRequests("PUT /projects"))).toContain(
      "Table top",
    );
  });

  it("keeps the form whose request was refused", async () => {
    const { user, server } = await renderApp({
      initialUrl: "/account",
      account: createAccount(),
    });
    server.setError("PATCH /me", "unauthorized");
    await pressButton(user, "Edit your name");
    await user.paste(screen.getByLabelText("Name"), "Maya Berg");
    suppressNextWarning();
    await pressButton(user, "Save");

    await submitEmail(user);
    await enterCode();

    expect(await screen.findByDisplayValue("Maya Berg")).toBeOnTheScreen();
  });

  it("returns to Sign-in after the back action", async () => {
    const { getPathname } = await expireInPartForm();

    act(() => router.back());
    await advanceTime(0);

    expect(getPathname()).toBe("/welcome");
  });

  it("closes the form when another user signs in", async () => {
    const { user, server } = await expireInPartForm();
    server.account = createAccount();

    await submitEmail(user);
    await enterCode();
    await screen.findByText("This project is gone");

    expect(screen.queryByDisplayValue("Table top")).not.toBeOnTheScreen();
  });
});
