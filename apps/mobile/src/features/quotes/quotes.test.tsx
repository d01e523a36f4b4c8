import { saveQuote } from "@sheetwright/core/quotes/quoteDrafts";
import { createAccount } from "@sheetwright/core/test/accountFactories";
import {
  createPart,
  createProject,
  createSheet,
  openRecordStore,
} from "@sheetwright/core/test/factories";
import { createQuoteContent } from "@sheetwright/core/test/quoteFactories";
import { fireEvent, screen } from "@testing-library/react-native";
import { printToFileAsync } from "expo-print";
import { updateWorkspaceSettings } from "@/records/workspaceSettings";
import {
  readSharedFile,
  setUpDeviceExporter,
} from "@/test/deviceExporterSteps";
import { pressButton } from "@/test/editorSteps";
import { renderApp } from "@/test/renderApp";
import { createStoredRun } from "@/test/resultSteps";
import {
  advanceTime,
  selectOption,
  suppressNextWarning,
} from "@/test/screenSteps";

const exporter = setUpDeviceExporter();

/** The default quote has one sheet at $50 and one hour at $30, with a 25% margin: $100. */
async function renderQuote({
  account,
  pricePerSheet = 50,
  savedCustomers = [],
} = {}) {
  const { storage, initialUrl, run } = await createStoredRun({
    project: createProject({ labourRate: 30, marginPct: 25 }),
    sheets: [createSheet({ pricePerSheet })],
  });
  const store = await openRecordStore(storage);
  for (const customer of savedCustomers) {
    await saveQuote(store, run.projectId, {
      quoteId: null,
      content: createQuoteContent({ runId: run.id, customer }),
    });
  }
  const quoteUrl = `${initialUrl}/quote`;
  const app = await renderApp({
    storage,
    account,
    initialUrl: quoteUrl,
    dependencies: { exporter },
  });
  return { ...app, quoteUrl };
}

async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

const findTotal = (text) => screen.findByLabelText(`Quote total: ${text}`);

async function sharePdf(user) {
  await pressButton(user, "Preview PDF");
  await pressButton(user, "Share PDF");
}

describe("pricing a quote", () => {
  it.each([
    ["Increase hours", "$118.75"],
    ["Decrease margin", "$96.00"],
  ])("updates the total on %s", async (buttonName, expectedTotal) => {
    const { user } = await renderQuote();

    await pressButton(user, buttonName);

    expect(await findTotal(`${expectedTotal}, draft`)).toBeOnTheScreen();
  });

  it("adds an extra line with the margin", async () => {
    const { user } = await renderQuote();

    await pressButton(user, "Add line");
    await enterText("Description", "Delivery");
    await enterText("Cost per item", "40");
    await pressButton(user, "Save");

    expect(await findTotal("$150.00, draft")).toBeOnTheScreen();
  });

  it("allows the PDF only once a missing price is entered", async () => {
    const { user } = await renderQuote({ pricePerSheet: null });
    expect(
      await screen.findByRole("button", { name: "Preview PDF" }),
    ).toBeDisabled();

    await pressButton(user, "Add price");
    await enterText("Cost per sheet", "0");
    await pressButton(user, "Save");

    expect(
      await screen.findByRole("button", { name: "Preview PDF" }),
    ).toBeEnabled();
  });

  it("warns that the run was priced in another currency", async () => {
    const { restartApp, quoteUrl, storage } = await renderQuote();
    await updateWorkspaceSettings(await openRecordStore(storage), {
      currency: "EUR",
    });

    await restartApp(quoteUrl);

    expect(
      await screen.findByText("Priced in USD, quoted in EUR"),
    ).toBeOnTheScreen();
  });

  it("starts with the tax rate from Account", async () => {
    const { restartApp, quoteUrl } = await renderQuote();
    const accountApp = await restartApp("/account");
    await pressButton(accountApp.user, /^Business details/);
    await enterText("Tax rate", "20");
    await pressButton(accountApp.user, "Save");
    await screen.findByText("Defaults");

    await accountApp.restartApp(quoteUrl);

    expect(await findTotal("$120.00, draft")).toBeOnTheScreen();
  });

  it("is refused, with the reason, for a run with unplaced parts", async () => {
    const { user, getPathname } = await renderApp(
      await createStoredRun({
        sheets: [createSheet({ lengthMm: 700, widthMm: 500, qty: 1 })],
        parts: [createPart({ qty: 3 })],
      }),
    );

    await pressButton(user, "Quote");

    expect(
      await screen.findByText(/^2 parts are not placed/),
    ).toBeOnTheScreen();
    expect(getPathname()).not.toMatch(/quote$/);
  });
});

describe("keeping a quote", () => {
  it("restores typed text after a restart", async () => {
    const { restartApp, quoteUrl } = await renderQuote();
    await enterText("Customer", "Anna Harlow");
    await screen.findByDisplayValue("Anna Harlow");

    await restartApp(quoteUrl);

    expect(await screen.findByDisplayValue("Anna Harlow")).toBeOnTheScreen();
  });

  it("saves it when the preview opens", async () => {
    const { user, restartApp, quoteUrl } = await renderQuote();
    await pressButton(user, "Preview PDF");
    await screen.findByLabelText("Quote PDF");

    await restartApp(quoteUrl);

    expect(await findTotal("$100.00, saved")).toBeOnTheScreen();
  });

  it.each(["Anna", "Tom"])(
    "reopens the saved quote for %s",
    async (customer) => {
      const { user } = await renderQuote({ savedCustomers: ["Anna", "Tom"] });

      await pressButton(user, "Quote options");
      await pressButton(user, /^Saved quotes/);
      await selectOption(user, new RegExp(`^${customer}`));

      expect(await screen.findByDisplayValue(customer)).toBeOnTheScreen();
    },
  );

  it("starts a new one after the last is deleted", async () => {
    const { user } = await renderQuote({ savedCustomers: ["Anna"] });

    await pressButton(user, "Quote options");
    await pressButton(user, "Delete quote");
    await pressButton(user, "Delete");

    expect(await findTotal("$100.00, draft")).toBeOnTheScreen();
  });
});

describe("the quote PDF", () => {
  it("is made offline from the HTML of the preview", async () => {
    const { user, setOnline } = await renderQuote();
    await setOnline(false);

    await sharePdf(user);

    expect(await readSharedFile()).toEqual({
      name: expect.stringMatching(/^Kitchen quote Q-\w{4}-\w{4}\.pdf$/),
      mimeType: "application/pdf",
      text: screen.getByLabelText("Quote PDF").props.source.html,
    });
  });

  it.each([
    ["Free", true, undefined],
    ["Pro", false, "pro_monthly"],
  ])("on %s has the watermark: %s", async (_plan, expected, productId) => {
    const { user } = await renderQuote({
      account: createAccount({ productId }),
    });

    await sharePdf(user);

    expect((await readSharedFile()).text.includes("Sheetwright Free")).toBe(
      expected,
    );
  });

  it("can be tried again after a failure", async () => {
    suppressNextWarning();
    printToFileAsync.mockRejectedValueOnce(
      new Error("No space left on device"),
    );
    const { user } = await renderQuote();
    await sharePdf(user);

    await pressButton(user, "Try again");

    expect((await readSharedFile()).mimeType).toBe("application/pdf");
  });
});

it("dates an open draft from the new day after midnight", async () => {
  await renderQuote();
  await findTotal("$100.00, draft");

  jest.setSystemTime(new Date(2030, 2, 1));
  await advanceTime(60_000);

  expect(screen.getByText("31 March 2030")).toBeOnTheScreen();
});
