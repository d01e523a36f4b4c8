import { createSetMembers } from "@sheetwright/solver/test/factories";
import { formatPartCode } from "../projects/partCode";
import type { Part } from "../records/part";
import { createPart } from "./factories";

const FRONT_LENGTHS_MM = [140, 280, 300];

/** Returns the drawer fronts A, B and C, each 596 mm wide. `overrides` are by index. */
export function createFronts(...overrides: Partial<Part>[]): Part[] {
  return FRONT_LENGTHS_MM.map((lengthMm, index) =>
    createPart({
      code: formatPartCode(index),
      name: "Front",
      lengthMm,
      widthMm: 596,
      qty: 1,
      sortIndex: index,
      ...overrides[index],
    }),
  );
}

/** Like `createFronts`, as one set along the grain. */
export function createFrontSet(...overrides: Partial<Part>[]): Part[] {
  return createSetMembers(createFronts(...overrides));
}
