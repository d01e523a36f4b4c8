import { sortDescending } from "../collections";
import { SEARCH_CONFIG } from "../search/config";
import { getTargetCost, type SearchContext } from "../search/searchContext";
import { type DiveNode, estimateNodeCost } from "./dive";

const CONFIG = SEARCH_CONFIG.dive;

interface RankedNode {
  readonly node: DiveNode;
  /** Of the whole plan, fixed sheets included. */
  readonly costEstimate: number;
  restartCount: number;
}

/** The nodes of earlier dives. A dive that starts again from one of them avoids the later choices that lost a sheet. */
export class DiveTree {
  private readonly rankedNodes: RankedNode[] = [];

  constructor(private readonly context: SearchContext) {}

  addNodes(nodes: readonly DiveNode[]): void {
    for (const node of nodes) {
      const costEstimate = estimateNodeCost(node);
      this.rankedNodes.push({ node, costEstimate, restartCount: 0 });
    }
  }

  /** Returns the node with the lowest estimate for its depth, or null when no estimate allows a saving. */
  selectRestartNode(): DiveNode | null {
    const targetCost = getTargetCost(this.context);
    if (targetCost === null) return null;
    const { wasteShare } = this.context.incumbent;
    const maxEstimate = targetCost + CONFIG.tolerancePerWaste * wasteShare;
    const lossPerLevel = CONFIG.levelLossFactor * Math.sqrt(wasteShare);
    const best = sortDescending(
      this.rankedNodes.filter(
        ({ costEstimate }) => costEstimate <= maxEstimate,
      ),
      ({ node, costEstimate, restartCount }) =>
        lossPerLevel * (node.depth - CONFIG.levelsPerRestart * restartCount) -
        costEstimate,
    ).at(0);
    if (!best) return null;
    best.restartCount++;
    return best.node;
  }
}
