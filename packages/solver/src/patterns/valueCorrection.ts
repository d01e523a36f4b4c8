import { countItems } from "../collections";
import type { Packing } from "../packing/packing";
import { PartialPlan } from "../plan/partialPlan";
import { SEARCH_CONFIG } from "../search/config";
import type { SearchContext } from "../search/searchContext";
import type { Steps } from "../search/steps";
import { getInitialValues, packSequentially } from "./packSequentially";

const CONFIG = SEARCH_CONFIG.valueCorrection;

/** Raises the values of the parts on poorly filled sheets, so that the next pass packs them earlier. */
function correctValues(
  values: Float64Array,
  initialValues: Float64Array,
  packings: readonly Packing[],
): void {
  for (const [packing, count] of countItems(packings)) {
    const fillRatio = packing.partArea / packing.stockType.area;
    const factor = Math.min(CONFIG.maxValueFactor, 1 / fillRatio ** 2);
    for (const { index, demand } of packing.listParts()) {
      values[index] +=
        CONFIG.learningRate *
        (count / demand) *
        (factor * initialValues[index] - values[index]);
    }
  }
}

/** Sequential value correction. Each pass may reuse the packings of earlier ones. Never ends. */
export function* runValueCorrection(context: SearchContext): Steps {
  const initialValues = getInitialValues(context.problem);
  const values = initialValues.slice();
  let knownPackings: Packing[] = [];
  for (let pass = 1; ; pass++) {
    const plan = new PartialPlan(context.problem);
    yield* packSequentially(
      context,
      plan,
      values,
      Math.min(pass, CONFIG.maxEffort),
      knownPackings,
    );
    context.incumbent.offerPlan(plan.packings);
    correctValues(values, initialValues, plan.packings);
    knownPackings = [...new Set([...plan.packings, ...knownPackings])].slice(
      0,
      CONFIG.maxKnownPackingCount,
    );
  }
}
