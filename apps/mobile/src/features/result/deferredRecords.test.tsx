import {
  buildCreateChange,
  buildDeleteChange,
} from "@sheetwright/core/records/changes";
import { REMNANTS } from "@sheetwright/core/records/collections";
import { openRecordStore } from "@sheetwright/core/test/factories";
import {
  createRemnant,
  createRemnantContent,
} from "@sheetwright/core/test/workshopFactories";
import { screen } from "@testing-library/react-native";
import React from "react";
import { createTabs } from "@/test/createTabs";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun, waitForResult } from "@/test/resultSteps";

const NOTICE = "This remnant was deleted";

/** Keeps a deferred `CuttingRun` at its first value, as on a busy phone. `act` would flush it at once. */
function stallDeferredRun() {
  const { useDeferredValue } = React;
  let firstRun = null;
  jest.spyOn(React, "useDeferredValue").mockImplementation((value) => {
    const deferredValue = useDeferredValue(value);
    if (!deferredValue?.remnantsById) return deferredValue;
    firstRun ??= deferredValue;
    return firstRun;
  });
}

/** Opens the Result of a run on a remnant, which `deleteRemnant` deletes in another tab. */
async function renderStalledResult() {
  stallDeferredRun();
  const remnant = createRemnant();
  const options = await createStoredRun(
    {},
    { content: createRemnantContent(remnant) },
  );
  const store = await openRecordStore(options.storage);
  await store.commitChanges([buildCreateChange(REMNANTS, remnant.id, remnant)]);
  const { tabs, notifyTabs } = createTabs();
  const { user } = await renderApp({ ...options, dependencies: { tabs } });
  await waitForResult();

  async function deleteRemnant() {
    await store.commitChanges([
      buildDeleteChange(REMNANTS, remnant, new Date()),
    ]);
    await notifyTabs();
  }

  return { user, deleteRemnant };
}

afterEach(() => jest.restoreAllMocks());

describe("a change of a run's remnants", () => {
  it("reaches a focused Result without a deferred render", async () => {
    const { deleteRemnant } = await renderStalledResult();

    await deleteRemnant();

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });

  it("waits for the deferred render while Result is covered", async () => {
    const { user, deleteRemnant } = await renderStalledResult();
    await pressButton(user, "Compare");

    await deleteRemnant();

    expect(
      screen.queryByText(NOTICE, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it("reaches Result as soon as it is uncovered", async () => {
    const { user, deleteRemnant } = await renderStalledResult();
    await pressButton(user, "Compare");
    await deleteRemnant();

    await pressButton(user, "Back");

    expect(screen.getByText(NOTICE)).toBeOnTheScreen();
  });
});
