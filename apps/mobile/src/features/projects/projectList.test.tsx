import {
  createPart,
  createProject,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import { screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime } from "@/test/screenSteps";

function createNamedProjects(names: string[]) {
  return names.map((name) =>
    createProjectInputs({ project: createProject({ name }) }),
  );
}

async function renderProjects(
  ...storageContent: Parameters<typeof createProjectStorage>
) {
  return renderApp({ storage: await createProjectStorage(...storageContent) });
}

function findRow(name: string) {
  return screen.findByRole("button", { name });
}

describe("the end of the list", () => {
  it("offers the sample kitchen", async () => {
    await renderProjects([createProjectInputs()]);

    expect(await screen.findByText("Open a sample kitchen")).toBeOnTheScreen();
  });

  it("offers no second sample", async () => {
    const project = createProject({ isSample: true });
    await renderProjects([createProjectInputs({ project })]);
    await screen.findByText("Not calculated");

    expect(screen.queryByText("Open a sample kitchen")).toBeNull();
  });
});

describe("a project's row", () => {
  it("shows the part count before the first run", async () => {
    await renderProjects([createProjectInputs()]);
    await screen.findByText("Not calculated");

    expect(screen.getByText("Today · 4 parts")).toBeOnTheScreen();
  });

  it("shows the yield, date and sheet count of the latest run", async () => {
    const inputs = createProjectInputs();
    await renderProjects([inputs], [createUnsavedRun(inputs)]);
    await screen.findByText("Draft");

    expect(await findRow("Kitchen")).toHaveTextContent(
      /Today · 1 sheet.*32\.2%/,
    );
  });

  it("warns of unplaced parts", async () => {
    const inputs = createProjectInputs({
      sheets: [createSheet({ qty: 1 })],
      parts: [createPart({ lengthMm: 2000, widthMm: 1000, qty: 3 })],
    });
    await renderProjects([inputs], [createUnsavedRun(inputs)]);

    expect(await screen.findByText("2 parts not placed")).toBeOnTheScreen();
  });

  it("marks an unreadable project and leaves the others intact", async () => {
    const projects = createNamedProjects(["Kitchen", "Wardrobe"]);
    const storage = await createProjectStorage(projects);
    storage.values.set(
      `guest/records/part/${projects[0].project.id}`,
      "{truncated",
    );
    await renderApp({ storage });
    await screen.findByText("Couldn’t be read");

    expect(await findRow("Wardrobe")).toHaveTextContent(/4 parts/);
  });
});

describe("opening a project", () => {
  async function openCalculatedProject() {
    const inputs = createProjectInputs();
    const run = createUnsavedRun(inputs);
    const app = await renderProjects([inputs], [run]);
    await app.user.press(await screen.findByText("Draft"));
    return { ...app, run };
  }

  it("opens Result when the run is unchanged", async () => {
    const { getPathname, run } = await openCalculatedProject();

    expect(getPathname()).toBe(`/projects/${run.projectId}/runs/${run.id}`);
  });

  it("leads back from Result to the editor", async () => {
    const { user, getPathname, run } = await openCalculatedProject();

    await pressButton(user, "Back");

    expect(getPathname()).toBe(`/projects/${run.projectId}`);
  });

  it("does not mount the editor while Result opens", async () => {
    await openCalculatedProject();

    expect(
      screen.queryByText("Add part", { includeHiddenElements: true }),
    ).toBeNull();
  });

  it("mounts the editor for the back gesture after Result has opened", async () => {
    await openCalculatedProject();

    await advanceTime(1000);

    expect(
      screen.getByText("Add part", { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it("does not render Result again when another screen covers it", async () => {
    const { user } = await openCalculatedProject();
    await advanceTime(1000);
    const totals = screen.getByLabelText("Totals");
    const initialProps = totals.props;

    await pressButton(user, "Compare");

    expect(totals.props === initialProps).toBe(true);
  });

  it("opens the editor when the project has changed since its run", async () => {
    const inputs = createProjectInputs();
    const editedInputs = { ...inputs, parts: [createPart({ qty: 5 })] };
    const { user, getPathname } = await renderProjects(
      [editedInputs],
      [createUnsavedRun(inputs)],
    );

    await user.press(await screen.findByText("Changed since run 1"));

    expect(getPathname()).toBe(`/projects/${inputs.project.id}`);
  });
});

describe("the project list", () => {
  it("shows only the projects that match the search", async () => {
    const { user } = await renderProjects(
      createNamedProjects(["Café counter", "Wardrobe"]),
    );

    await user.type(await screen.findByLabelText("Search projects"), "CAFE");

    expect(screen.getByText("Café counter")).toBeOnTheScreen();
    expect(screen.queryByText("Wardrobe")).not.toBeOnTheScreen();
  });

  it("offers all projects again when nothing matches", async () => {
    const { user } = await renderProjects(createNamedProjects(["Wardrobe"]));
    await user.type(await screen.findByLabelText("Search projects"), "x");

    await pressButton(user, "Show all projects");

    expect(await findRow("Wardrobe")).toBeOnTheScreen();
  });

  it("keeps the chosen order after a restart", async () => {
    const { user, restartApp } = await renderProjects(
      createNamedProjects(["Wardrobe", "Bookcase"]),
    );
    await pressButton(user, "Sort projects");
    await user.press(screen.getByRole("radio", { name: "Name" }));

    await restartApp();
    await screen.findAllByText("A to Z");

    expect(screen.getAllByText(/Wardrobe|Bookcase/)[0]).toHaveTextContent(
      "Bookcase",
    );
  });

  it("mounts only the rows near the viewport", async () => {
    const names = Array.from({ length: 500 }, (_, index) => `Flat ${index}`);
    await renderProjects(createNamedProjects(names));

    expect((await screen.findAllByText("Not calculated")).length).toBeLessThan(
      50,
    );
  });

  it("is counted in the drawer", async () => {
    const { user } = await renderProjects(
      createNamedProjects(["Wardrobe", "Bookcase"]),
    );

    await pressButton(user, "Open menu");

    expect(
      screen.getByRole("button", { name: "Projects", selected: true }),
    ).toHaveTextContent(/2$/);
  });
});
