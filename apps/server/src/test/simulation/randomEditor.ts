import { randomUUID } from "node:crypto";
import { buildProjectChanges } from "@sheetwright/core/projects/projectChanges";
import {
  buildCreateChange,
  buildDeleteChange,
  buildRestoreChange,
  buildUpdateChange,
} from "@sheetwright/core/records/changes";
import {
  getCutMarkCollection,
  getPartCollection,
  getRunCollection,
  MATERIALS,
  PROJECTS,
} from "@sheetwright/core/records/collections";
import type {
  Collection,
  EntityRecord,
} from "@sheetwright/core/records/entities";
import type { RecordChange } from "@sheetwright/core/records/operation";
import type { RecordStore } from "@sheetwright/core/records/recordStore";
import { saveRun } from "@sheetwright/core/runs/saveRun";
import { StorageError } from "@sheetwright/core/storage/storageError";
import {
  createPart,
  createProjectInputs,
  createSheet,
} from "@sheetwright/core/test/factories";
import { createUnsavedRun } from "@sheetwright/core/test/runFactories";
import type { Random } from "@sheetwright/solver/search/random";

const RUN = createUnsavedRun();
/** Enough for the outbox entry and the collection to be stored in chunks. */
const IMPORTED_PART_COUNT = 400;

function buildDeletionToggle(collection: Collection, record: EntityRecord) {
  return record.deletedAt
    ? buildRestoreChange(collection, record.id)
    : buildDeleteChange(collection, record, new Date());
}

/** Makes random edits. Each writes a value that no other edit writes, so that a lost edit can be detected. */
export class RandomEditor {
  /** The changes that a device has confirmed to its user. */
  readonly confirmedChanges: RecordChange[] = [];
  private readonly random: Random;
  private lastValue = 1_000;

  constructor(random: Random) {
    this.random = random;
  }

  async makeEdit(store: RecordStore) {
    try {
      const projects = await store.loadRecords(PROJECTS);
      if (projects.length > 0 && this.random.sampleBoolean(0.1)) {
        await this.calculateRun(store, this.random.sampleItem(projects).id);
        return;
      }
      const changes = await this.sampleChanges(store);
      await store.commitChanges(changes);
      this.confirmedChanges.push(...changes);
    } catch (error) {
      // A killed app confirms nothing.
      if (!(error instanceof StorageError && error.failure === "write"))
        throw error;
    }
  }

  private async calculateRun(store: RecordStore, projectId: string) {
    const id = randomUUID();
    await saveRun(store, { ...RUN, id, projectId });
    this.confirmedChanges.push({
      ...getRunCollection(projectId),
      entityId: id,
      previousValues: null,
      changedValues: {},
    });
  }

  private async sampleChanges(store: RecordStore): Promise<RecordChange[]> {
    const { random } = this;
    const value = ++this.lastValue;
    const project = random.sampleItem(await store.loadRecords(PROJECTS));
    if (!project || random.sampleBoolean(0.03)) {
      return buildProjectChanges(
        randomUUID(),
        createProjectInputs(),
        randomUUID,
      );
    }

    const parts = getPartCollection(project.id);
    const part = random.sampleItem(
      (await store.loadRecords(parts)).slice(0, 3),
    );
    const run = random.sampleItem(
      await store.loadRecords(getRunCollection(project.id)),
    );
    const buildNewPart = () =>
      buildCreateChange(parts, randomUUID(), createPart());
    if (random.sampleBoolean(0.01))
      return Array.from({ length: IMPORTED_PART_COUNT }, buildNewPart);

    const candidates = [
      buildNewPart(),
      buildCreateChange(MATERIALS, randomUUID(), createSheet()),
      buildUpdateChange(PROJECTS, project, { name: `Project ${value}` }),
      buildDeletionToggle(PROJECTS, project),
      part && buildUpdateChange(parts, part, { lengthMm: value }),
      part && buildUpdateChange(parts, part, { lengthMm: value, qty: value }),
      part && buildUpdateChange(parts, part, { widthMm: value }),
      part && buildDeletionToggle(parts, part),
      run &&
        buildCreateChange(getCutMarkCollection(run.id), randomUUID(), {
          sheetIndex: 0,
          cutOrder: 1,
        }),
    ];
    return [random.sampleItem(candidates.filter(Boolean))];
  }
}
