import { pick } from "es-toolkit/object/pick";
import { describe, expect, it } from "vitest";
import { getFieldGroup } from "../records/changes";
import { ENTITIES } from "../records/entities";
import { createProjectInputs, openRecordStore } from "../test/factories";
import { createConflict } from "../test/syncFactories";
import { describeFieldGroup } from "./conflictFields";
import { describeConflict, loadRestoreChanges } from "./conflicts";

const FORMAT = { unit: "cm", currency: "USD" };
const inputs = createProjectInputs();
const [part] = inputs.parts;

describe("describeConflict", () => {
  it("shows both values in the project's unit", () => {
    expect(describeConflict(createConflict(inputs), part, FORMAT)).toEqual({
      recordName: "A Shelf",
      fieldLabel: "Length",
      currentText: "60 cm",
      replacedText: "72 cm",
      isChangedAgain: false,
    });
  });

  it("shows the current value of a field that was changed again", () => {
    expect(
      describeConflict(
        createConflict(inputs),
        { ...part, lengthMm: 500 },
        FORMAT,
      ),
    ).toMatchObject({
      currentText: "50 cm",
      isChangedAgain: true,
    });
  });
});

describe("describeFieldGroup", () => {
  it("shows coupled fields as one value", () => {
    expect(
      describeFieldGroup({ thicknessMm: 6, material: "MDF" }, FORMAT),
    ).toEqual({
      label: "Material",
      text: "MDF · 0.6 cm",
    });
  });

  it.each(["pricePerM", "bandPricePerM"])(
    "shows the fraction of a cent in %s",
    (fieldName) => {
      expect(describeFieldGroup({ [fieldName]: 0.125 }, FORMAT).text).toBe(
        "$0.125",
      );
    },
  );

  it.each([
    ["project", inputs.project, ["deletedAt", "isSample"]],
    ["stockSheet", inputs.sheets[0], ["deletedAt"]],
    ["part", part, ["deletedAt"]],
  ])(
    "has a label for each field of a %s that users edit",
    (entityType, record, expectedFields) => {
      const unlabeledFields = Object.keys(
        ENTITIES[entityType].schema.shape,
      ).filter(
        (fieldName) =>
          describeFieldGroup(pick(record, getFieldGroup(fieldName)), FORMAT)
            .label === "Setting",
      );
      expect(unlabeledFields).toEqual(expectedFields);
    },
  );
});

describe("loadRestoreChanges", () => {
  it("undeletes the record of a deletion conflict", async () => {
    const conflict = createConflict(inputs, {
      kind: "deletion",
      replacedValues: { deletedAt: null },
    });
    const [change] = await loadRestoreChanges(
      await openRecordStore(),
      conflict,
      {
        ...part,
        deletedAt: part.createdAt,
      },
    );
    expect(change).toMatchObject({
      entityId: part.id,
      parentId: inputs.project.id,
      changedValues: { deletedAt: null },
    });
  });
});
