import { readFileSync, statSync } from "node:fs";
import { runToCompletion } from "@sheetwright/core/documents/resumable";
import { describeRowIssue } from "@sheetwright/core/import/describeRow";
import { detectSettings } from "@sheetwright/core/import/detectSettings";
import {
  assertFileSize,
  IMPORT_FAILURES,
  ImportError,
} from "@sheetwright/core/import/importError";
import { listImportedParts } from "@sheetwright/core/import/importedParts";
import type { DecimalSeparator } from "@sheetwright/core/import/importSettings";
import { listNotices } from "@sheetwright/core/import/listNotices";
import { parseRows } from "@sheetwright/core/import/parseRows";
import { readWorkbook } from "@sheetwright/core/import/readWorkbook";
import {
  LENGTH_UNITS,
  type LengthUnit,
} from "@sheetwright/core/units/lengthUnit";
import { Command, Option } from "commander";

interface ImportOptions {
  unit: LengthUnit;
  decimalSeparator?: DecimalSeparator;
  encoding?: string;
}

const command: Command = new Command("import-parts")
  .description(
    "Prints the parts of a list as JSON. Skipped rows and warnings go to stderr.",
  )
  .argument("<file>", "path of a CSV, tab-separated or XLSX file")
  .addOption(
    new Option(
      "--unit <unit>",
      "the project's unit, for a file that shows none",
    )
      .choices(LENGTH_UNITS)
      .default("mm"),
  )
  .addOption(
    new Option(
      "--decimal-separator <character>",
      "overrides the detected separator",
    ).choices([".", ","]),
  )
  .option("--encoding <label>", "overrides the detected text encoding")
  .parse();

function printParts(filePath: string, options: ImportOptions): void {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) command.error(`${filePath} is not a file.`);
  assertFileSize(stats.size);

  const workbook = runToCompletion(
    readWorkbook(readFileSync(filePath), options.encoding),
  );
  const settings = detectSettings(workbook, options.unit);
  settings.decimalSeparator =
    options.decimalSeparator ?? settings.decimalSeparator;
  const rows = parseRows(workbook, settings);

  for (const { rowNumber, issue } of rows) {
    if (issue) console.error(describeRowIssue(rowNumber, issue));
  }
  for (const { kind, title, message, isBlocking } of listNotices(
    rows,
    settings,
  )) {
    const hint = kind === "ambiguousNumber" ? " Pass --decimal-separator." : "";
    if (isBlocking) command.error(`${title}\n${message}${hint}`);
    console.error(`${title}: ${message}`);
  }

  const parts = listImportedParts(rows).map(
    ({ name, lengthMm, widthMm, qty, material, grainLocked }) => ({
      name,
      lengthMm,
      widthMm,
      qty,
      material,
      grainLocked,
    }),
  );
  console.log(
    JSON.stringify({ parts, skippedRowCount: rows.length - parts.length }),
  );
}

try {
  printParts(command.args[0], command.opts<ImportOptions>());
} catch (error) {
  if (!(error instanceof ImportError)) throw error;
  const { title, message } = IMPORT_FAILURES[error.failure];
  command.error(`${title}. ${message}`);
}
