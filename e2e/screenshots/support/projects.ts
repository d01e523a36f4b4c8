import { formatPartCode } from "@sheetwright/core/projects/partCode";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import {
  createPart,
  createProject,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";

const MM_PER_INCH = 25.4;

/** Returns a project with 60-character names and inch fractions that needs over 200 sheets. */
export function createLargeProject(): ProjectInputs {
  const stock = {
    material: "Prefinished rift-sawn white oak veneer on a poplar core, A-1",
    thicknessMm: 18.25625,
  };
  const partRows = [
    [
      "Wardrobe side with concealed hinge recess, left-hand, room B",
      83.9375,
      23.3125,
      360,
    ],
    ["Adjustable shelf", 35.6875, 12.375, 150],
    ["Drawer front", 17.859375, 7.53125, 120],
  ] as const;
  return createProjectInputs({
    project: createProject({
      name: "Grand Harbour Hotel guest room wardrobes, floors two to nine",
      unit: "in",
      labourRate: 65,
      marginPct: 25,
    }),
    sheets: [
      createSheet({
        ...stock,
        lengthMm: 2438.4,
        widthMm: 1219.2,
        kerfMm: 3.175,
        trimMm: 6.35,
        grain: "length",
        pricePerSheet: 189.5,
      }),
    ],
    parts: partRows.map(([name, lengthIn, widthIn, qty], sortIndex) =>
      createPart({
        ...stock,
        code: formatPartCode(sortIndex),
        name,
        lengthMm: lengthIn * MM_PER_INCH,
        widthMm: widthIn * MM_PER_INCH,
        qty,
        sortIndex,
      }),
    ),
  });
}

/** Returns a project with so many different sizes that its search takes several seconds. */
export function createSlowProject(
  sheetQty: number | null = null,
): ProjectInputs {
  return createProjectInputs({
    sheets: [createSheet({ qty: sheetQty })],
    parts: Array.from({ length: 1_000 }, (_, sortIndex) =>
      createPart({
        code: formatPartCode(sortIndex),
        lengthMm: 300 + ((sortIndex * 137) % 1100),
        widthMm: 200 + ((sortIndex * 89) % 600),
        qty: 1,
        sortIndex,
      }),
    ),
  });
}
