import { sumBy } from "../collections";
import { getFreeArea, type Packing } from "../packing/packing";
import type { Problem } from "../problem/problem";
import {
  compareMaterialUse,
  compareTotals,
  type PlanScore,
  scorePlan,
} from "./planScore";

const MIN_WASTE_SHARE = 0.005;

function getWasteShare(
  packings: readonly Packing[],
  { maxFreeArea }: PlanScore,
): number {
  const wasteArea = sumBy(packings, getFreeArea) - maxFreeArea;
  return Math.max(
    MIN_WASTE_SHARE,
    wasteArea / sumBy(packings, ({ stockType }) => stockType.area),
  );
}

/** The best plan so far. A plan has one packing per physical sheet. */
export class Incumbent {
  packings: readonly Packing[] = [];
  score: PlanScore;
  /** Increases with every new plan. */
  revision = 0;
  /** Increases with every plan that uses material better. */
  materialRevision = 0;
  /** The free share of the sheets, without the emptiest. It sets the scale of tolerances. */
  wasteShare = MIN_WASTE_SHARE;

  constructor(private readonly problem: Problem) {
    this.score = scorePlan(problem, []);
  }

  /** Keeps `packings` if they use material better, or equally well with an emptier last sheet. */
  offerPlan(packings: readonly Packing[]): void {
    const score = scorePlan(this.problem, packings);
    const order =
      compareMaterialUse(score, this.score) ||
      compareTotals(this.score.maxFreeArea, score.maxFreeArea);
    if (order < 0) this.setPlan(packings, score);
  }

  /** Keeps `packings` unless they use material worse. */
  offerEquivalentPlan(packings: readonly Packing[]): void {
    const score = scorePlan(this.problem, packings);
    if (compareMaterialUse(score, this.score) <= 0)
      this.setPlan(packings, score);
  }

  private setPlan(packings: readonly Packing[], score: PlanScore): void {
    if (compareMaterialUse(score, this.score) < 0) this.materialRevision++;
    this.packings = packings;
    this.score = score;
    this.wasteShare = getWasteShare(packings, score);
    this.revision++;
  }
}
