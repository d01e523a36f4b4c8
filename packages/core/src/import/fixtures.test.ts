import { readdirSync } from "node:fs";
import { expect, it } from "vitest";
import { FIXTURES_URL, importContent, readFixture } from "./test/importSteps";

const EXPECTED_SUFFIX = ".expected.json";
const TOLERANCE_MM = 0.001;
const fileNames = readdirSync(FIXTURES_URL)
  .filter((name) => name.endsWith(EXPECTED_SUFFIX))
  .map((name) => name.replace(EXPECTED_SUFFIX, ""));

function matchLength(expectedMm) {
  return expect.toSatisfy(
    (actualMm) => Math.abs(actualMm - expectedMm) <= TOLERANCE_MM,
  );
}

it.each(fileNames)("imports %s with its detected settings", (fileName) => {
  const expected = JSON.parse(
    readFixture(fileName + EXPECTED_SUFFIX).toString(),
  );

  const { parts, issues } = importContent(
    readFixture(fileName),
    expected.projectUnit,
  );

  expect(parts).toMatchObject(
    expected.parts.map((part) => ({
      ...part,
      lengthMm: matchLength(part.lengthMm),
      widthMm: matchLength(part.widthMm),
    })),
  );
  expect(issues).toHaveLength(expected.skippedRowCount);
});
