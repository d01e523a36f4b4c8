import { buildDxfFile } from "@sheetwright/core/exports/dxf/dxfFile";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import { createGridContent } from "@sheetwright/core/test/exportFactories";
import { createPart, createSheet } from "@sheetwright/core/test/factories";
import { screen, waitFor } from "@testing-library/react-native";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import {
  readSharedFile,
  setUpDeviceExporter,
} from "@/test/deviceExporterSteps";
import { pressButton, selectRowOption } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun } from "@/test/resultSteps";
import {
  advanceTime,
  selectOption,
  suppressNextWarning,
} from "@/test/screenSteps";

jest.mock("@sheetwright/core/exports/dxf/dxfFile", () => ({
  buildDxfFile: jest.fn(
    jest.requireActual("@sheetwright/core/exports/dxf/dxfFile").buildDxfFile,
  ),
}));

const SLOW_STEP_COUNT = 2_000;

const deviceExporter = setUpDeviceExporter();

/** Each step fills a slice, and the fake timers start one slice per millisecond. */
function* buildFileSlowly() {
  for (let index = 0; index < SLOW_STEP_COUNT; index++) {
    jest.setSystemTime(Date.now() + 100);
    yield 0.5;
  }
  return { name: "Kitchen.dxf", format: "dxf", bytes: new Uint8Array() };
}

async function openExportSheet(options = {}, inputOverrides = {}) {
  const app = await renderApp({
    ...(await createStoredRun(inputOverrides)),
    dependencies: { exporter: deviceExporter },
    ...options,
  });
  await pressButton(app.user, "Export");
  return app;
}

describe("the cutting report", () => {
  it("has the watermark on Free", async () => {
    const { user } = await openExportSheet({ account: createAccount() });

    await pressButton(user, /^Cutting report/);

    expect((await readSharedFile()).text).toContain("Sheetwright Free");
  });

  it("has no watermark on Pro", async () => {
    const { user } = await openExportSheet({
      account: createAccount({ productId: "pro_monthly" }),
    });

    await pressButton(user, /^Cutting report/);

    const { text } = await readSharedFile();
    expect(text).toContain("Shopping list");
    expect(text).not.toContain("Sheetwright Free");
  });

  it("is shared offline as a named PDF with embedded fonts", async () => {
    const { user, setOnline } = await openExportSheet();
    await setOnline(false);

    await pressButton(user, /^Cutting report/);

    expect(await readSharedFile()).toEqual({
      name: expect.stringMatching(/^Kitchen \w{4} cutting report\.pdf$/),
      mimeType: "application/pdf",
      text: expect.stringContaining(`data:font/ttf;base64,${btoa("font")}`),
    });
  });

  it("offers no volumes for a short job", async () => {
    await openExportSheet();

    await screen.findByRole("button", { name: /^Cutting report/ });
    expect(screen.queryByText("Report sheets")).not.toBeOnTheScreen();
  });

  it("prints on the paper that Account selects", async () => {
    const { storage, initialUrl } = await createStoredRun();
    const app = await renderApp({
      storage,
      initialUrl: "/account",
      dependencies: { exporter: deviceExporter },
    });
    await pressButton(app.user, /^Paper/);
    await selectOption(app.user, /^A4/);
    const { user } = await app.restartApp(initialUrl);

    await pressButton(user, "Export");
    await pressButton(user, "Print report");

    await waitFor(() =>
      expect(printAsync).toHaveBeenCalledWith(
        expect.objectContaining({ width: 595, height: 842 }),
      ),
    );
  });

  it("reports no error when the print dialog is cancelled", async () => {
    printAsync.mockRejectedValueOnce({ code: "ERR_PRINT_INCOMPLETE" });
    const { user } = await openExportSheet();

    await pressButton(user, "Print report");

    await waitFor(() => expect(printAsync).toHaveBeenCalled());
    await screen.findByRole("button", { name: "Print report" });
    expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
  });
});

describe("a cutting report in two volumes", () => {
  async function selectSecondVolume() {
    const content = createGridContent(17, 15, 10);
    const app = await openExportSheet(await createStoredRun({}, { content }));
    await selectRowOption(app.user, /^Report sheets/, "15–17 of 17");
    return app;
  }

  it("shares the selected volume", async () => {
    const { user } = await selectSecondVolume();

    await pressButton(user, /^Cutting report/);

    expect(await readSharedFile()).toMatchObject({
      name: expect.stringMatching(/cutting report 2 of 2\.pdf$/),
      text: expect.stringContaining("Sheet 17 of 17"),
    });
  });

  it("prints the selected volume", async () => {
    const { user } = await selectSecondVolume();

    await pressButton(user, "Print report");

    await waitFor(() => expect(printAsync).toHaveBeenCalled());
    expect(printAsync.mock.lastCall[0].html).toContain("Volume 2 of 2");
  });
});

describe("the export sheet", () => {
  it.each([
    ["CNC drawing", "image/vnd.dxf", "LWPOLYLINE"],
    ["Part list", "text/csv", "A,Shelf,,600,400"],
  ])("shares the %s", async (title, mimeType, expectedText) => {
    const { user } = await openExportSheet();

    await pressButton(user, new RegExp(`^${title}`));

    expect(await readSharedFile()).toMatchObject({
      mimeType,
      text: expect.stringContaining(expectedText),
    });
  });

  it("ignores a second export while one is running", async () => {
    shareAsync.mockReturnValueOnce(new Promise(() => undefined));
    const { user } = await openExportSheet();
    await pressButton(user, /^Part list/);
    await screen.findByText("Preparing…");

    await pressButton(user, /^CNC drawing/);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  it("shows the progress of a long export", async () => {
    const { user } = await openExportSheet();
    buildDxfFile.mockImplementationOnce(buildFileSlowly);

    await pressButton(user, /^CNC drawing/);

    expect(await screen.findByText("Preparing… 50%")).toBeOnTheScreen();
  });

  it("cancels a long export when it closes", async () => {
    const { user } = await openExportSheet();
    buildDxfFile.mockImplementationOnce(buildFileSlowly);
    await pressButton(user, /^CNC drawing/);

    await pressButton(user, "Dismiss");
    await advanceTime(2 * SLOW_STEP_COUNT);

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it("repeats a failed export", async () => {
    suppressNextWarning();
    printToFileAsync.mockRejectedValueOnce(
      new Error("No space left on device"),
    );
    const { user } = await openExportSheet();
    await pressButton(user, /^Cutting report/);

    await pressButton(user, "Try again");

    expect((await readSharedFile()).mimeType).toBe("application/pdf");
  });

  it("warns about parts that are not placed", async () => {
    await openExportSheet(
      {},
      {
        sheets: [createSheet({ lengthMm: 700, widthMm: 500, qty: 1 })],
        parts: [createPart({ qty: 3 })],
      },
    );

    expect(await screen.findByText("2 parts not placed")).toBeOnTheScreen();
  });
});
