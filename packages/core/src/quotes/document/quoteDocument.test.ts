import { sumBy } from "@sheetwright/solver/collections";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { renderDocumentHtml, renderPages } from "../../documents/printDocument";
import { runToCompletion } from "../../documents/resumable";
import { listTexts, NAMES_TO_ESCAPE } from "../../test/exportFactories";
import {
  createQuoteContent,
  createQuoteLine,
  createQuoteSource,
} from "../../test/quoteFactories";
import { buildCustomerQuote } from "../customerQuote";
import { buildQuoteDocument } from "./quoteDocument";

const SOURCE = createQuoteSource();

function createCustomerQuote(overrides, businessName = "Oakline Joinery") {
  const quote = { ...createQuoteContent(overrides), issuedOn: "2027-01-08" };
  return buildCustomerQuote(quote, SOURCE, {
    businessName,
    contactDetails: "",
  });
}

const buildDocument = (...args) =>
  runToCompletion(
    buildQuoteDocument(createCustomerQuote(...args), {
      paperSize: "a4",
      hasWatermark: false,
    }),
  );
const listPrintedTexts = (overrides) =>
  listTexts(buildDocument(overrides).pages.flat());
const parseMinorUnits = (text) => Number(text.replace(/\D/g, ""));

/** Returns the figures that follow each line's label in `texts`. */
function readLines(texts) {
  return texts.flatMap((text, index) =>
    text === "Delivery"
      ? {
          qty: Number(texts[index + 1].replaceAll(",", "")),
          unitPrice: parseMinorUnits(texts[index + 2]),
          amount: parseMinorUnits(texts[index + 3]),
        }
      : [],
  );
}

function readSum(texts, label) {
  const index = texts.findIndex((text) => text.startsWith(label));
  return index === -1 ? 0 : parseMinorUnits(texts[index + 1]);
}

describe.each(["USD", "JPY", "KWD"])("a quote in %s", (currency) => {
  const createDecimalArbitrary = (max) =>
    fc.nat(max * 100).map((hundredths) => hundredths / 100);
  const lineArbitrary = fc.record({
    qty: createDecimalArbitrary(2_000),
    unitCostMinor: fc.nat(1_000_000),
  });
  const textsArbitrary = fc
    .record({
      lines: fc.array(lineArbitrary.map(createQuoteLine), { maxLength: 8 }),
      marginPct: createDecimalArbitrary(1_000),
      taxPct: fc.option(createDecimalArbitrary(100)),
    })
    .map((values) => listPrintedTexts({ ...values, currency }));

  it("prints a total that is the sum of the printed lines and tax", () => {
    fc.assert(
      fc.property(textsArbitrary, (texts) => {
        expect(
          sumBy(readLines(texts), ({ amount }) => amount) +
            readSum(texts, "Tax"),
        ).toBe(readSum(texts, "Total"));
      }),
    );
  });

  it("prints amounts that are the rounded product of quantity and unit price", () => {
    fc.assert(
      fc.property(textsArbitrary, (texts) =>
        readLines(texts).every(
          ({ qty, unitPrice, amount }) =>
            Math.round((Math.round(qty * 100) * unitPrice) / 100) === amount,
        ),
      ),
    );
  });
});

describe("the quote PDF", () => {
  const secretQuote = {
    lines: [createQuoteLine({ qty: 3, unitCostMinor: 7_319 })],
    marginPct: 37.7,
  };

  it.each([
    ["unit cost", "73.19"],
    ["cost", "219.57"],
    ["margin rate", "37.7"],
    ["margin", "82.77"],
  ])("does not print the %s", (_name, sentinel) => {
    expect(listPrintedTexts(secretQuote).join(" ")).not.toContain(sentinel);
  });

  it("is built from an input without costs or margin", () => {
    expect(JSON.stringify(createCustomerQuote(secretQuote))).not.toMatch(
      /cost|margin|pricePer/i,
    );
  });

  it("prints the last day of validity", () => {
    expect(listPrintedTexts({ validityDayCount: 30 })).toContain(
      "7 February 2027",
    );
  });

  it("omits labour that is not charged", () => {
    const lines = [
      createQuoteLine({ kind: "labour", label: "Labour", unitCostMinor: 0 }),
    ];

    expect(listPrintedTexts({ lines })).not.toContain("Labour");
  });

  it("continues 100 lines over several pages", () => {
    const { pages, pageSize } = buildDocument({
      lines: Array.from({ length: 100 }, () => createQuoteLine()),
    });

    const visibleLabels = pages
      .flat()
      .filter(({ text, y }) => text === "Delivery" && y < pageSize.height);

    expect(visibleLabels).toHaveLength(100);
  });

  it.each(NAMES_TO_ESCAPE)("prints %j without adding an element", (name) => {
    const document = buildDocument(
      {
        customer: name,
        number: name,
        notes: name,
        taxName: name,
        taxPct: 5,
        lines: [createQuoteLine({ label: name, detail: name })],
      },
      name,
    );
    const listTagNames = (printed) =>
      new Set(
        renderDocumentHtml(runToCompletion(renderPages(printed)), []).match(
          /<\w+/g,
        ),
      );

    expect(listTexts(document.pages[0])).toContain(name.replace("\n", " "));
    expect(listTagNames(document)).toEqual(listTagNames(buildDocument({})));
  });
});
