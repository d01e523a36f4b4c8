import { clamp } from "date-fns/clamp";
import { isRunUpload } from "../api/sync";
import type { ProjectInputs } from "../projects/projectInputs";
import {
  SAMPLE_KITCHEN,
  SAMPLE_KITCHEN_INPUTS_HASH,
} from "../projects/sampleKitchen";
import type { FieldValues, OutboxEntry } from "../records/operation";
import type { RunSnapshot } from "../records/runContent";
import { hasSameInputs, serializeInputs } from "../runs/hashInputs";
import { type Feature, hasFeature, listRequiredFeatures } from "./features";
import type { Plan } from "./products";
import type { PendingCalculation, Quota } from "./quota";

export type CalculationDecision =
  | { status: "allowed" }
  /** Allowed after `FAIR_USE_WAIT_SECONDS`. */
  | { status: "throttled" }
  | { status: "trialUsed" | "quotaExceeded" | "quotaUnknown" }
  | { status: "planRequired"; missingFeatures: Feature[] };

const EXHAUSTED_STATUSES = {
  trial: "trialUsed",
  monthly: "quotaExceeded",
  unknown: "quotaUnknown",
} as const;

/** Returns whether a run takes its inputs from another run instead of a calculation: an edit, a recut or a split. */
export function isDerivedRun({ kind, originalRunId }: FieldValues): boolean {
  return kind === "continuation" ? Boolean(originalRunId) : kind !== "computed";
}

/** Derived runs and runs of the unedited sample kitchen are free. */
export function isChargedRun(values: FieldValues): boolean {
  const isSample =
    values.kind === "computed" &&
    hasSameInputs(
      { inputsHash: String(values.inputsHash) },
      { inputsHash: SAMPLE_KITCHEN_INPUTS_HASH },
    );
  return !isSample && !isDerivedRun(values);
}

/** Compares the inputs themselves, because a client can send any `inputsHash` or find a collision of it. */
export function isSampleSnapshot(snapshot: RunSnapshot): boolean {
  const { project, sheets, parts } = SAMPLE_KITCHEN;
  return (
    serializeInputs(snapshot) ===
    serializeInputs({ ...project, sheets, parts, bands: [] })
  );
}

export function listPendingCalculations(
  outbox: readonly OutboxEntry[],
): PendingCalculation[] {
  return outbox.flatMap(({ operations, createdAt }) =>
    operations
      .filter(
        (operation) =>
          isRunUpload(operation) && isChargedRun(operation.changedValues),
      )
      .map(({ entityId }) => ({
        runId: entityId,
        calculatedAt: new Date(createdAt),
      })),
  );
}

/** Decides whether `quota` allows one more charged calculation. */
export function checkQuota(quota: Quota): CalculationDecision {
  if (quota.kind === "fairUse") {
    return { status: quota.isThrottled ? "throttled" : "allowed" };
  }
  return quota.remainingCount > 0
    ? { status: "allowed" }
    : { status: EXHAUSTED_STATUSES[quota.kind] };
}

/** Decides whether a calculation of `inputs` may start. */
export function checkCalculation(
  inputs: ProjectInputs & { inputsHash: string },
  plan: Plan,
  quota: Quota,
): CalculationDecision {
  if (!isChargedRun({ kind: "computed", inputsHash: inputs.inputsHash })) {
    return { status: "allowed" };
  }

  const missingFeatures = listRequiredFeatures(inputs).filter(
    (feature) => !hasFeature(plan, feature),
  );
  return missingFeatures.length > 0
    ? { status: "planRequired", missingFeatures }
    : checkQuota(quota);
}

/**
 * Returns the time whose month an uploaded run is charged to: `deviceTime`, clamped between
 * the issue time of the entitlement that allowed it and `serverTime`.
 */
export function clampCalculationTime(
  deviceTime: string,
  entitlementIssuedAt: string | null,
  serverTime: Date,
): Date {
  return clamp(deviceTime, {
    start: entitlementIssuedAt ?? serverTime,
    end: serverTime,
  });
}
