import { buildUpdateChange } from "@sheetwright/core/records/changes";
import {
  getPartCollection,
  getSheetCollection,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import {
  createProjectInputs,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { createProjectStorage } from "@/test/createProjectStorage";
import { createTabs } from "@/test/createTabs";
import {
  enterNumber,
  pressButton,
  pressKeys,
  selectTab,
} from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { advanceTime } from "@/test/screenSteps";

it.each([
  ["Add part", "Parts", "Add part", "Add", getPartCollection],
  ["Edit part", "Parts", /^Part A,/, "Save", getPartCollection],
  ["Add sheet", "Sheets", "Add sheet", "Add", getSheetCollection],
  ["Edit sheet", "Sheets", /2440 × 1220/, "Save", getSheetCollection],
])(
  "keeps the unit of %s when the project's unit changes elsewhere",
  async (_, tabName, buttonName, submitKey, getCollection) => {
    const inputs = createProjectInputs();
    const storage = await createProjectStorage([inputs]);
    const { tabs, notifyTabs } = createTabs();
    const { user } = await renderApp({
      storage,
      initialUrl: `/projects/${inputs.project.id}`,
      dependencies: { tabs },
    });
    await selectTab(user, tabName);
    await pressButton(user, buttonName);
    await enterNumber(user, "Width", "310");
    await enterNumber(user, "Length", "720");

    const otherStore = await openRecordStore(storage);
    await otherStore.commitChanges([
      buildUpdateChange(PROJECTS, inputs.project, { unit: "cm" }),
    ]);
    await notifyTabs();
    await pressKeys(user, [submitKey]);
    await advanceTime(100);

    const store = await openRecordStore(storage);
    expect(
      await store.loadRecords(getCollection(inputs.project.id)),
    ).toContainEqual(expect.objectContaining({ lengthMm: 720, widthMm: 310 }));
  },
);
