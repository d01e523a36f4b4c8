import { computeLowerBounds } from "../bounds/lowerBounds";
import { mapDistinct } from "../collections";
import { compareCutPlans } from "../finishing/compareCutPlans";
import { fillRemnants } from "../finishing/fillRemnants";
import { finishPlan } from "../finishing/finishPlan";
import type { CuttingJob } from "../model/job";
import type { Pattern } from "../model/layout";
import type { StopReason } from "../model/solution";
import { convertToTree, simplifyNested } from "../packing/convertPacking";
import type { Packing } from "../packing/packing";
import { TreePacking } from "../packing/treePacking";
import { completePlan } from "../patterns/packSequentially";
import { exportPatterns } from "../plan/exportPatterns";
import { importPatterns } from "../plan/importPatterns";
import { Incumbent } from "../plan/incumbent";
import type { Problem } from "../problem/problem";
import type { Budget } from "./budget";
import { SEARCH_CONFIG } from "./config";
import { CostSearch, isCostOptimal } from "./costSearch";
import { Random } from "./random";
import type { SearchContext } from "./searchContext";
import type { Steps } from "./steps";

const CONFIG = SEARCH_CONFIG.schedule;

/** The initial patterns. They stay the result until the search has a better one. */
interface Baseline {
  patterns: Pattern[];
  materialRevision: number;
}

/** The whole search for one material, from the first plan to the finished one. */
export class MaterialSearch {
  private readonly incumbent: Incumbent;
  private readonly context: SearchContext;
  private baseline: Baseline | null = null;
  private hasConverged = false;

  constructor(
    private readonly job: CuttingJob,
    private readonly problem: Problem,
    private readonly budget: Budget,
    seed: number,
  ) {
    this.incumbent = new Incumbent(problem);
    this.context = {
      problem,
      random: new Random(seed),
      incumbent: this.incumbent,
      bounds: { cost: 0, sheetCount: 1 },
      isNestingEnabled: false,
    };
  }

  /** `initialPatterns` must be valid for the job. Those of other materials are ignored. */
  *buildFirstPlan(initialPatterns: readonly Pattern[]): Steps {
    const { incumbent, context } = this;
    const packingsByPattern = importPatterns(this.problem, initialPatterns);
    if (packingsByPattern.size > 0) {
      const packings = [...packingsByPattern].flatMap(([{ count }, packing]) =>
        new Array<Packing>(count).fill(
          convertToTree(packing, this.problem.cutType) ?? packing,
        ),
      );
      incumbent.offerPlan(packings);
      this.baseline = {
        patterns: [...packingsByPattern.keys()],
        materialRevision: incumbent.materialRevision,
      };
      incumbent.offerPlan(yield* completePlan(context, packings, 0));
    }
    incumbent.offerPlan(yield* completePlan(context, [], 0));
  }

  *improvePlan(): Steps {
    this.context.bounds = yield* computeLowerBounds(
      this.problem,
      SEARCH_CONFIG.bounds.firstEvaluationCount,
    );
    const costSearch = new CostSearch(this.context);
    const canNest = this.canNest();
    if (
      this.incumbent.packings.every((packing) => packing instanceof TreePacking)
    ) {
      yield* this.minimizeMaterial(
        costSearch,
        canNest ? CONFIG.guillotineShareOfNested : CONFIG.costShare,
      );
    }
    if (canNest) yield* this.searchNestedLayouts(costSearch);
    // The first bounds can prove the cost, which ends its search, without proving the sheet count.
    if (isCostOptimal(this.context) && !this.isSheetCountMinimal())
      yield* costSearch.tightenBounds();
    yield* finishPlan(this.context, this.budget);

    const baselinePatterns = this.getBaselinePatterns();
    if (!baselinePatterns) return;
    const patterns = exportPatterns(this.problem, this.incumbent.packings);
    if ((yield* compareCutPlans(this.job, patterns, baselinePatterns)) < 0)
      this.baseline = null;
  }

  getPatterns(): Pattern[] {
    return (
      this.getBaselinePatterns() ??
      exportPatterns(this.problem, this.incumbent.packings)
    );
  }

  /** Increases whenever the result of `getPatterns` changes. */
  getRevision(): number {
    return this.getBaselinePatterns() ? 0 : this.incumbent.revision;
  }

  getStopReason(): StopReason {
    if (isCostOptimal(this.context)) return "optimal";
    return this.hasConverged ? "converged" : "timeout";
  }

  isSheetCountMinimal(): boolean {
    return this.incumbent.packings.length <= this.context.bounds.sheetCount;
  }

  private getBaselinePatterns(): Pattern[] | null {
    return this.baseline?.materialRevision === this.incumbent.materialRevision
      ? this.baseline.patterns
      : null;
  }

  private canNest(): boolean {
    const { problem, incumbent } = this;
    return (
      problem.cutType === "nested" &&
      // Only cut trees respect a break-off width.
      problem.stockTypes.every(({ constraints }) => constraints === null) &&
      incumbent.packings.every(
        (packing) =>
          packing.listParts().length <= SEARCH_CONFIG.nested.maxPartCount,
      )
    );
  }

  private *minimizeMaterial(
    costSearch: CostSearch,
    budgetShare: number,
  ): Steps {
    this.hasConverged = false;
    this.hasConverged = yield* this.budget.runShare(
      budgetShare,
      costSearch.minimizeCost(),
    );
    yield* this.budget.runShare(
      CONFIG.remnantShare,
      fillRemnants(this.context),
    );
  }

  /** Continues without the guillotine constraint, and keeps the result only if it saves material. */
  private *searchNestedLayouts(costSearch: CostSearch): Steps {
    const { incumbent } = this;
    const { packings, materialRevision } = incumbent;
    if (isCostOptimal(this.context)) return;

    this.context.isNestingEnabled = true;
    yield* this.minimizeMaterial(costSearch, CONFIG.costShare);
    const hasSavedMaterial = incumbent.materialRevision !== materialRevision;
    incumbent.offerEquivalentPlan(
      hasSavedMaterial
        ? mapDistinct(incumbent.packings, simplifyNested)
        : packings,
    );
  }
}
