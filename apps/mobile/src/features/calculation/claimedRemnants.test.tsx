import { createAccount } from "@sheetwright/core/test/accountFactories";
import { openRecordStore } from "@sheetwright/core/test/factories";
import {
  createRunDriver,
  createShelfInputs,
} from "@sheetwright/core/test/recutFactories";
import {
  createRunContent,
  createUnsavedRun,
} from "@sheetwright/core/test/runFactories";
import { createRemnant } from "@sheetwright/core/test/workshopFactories";
import { screen } from "@testing-library/react-native";
import { createProjectStorage } from "@/test/createProjectStorage";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { waitForResult } from "@/test/resultSteps";
import { advanceTime } from "@/test/screenSteps";

const SHORT_SHEET_INPUTS = createShelfInputs({ qty: 2 }, { lengthMm: 500 });
const ONE_SHEET_INPUTS = createShelfInputs({ qty: 4 }, { qty: 1 });

/** The run has claimed two remnants for one part each, and the first is cut. */
async function pressCalculateMidJob(inputs) {
  const remnants = [createRemnant(), createRemnant()];
  const storage = await createProjectStorage([inputs]);
  const driver = await createRunDriver({
    inputs,
    remnants,
    run: createUnsavedRun(inputs, {
      content: createRunContent(inputs, { remnants }),
    }),
    store: await openRecordStore(storage),
  });
  await driver.markFirstCut();
  const { user } = await renderApp({
    storage,
    account: createAccount(),
    initialUrl: `/projects/${driver.projectId}`,
  });
  await pressButton(user, "Calculate");
  return user;
}

describe.each([
  ["a part fits only them", SHORT_SHEET_INPUTS, "1 part does not fit"],
  ["the sheets run out without them", ONE_SHEET_INPUTS, "Not enough sheets"],
])("when a job has claimed remnants and %s", (_, inputs, problemTitle) => {
  it("recalculates the rest", async () => {
    const user = await pressCalculateMidJob(inputs);

    await pressButton(user, "Recalculate the rest");

    await waitForResult();
  });

  it("stops before it recalculates everything", async () => {
    const user = await pressCalculateMidJob(inputs);

    await pressButton(user, "Recalculate everything");

    expect(await screen.findByText(problemTitle)).toBeOnTheScreen();
  });
});

it("shows no blocker in the editor while the remnants load", async () => {
  const storage = await createProjectStorage([SHORT_SHEET_INPUTS]);
  const { user } = await renderApp({ storage });
  await screen.findByText("Not calculated");
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.includes("remnant") ? new Promise(() => {}) : getItem(key);

  await user.press(screen.getByText(SHORT_SHEET_INPUTS.project.name));
  await advanceTime(100);

  expect(screen.queryByText("1 part does not fit")).not.toBeOnTheScreen();
});

it("recalculates everything after the shortage is confirmed", async () => {
  const user = await pressCalculateMidJob(ONE_SHEET_INPUTS);
  await pressButton(user, "Recalculate everything");

  await pressButton(user, "Calculate anyway");

  await waitForResult();
});
