import { createJob, createJobPart } from "@sheetwright/solver/test/factories";
import { describe, expect, it } from "vitest";
import { runScript, writeTemporaryFiles } from "./test/runScript";

function solveFile(content, ...options) {
  const directory = writeTemporaryFiles({ "job.json": content });
  return runScript("solve", [
    `${directory}/job.json`,
    "--time-limit-ms",
    "50",
    ...options,
  ]);
}

const JOB_JSON = JSON.stringify(createJob());

describe("npm run solve", () => {
  it("prints only the result as JSON", () => {
    expect(JSON.parse(solveFile(JOB_JSON).stdout)).toEqual({
      layouts: [
        {
          stockSheetId: "s1",
          remnantId: null,
          placements: [0, 1, 2, 3].map((instance) =>
            expect.objectContaining({ partId: "p1", instance }),
          ),
          cuts: expect.any(Array),
          offcuts: expect.any(Array),
          yieldPct: expect.closeTo(32.25),
          cutLengthMm: expect.any(Number),
        },
      ],
      unplacedParts: [],
      elapsedMs: expect.any(Number),
      stopReason: expect.any(String),
    });
  });

  it("lets --cut-type override the job's cut type", () => {
    const { layouts } = JSON.parse(
      solveFile(JOB_JSON, "--cut-type", "nested").stdout,
    );
    expect(new Set(layouts[0].cuts.map(({ stage }) => stage))).toEqual(
      new Set([1]),
    );
  });

  it.each([
    [
      "an invalid field",
      [JSON.stringify(createJob({ parts: [createJobPart({ qty: 0 })] }))],
      "parts[0].qty",
    ],
    ["malformed JSON", ["{"], "SyntaxError"],
    ["an unknown cut type", [JOB_JSON, "--cut-type", "laser"], "--cut-type"],
    ["a fractional seed", [JOB_JSON, "--seed", "1.5"], "--seed"],
  ])(
    "exits with code 1 and a message for %s",
    (_description, solveArguments, expectedText) => {
      expect(solveFile(...solveArguments)).toMatchObject({
        status: 1,
        stdout: "",
        stderr: expect.stringContaining(expectedText),
      });
    },
  );
});
