import { sortDescending, sumBy } from "@sheetwright/solver/collections";
import Papa from "papaparse";
import { ImportError } from "../importError";
import { MAX_COLUMN_COUNT } from "../limits";
import { isNumericCell } from "../rows/parseNumberCell";
import {
  cleanCellText,
  exceedsRowLimit,
  hasContent,
  type WorksheetRow,
} from "../workbook";

/** In order of preference: a comma also occurs inside numbers and names. */
const DELIMITERS = ["\t", ";", "|", ","];
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_CHARACTER_COUNT = 20_000;
/** Excel's delimiter hint, which is not a row. */
const HINT_LINE_PATTERN = /^"?sep=.*\n/i;
/** A quotation mark opens a cell only directly after the delimiter. */
const PADDED_QUOTE_PATTERN = /([,;]) +(?="[^"]|""[,;\n])/g;
/** Binary data, or the start of a PDF, RTF, XML, HTML or JSON document. */
const OTHER_FORMAT_PATTERN = /\0|^\s*(%PDF|<[?!a-z]|\{|\[\s*[{[])/i;

/** Counts the rows that `delimiter` splits. A row that then has two numbers counts three times. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, {
    delimiter,
    preview: SAMPLE_ROW_COUNT,
  });
  return sumBy(
    data.filter((cells) => cells.length > 1),
    (cells) =>
      cells.map(cleanCellText).filter(isNumericCell).length >= 2 ? 3 : 1,
  );
}

/** Returns the non-blank rows of CSV or tab-separated text. Every cell stays text. */
export function readDelimitedText(text: string): WorksheetRow[] {
  const content = text
    .replace(/\r\n?/g, "\n")
    .replace(HINT_LINE_PATTERN, "")
    .replace(PADDED_QUOTE_PATTERN, "$1");
  const sample = content.slice(0, SAMPLE_CHARACTER_COUNT);
  if (OTHER_FORMAT_PATTERN.test(sample))
    throw new ImportError("notSpreadsheet");

  const [delimiter] = sortDescending(DELIMITERS, (candidate) =>
    scoreDelimiter(sample, candidate),
  );
  const rows: WorksheetRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(content, {
    delimiter,
    newline: "\n",
    step({ data, errors }) {
      if (errors.length > 0 && data.some((cell) => cell.includes("\n"))) {
        throw new ImportError("unbalancedQuotes", { cause: errors[0] });
      }
      rowNumber += 1;
      const cells = data.slice(0, MAX_COLUMN_COUNT).map(cleanCellText);
      if (hasContent(cells)) rows.push({ rowNumber, cells });
      if (exceedsRowLimit(rows)) throw new ImportError("tooManyRows");
    },
  });
  return rows;
}
