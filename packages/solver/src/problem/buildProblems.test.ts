import { describe, expect, it } from "vitest";
import {
  createJob,
  createJobPart,
  createJobRemnant,
  createJobSheet,
} from "../test/factories";
import { buildProblems } from "./buildProblems";

describe("buildProblems", () => {
  it("returns one problem per material key", () => {
    const job = createJob({
      sheets: [createJobSheet(), createJobSheet({ id: "s2", thicknessMm: 6 })],
      parts: [createJobPart(), createJobPart({ id: "p2", thicknessMm: 6 })],
    });
    expect(buildProblems(job)).toHaveLength(2);
  });

  it.each([
    [true, [8]],
    [false, [4, 4]],
  ])(
    "gives transposed parts with rotationAllowed %s the demands %j",
    (rotationAllowed, expected) => {
      const parts = [
        createJobPart({ rotationAllowed }),
        createJobPart({
          id: "p2",
          lengthMm: 400,
          widthMm: 600,
          rotationAllowed,
        }),
      ];
      const [{ partTypes }] = buildProblems(createJob({ parts }));
      expect(partTypes.map(({ demand }) => demand)).toEqual(expected);
    },
  );

  it("omits stock that fits no part", () => {
    const [{ stockTypes }] = buildProblems(
      createJob({ remnants: [createJobRemnant({ lengthMm: 200 })] }),
    );
    expect(stockTypes).toMatchObject([{ isRemnant: false }]);
  });
});
