import type { CutType } from "@sheetwright/solver/model/job";
import { runToCompletion } from "../documents/resumable";
import { buildEditedContent } from "../layoutEditing/buildEditedContent";
import {
  createDraftSheets,
  type DraftSheet,
} from "../layoutEditing/draftSheet";
import { saveEditedRun } from "../layoutEditing/saveEditedRun";
import type { ProjectInputs } from "../projects/projectInputs";
import { buildCreateChange } from "../records/changes";
import { PROJECTS, REMNANTS } from "../records/collections";
import type { RecordStore } from "../records/recordStore";
import type { Remnant } from "../records/remnant";
import { loadRunGroup } from "../recuts/loadRunGroup";
import { planRecut } from "../recuts/planRecut";
import { planRemainder } from "../recuts/planRemainder";
import { saveRecut } from "../recuts/saveRecut";
import { splitRun } from "../recuts/splitRun";
import { buildRunContent } from "../runs/buildRunContent";
import { buildSnapshot } from "../runs/buildSnapshot";
import { saveRun, type UnsavedRun } from "../runs/saveRun";
import { buildMarkChanges } from "../workshop/workshopChanges";
import {
  createPart,
  createProjectInputs,
  createSheet,
  openRecordStore,
} from "./factories";
import { createRunContent, createUnsavedRun } from "./runFactories";
import { createRemnant } from "./workshopFactories";

/** Returns two 600 × 400 parts and untrimmed 1300 × 400 sheets. */
export function createShelfInputs(part = {}, sheet = {}): ProjectInputs {
  return createProjectInputs({
    sheets: [
      createSheet({ lengthMm: 1300, widthMm: 400, trimMm: 0, ...sheet }),
    ],
    parts: [createPart({ qty: 2, ...part })],
  });
}

/** Puts each instance on its own sheet. By default one cut frees it and a 696 × 400 offcut. */
export function createShelfRun(inputs: ProjectInputs) {
  const [part] = inputs.parts;
  const pattern = {
    stockSheetId: inputs.sheets[0].id,
    remnantId: null,
    count: part.qty,
    placements: [{ partId: part.id, x: 0, y: 0, rotated: false }],
  };
  const content = buildRunContent(buildSnapshot(inputs, "USD"), {
    patterns: [pattern],
    unplacedParts: [],
  });
  return createUnsavedRun(inputs, { content });
}

/** Performs the workshop's actions on one stored run. */
export class RunDriver {
  readonly store: RecordStore;
  readonly projectId: string;
  readonly runId: string;

  constructor(store: RecordStore, projectId: string, runId: string) {
    this.store = store;
    this.projectId = projectId;
    this.runId = runId;
  }

  async loadGroup() {
    const group = await loadRunGroup(this.store, this.projectId, this.runId);
    if (!group) throw new Error(`Run ${this.runId} is not stored`);
    return group;
  }

  async loadRun() {
    return (await this.loadGroup()).run;
  }

  async markFirstCut(sheetIndex = 0) {
    await this.store.commitChanges(
      buildMarkChanges(
        await this.loadRun(),
        { sheetIndex, stepIndex: 0 },
        this.store.createId,
      ),
    );
  }

  /** Plans the recut of the first instance on a sheet. */
  async planRecut(sheetIndex = 0) {
    const group = await this.loadGroup();
    return planRecut(group, group.run.sheets[sheetIndex].instances[0]);
  }

  async saveRecut(sheetIndex = 0) {
    const [option] = await this.planRecut(sheetIndex);
    return new RunDriver(
      this.store,
      this.projectId,
      await saveRecut(this.store, await this.loadRun(), option),
    );
  }

  /** Saves the result of `editSheets` from the layout editor. */
  async saveEdit(
    editSheets = (sheets: DraftSheet[]) => sheets,
    cutType: CutType = "guillotine",
  ) {
    const { summary, content } = await this.loadRun();
    const id = this.store.createId();
    const sheets = editSheets(createDraftSheets(content));
    await saveEditedRun(this.store, {
      id,
      projectId: this.projectId,
      parentRun: summary,
      sheets,
      content: runToCompletion(buildEditedContent(content, sheets, cutType)),
    });
    return new RunDriver(this.store, this.projectId, id);
  }

  async splitRun(keptSheetIndices = [0], id = this.store.createId()) {
    const { store, projectId } = this;
    const { summary } = await this.loadRun();
    await splitRun(store, { id, projectId, run: summary, keptSheetIndices });
    return new RunDriver(store, projectId, id);
  }

  async planRemainder(inputs: ProjectInputs) {
    return planRemainder(await this.loadGroup(), inputs, new Date());
  }

  async saveContinuation(inputs: ProjectInputs) {
    const remainder = await this.planRemainder(inputs);
    if (!remainder) throw new Error(`Run ${this.runId} has not started`);
    const run = createUnsavedRun(remainder.inputs, {
      kind: "continuation",
      parentRunId: this.runId,
    });
    run.content.continuation = remainder.continuation;
    run.content.projectSnapshot = buildSnapshot(inputs, "USD");
    await saveRun(this.store, run, remainder.changes);
    return new RunDriver(this.store, this.projectId, run.id);
  }
}

export async function createRunDriver({
  inputs = createShelfInputs(),
  run = createShelfRun(inputs),
  remnants = [],
  store,
}: {
  inputs?: ProjectInputs;
  run?: UnsavedRun;
  remnants?: Remnant[];
  store?: RecordStore;
} = {}) {
  const recordStore = store ?? (await openRecordStore());
  await recordStore.commitChanges([
    buildCreateChange(PROJECTS, inputs.project.id, inputs.project),
    ...remnants.map((remnant) =>
      buildCreateChange(REMNANTS, remnant.id, remnant),
    ),
  ]);
  await saveRun(recordStore, run);
  return new RunDriver(recordStore, run.projectId, run.id);
}

/** The first sheet of the driver's run is a library remnant. */
export function createRemnantRunDriver(inputs = createShelfInputs({ qty: 3 })) {
  const remnants = [createRemnant()];
  const run = createUnsavedRun(inputs, {
    content: createRunContent(inputs, { remnants }),
  });
  return createRunDriver({ inputs, run, remnants });
}
