import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { createMetadata } from "../test/factories";
import {
  createCutMarks,
  createCuttingRun,
  createStripContent,
} from "../test/workshopFactories";
import { findLastOwnStep, findOpenStep, indexDoneCuts } from "./cutProgress";
import { buildCutSheets } from "./cutSheets";
import { findOwnOpenStep } from "./findOwnOpenStep";
import { getJobStatus, getRunStatus } from "./runStatus";
import {
  buildMarkChanges,
  buildSheetMarkChanges,
  buildUnmarkChanges,
} from "./workshopChanges";

const FIRST_STEP = { sheetIndex: 0, stepIndex: 0 };
const sheets = buildCutSheets(createStripContent({ sheetCount: 2 }));

describe("findOpenStep", () => {
  it("counts identical sheets one by one", () => {
    expect(findOpenStep(sheets, indexDoneCuts(createCutMarks(7)))).toEqual({
      sheetIndex: 1,
      stepIndex: 0,
    });
  });

  it("returns to a skipped cut before it leaves the sheet", () => {
    const doneCuts = indexDoneCuts(createCutMarks(7).slice(1));

    expect(
      findOpenStep(sheets, doneCuts, { sheetIndex: 0, stepIndex: 6 }),
    ).toEqual(FIRST_STEP);
  });

  it("returns to a skipped sheet after the last one", () => {
    const doneCuts = indexDoneCuts(createCutMarks(7, { sheetIndex: 1 }));

    expect(
      findOpenStep(sheets, doneCuts, { sheetIndex: 1, stepIndex: 6 }),
    ).toEqual(FIRST_STEP);
  });
});

describe("findOwnOpenStep", () => {
  it.each([
    ["skips a teammate's sheet", "tom", 3, { sheetIndex: 2, stepIndex: 0 }],
    [
      "joins a teammate's last sheet",
      "tom",
      2,
      { sheetIndex: 1, stepIndex: 2 },
    ],
    ["resumes the user's sheet", "maya", 3, { sheetIndex: 1, stepIndex: 2 }],
  ])("%s after a finished one", (_, createdBy, sheetCount, expectedStep) => {
    const run = createCuttingRun({
      content: createStripContent({ sheetCount }),
      marks: [
        ...createCutMarks(7, { createdBy: "maya" }),
        ...createCutMarks(2, { createdBy, sheetIndex: 1 }),
      ],
    });

    expect(findOwnOpenStep(run, "maya", FIRST_STEP)).toEqual(expectedStep);
  });
});

describe("buildSheetMarkChanges", () => {
  it("marks only the open cuts", () => {
    const run = createCuttingRun({ marks: createCutMarks(4) });

    const changes = buildSheetMarkChanges(run, run.sheets[0], randomUUID);

    expect(
      changes.flatMap(({ changedValues }) => changedValues.cutOrder ?? []),
    ).toEqual([5, 6, 7]);
  });
});

describe("findLastOwnStep", () => {
  it("skips a teammate's later marks", () => {
    const marks = [
      ...createCutMarks(2, { createdBy: "maya" }),
      ...createCutMarks(5, { createdBy: "tom" }),
    ];

    expect(findLastOwnStep(sheets, marks, "maya")).toEqual({
      sheetIndex: 0,
      stepIndex: 1,
    });
  });

  it("ignores a mark that names no cut of the run", () => {
    expect(
      findLastOwnStep(sheets, createCutMarks(1, { sheetIndex: 9 }), null),
    ).toBeUndefined();
  });
});

describe("getRunStatus", () => {
  const progress = { ...createMetadata(), cutCount: 2, doneCutCount: 2 };
  const deletedAt = new Date().toISOString();

  it.each([
    ["never started", undefined, undefined, "draft"],
    ["cancelled", { ...progress, deletedAt }, undefined, "draft"],
    ["done by the server's count", progress, undefined, "completed"],
    [
      "done on this device",
      { ...progress, doneCutCount: 0 },
      createCutMarks(2),
      "completed",
    ],
    [
      "undone on this device",
      progress,
      createCutMarks(2, { deletedAt }),
      "in_workshop",
    ],
    [
      "marked twice at one cut",
      progress,
      createCutMarks(2, { cutOrder: 1 }),
      "in_workshop",
    ],
  ])(
    "derives the status of a run that is %s",
    (_, record, marks, expectedStatus) => {
      expect(getRunStatus(record, marks)).toBe(expectedStatus);
    },
  );
});

describe("getJobStatus", () => {
  it.each([
    ["completed", "in_workshop", "in_workshop"],
    ["draft", "completed", "in_workshop"],
    ["completed", "draft", "completed"],
    ["completed", "completed", "completed"],
  ])(
    "of a latest run that is %s and a linked one that is %s is %s",
    (latestStatus, linkedStatus, expectedStatus) => {
      expect(getJobStatus([latestStatus, linkedStatus])).toBe(expectedStatus);
    },
  );
});

describe("the changes of a step", () => {
  it("mark every cut of a nested step", () => {
    const run = createCuttingRun({
      content: createStripContent({ cutType: "nested" }),
    });

    const changes = buildMarkChanges(run, FIRST_STEP, randomUUID);

    expect(
      changes.flatMap(({ changedValues }) => changedValues.cutOrder ?? []),
    ).toEqual([1, 2, 3, 4]);
  });

  it("undo every member's mark of that cut", () => {
    const marks = [
      ...createCutMarks(1, { createdBy: "maya" }),
      ...createCutMarks(2, { createdBy: "tom" }),
    ];

    const changes = buildUnmarkChanges(
      createCuttingRun({ marks }),
      FIRST_STEP,
      new Date(),
    );

    expect(changes.map(({ entityId }) => entityId)).toEqual([
      marks[0].id,
      marks[1].id,
    ]);
  });
});
