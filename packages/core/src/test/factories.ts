import { randomUUID } from "node:crypto";
import { PROJECT_DEFAULTS } from "../projects/projectDefaults";
import type { ProjectInputs } from "../projects/projectInputs";
import type { Band } from "../records/band";
import { NO_BAND_EDGES, type Part, RECTANGLE_SHAPE_ID } from "../records/part";
import type { Project } from "../records/project";
import { RecordStore } from "../records/recordStore";
import type { StockSheet } from "../records/stockSheet";
import { DocumentStore } from "../storage/documentStore";
import type { KeyValueStore } from "../storage/keyValueStore";
import { createMemoryKeyValueStore } from "./memoryKeyValueStore";

export function createMetadata() {
  const timestamp = new Date().toISOString();
  return {
    id: randomUUID(),
    createdAt: timestamp,
    updatedAt: timestamp,
    createdBy: null,
    deletedAt: null,
  };
}

export function createProject(overrides: Partial<Project> = {}): Project {
  return {
    ...createMetadata(),
    name: "Kitchen",
    unit: "mm",
    ...PROJECT_DEFAULTS,
    ...overrides,
  };
}

export function createSheet(overrides: Partial<StockSheet> = {}): StockSheet {
  return {
    ...createMetadata(),
    material: "Birch",
    thicknessMm: 18,
    lengthMm: 2440,
    widthMm: 1220,
    kerfMm: 4,
    trimMm: 10,
    edgeTrimsMm: null,
    minBreakOffMm: 0,
    allowanceMm: 0,
    grain: "none",
    qty: null,
    pricePerSheet: 50,
    sortIndex: 0,
    ...overrides,
  };
}

export function createPart(overrides: Partial<Part> = {}): Part {
  return {
    ...createMetadata(),
    code: "A",
    name: "Shelf",
    groupName: "",
    material: "Birch",
    thicknessMm: 18,
    lengthMm: 600,
    widthMm: 400,
    isCutSize: false,
    qty: 4,
    shapeId: RECTANGLE_SHAPE_ID,
    shapeParams: {},
    grainLocked: false,
    rotationAllowed: true,
    grainSet: null,
    bandEdges: NO_BAND_EDGES,
    sortIndex: 0,
    ...overrides,
  };
}

export function createBand(overrides: Partial<Band> = {}): Band {
  return {
    ...createMetadata(),
    name: "Oak ABS",
    thicknessMm: 2,
    overhangMm: 50,
    pricePerM: 1.5,
    ...overrides,
  };
}

export function createProjectInputs(
  overrides: Partial<ProjectInputs> = {},
): ProjectInputs {
  return {
    project: createProject(),
    sheets: [createSheet()],
    parts: [createPart()],
    bands: [],
    ...overrides,
  };
}

/** Opens the guest's record store on `storage`. */
export function openRecordStore(
  storage: KeyValueStore = createMemoryKeyValueStore(),
): Promise<RecordStore> {
  return RecordStore.open({
    documents: new DocumentStore(storage),
    namespace: "guest",
    userId: null,
    createId: randomUUID,
  });
}
