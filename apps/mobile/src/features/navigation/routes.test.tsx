import { readdirSync } from "node:fs";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { createProjectInputs } from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { act, screen, within } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import { ROUTES_DIRECTORY, renderApp } from "@/test/renderApp";

jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: () => [{ granted: true }],
}));

const INPUTS = createProjectInputs();
const RUN = createUnsavedRun(INPUTS);
const ROUTE_PARAMS = {
  projectId: RUN.projectId,
  runId: RUN.id,
  partCode: "A",
  instance: "1",
  token: "invitation-token",
};
const REQUIRED_QUERIES = { "/sign-in/code": "?email=maya@oakline.example" };
const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 364, height: 490 } },
  persist: () => undefined,
};

function listRoutes() {
  return readdirSync(ROUTES_DIRECTORY, { recursive: true })
    .filter((file) => file.endsWith(".tsx"))
    .filter((file) => !/_layout|\+native-intent/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\/|\/?index|\.tsx$/g, "")}`);
}

/** Renders `route` with a calculated project, signed in unless it is a step of Sign-in. */
async function renderRoute(route) {
  const path = route.replace(/\[(\w+)\]/g, (_, name) => ROUTE_PARAMS[name]);
  await renderApp({
    initialUrl: path + (REQUIRED_QUERIES[route] ?? ""),
    storage: await createProjectStorage([INPUTS], [RUN]),
    account: /welcome|sign-in/.test(route) ? undefined : createAccount(),
  });
  await screen.findAllByRole("button");
  // Jest has no layout engine, and a diagram renders only once it has a size.
  await act(async () => {
    for (const view of findHostViews("onLayout"))
      view.props.onLayout(LAYOUT_EVENT);
    await jest.advanceTimersByTimeAsync(1000);
  });
}

function findHostViews(propName) {
  return screen.UNSAFE_root.findAll(
    (view) => typeof view.type === "string" && view.props[propName],
  );
}

/** Returns what a screen reader announces for each pressable that it can focus. */
function listControls() {
  return findHostViews("onClick")
    .filter((view) => view.props.accessible)
    .map((view) => ({
      role: view.props.role,
      name:
        view.props.accessibilityLabel ??
        within(view).queryAllByText(/\S/).at(0)?.children.join(""),
    }));
}

describe.each(listRoutes())("%s", (route) => {
  let loggedErrors: unknown[];
  let controls: ReturnType<typeof listControls>;

  beforeAll(async () => {
    const logError = jest.spyOn(console, "error").mockImplementation();
    await renderRoute(route);
    controls = listControls();
    screen.unmount();
    loggedErrors = [...logError.mock.calls];
    logError.mockRestore();
  });

  it("renders without an error", () => {
    expect(loggedErrors).toEqual([]);
  });

  it("gives every control a role and a name", () => {
    expect(controls).not.toEqual([]);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  });
});
