import { randomUUID } from "node:crypto";
import type { ProjectInputs } from "../projects/projectInputs";
import { createExtraLine } from "../quotes/quoteForms";
import { buildQuoteSource } from "../quotes/quoteSource";
import type { QuoteContent, QuoteLine } from "../records/quote";
import type { RunSnapshot } from "../records/runContent";
import { computeRunFigures } from "../runs/runFigures";
import { createProject } from "./factories";
import { createRunContent } from "./runFactories";

/** Also returns the `figures` that Result shows. */
export function createQuoteSource(
  inputs: Partial<ProjectInputs> = {},
  snapshotOverrides: Partial<RunSnapshot> = {},
) {
  const content = createRunContent(inputs, snapshotOverrides);
  return {
    ...buildQuoteSource(
      inputs.project ?? createProject(),
      randomUUID(),
      content,
    ),
    figures: computeRunFigures(content),
  };
}

export function createQuoteLine(overrides: Partial<QuoteLine> = {}): QuoteLine {
  return {
    ...createExtraLine(randomUUID()),
    label: "Delivery",
    unitCostMinor: 4_000,
    ...overrides,
  };
}

export function createQuoteContent(
  overrides: Partial<QuoteContent> = {},
): QuoteContent {
  return {
    runId: randomUUID(),
    number: "Q-14",
    customer: "Anna Harlow",
    validityDayCount: 30,
    notes: "",
    currency: "USD",
    materialBasis: "sheets",
    lines: [createQuoteLine()],
    marginPct: 25,
    taxName: "",
    taxPct: null,
    ...overrides,
  };
}
