import { formatPartCode } from "@sheetwright/core/projects/partCode";
import type { ProjectInputs } from "@sheetwright/core/projects/projectInputs";
import { SAMPLE_KITCHEN } from "@sheetwright/core/projects/sampleKitchen";
import type { StockSheetValues } from "@sheetwright/core/records/stockSheet";
import {
  createPart,
  createProject,
  createSheet,
} from "@sheetwright/core/test/factories";

type PartRow = [name: string, lengthMm: number, widthMm: number, qty: number];

export function createKitchen(): ProjectInputs {
  const { project, sheets, parts } = SAMPLE_KITCHEN;
  return {
    project: createProject({
      ...project,
      name: "Harlow kitchen",
      isSample: false,
    }),
    sheets: sheets.map((sheet) => createSheet({ ...sheet, qty: null })),
    parts: parts.map((part) => createPart(part)),
    bands: [],
  };
}

function createSingleMaterialProject(
  projectName: string,
  sheetValues: Partial<StockSheetValues>,
  partRows: PartRow[],
): ProjectInputs {
  const sheet = createSheet(sheetValues);
  const { material, thicknessMm } = sheet;
  const parts = partRows.map(([name, lengthMm, widthMm, qty], sortIndex) =>
    createPart({
      code: formatPartCode(sortIndex),
      name,
      material,
      thicknessMm,
      lengthMm,
      widthMm,
      qty,
      sortIndex,
    }),
  );
  return {
    project: createProject({ name: projectName, marginPct: 25 }),
    sheets: [sheet],
    parts,
    bands: [],
  };
}

export function createTeamProjects(): ProjectInputs[] {
  return [
    createSingleMaterialProject(
      "Greenhouse panes",
      {
        material: "Float glass",
        thicknessMm: 4,
        lengthMm: 3210,
        widthMm: 2250,
        kerfMm: 0,
        trimMm: 15,
        pricePerSheet: 118,
      },
      [
        ["Roof pane", 1420, 610, 8],
        ["Wall pane", 1220, 610, 6],
        ["Vent", 610, 457, 4],
      ],
    ),
    createSingleMaterialProject(
      "Library shelving",
      { material: "Birch ply", kerfMm: 3, pricePerSheet: 72 },
      [
        ["Upright", 2100, 300, 6],
        ["Shelf", 764, 290, 15],
        ["Top and bottom", 800, 300, 6],
        ["Kick board", 764, 80, 3],
      ],
    ),
    createKitchen(),
  ];
}
