import { sumBy } from "../collections";
import { AXES } from "../geometry/box";
import type { Footprint, PartType, StockType } from "../problem/problem";
import { SEARCH_CONFIG } from "../search/config";
import type { Random } from "../search/random";
import { slideAwayFrom } from "./compaction";
import {
  type FreeRectangle,
  findMaximalRectangles,
  subtractPart,
} from "./maximalRectangles";
import {
  type DraftPacking,
  hashInteger,
  type PlacedPart,
  type SlotList,
} from "./packing";

const CONFIG = SEARCH_CONFIG.nested;

interface RectangleList extends SlotList {
  readonly items: readonly FreeRectangle[];
}

function createRectangleList(items: readonly FreeRectangle[]): RectangleList {
  let maxShortSide = 0;
  let maxLongSide = 0;
  for (const { width, height } of items) {
    maxShortSide = Math.max(maxShortSide, Math.min(width, height));
    maxLongSide = Math.max(maxLongSide, width, height);
  }
  return { items, count: items.length, maxShortSide, maxLongSide };
}

function areAdjacent(first: PlacedPart, second: PlacedPart): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/**
 * A packing whose parts may lie anywhere. Its slots are the maximal free
 * rectangles. Its arrays are replaced and never modified, so copies share them.
 */
export class NestedPacking implements DraftPacking {
  partArea = 0;
  private placedParts: readonly PlacedPart[] = [];
  private slots: RectangleList | null = null;

  constructor(
    public stockType: StockType,
    placedParts: readonly PlacedPart[],
  ) {
    this.setPlacedParts(placedParts);
  }

  get partHash(): number {
    return (
      sumBy(this.placedParts, ({ partType }) => hashInteger(partType.index)) | 0
    );
  }

  getSlots(): RectangleList {
    this.slots ??= createRectangleList(
      findMaximalRectangles(this.stockType, this.placedParts),
    );
    return this.slots;
  }

  canInsertPart(): boolean {
    return true;
  }

  listParts(): PartType[] {
    return this.placedParts.map(({ partType }) => partType);
  }

  listPlacedParts(): readonly PlacedPart[] {
    return this.placedParts;
  }

  createDraft(stockType: StockType = this.stockType): NestedPacking {
    return new NestedPacking(stockType, this.placedParts);
  }

  copyFrom(source: NestedPacking): void {
    this.stockType = source.stockType;
    this.partArea = source.partArea;
    this.placedParts = source.placedParts;
    this.slots = source.slots;
  }

  insertPart(
    { x, y }: FreeRectangle,
    { width, height, partType }: Footprint,
  ): void {
    const placedPart = { x, y, width, height, partType };
    this.slots = createRectangleList(
      subtractPart(this.stockType, this.getSlots().items, placedPart),
    );
    this.placedParts = [...this.placedParts, placedPart];
    this.partArea += partType.area;
  }

  removeRandomParts(random: Random, removedParts: PartType[]): void {
    if (this.placedParts.length === 0) return;
    const centre = random.sampleItem(this.placedParts);
    const neighbourProbability =
      random.sampleFloat() * CONFIG.maxNeighbourProbability;
    let keptParts: PlacedPart[] = [];
    for (const placedPart of this.placedParts) {
      const isRemoved =
        placedPart === centre ||
        (areAdjacent(centre, placedPart) &&
          random.sampleBoolean(neighbourProbability));
      if (isRemoved) removedParts.push(placedPart.partType);
      else keptParts.push(placedPart);
    }
    if (random.sampleBoolean(CONFIG.slideProbability)) {
      const pivot = {
        x: centre.x + centre.width / 2,
        y: centre.y + centre.height / 2,
      };
      keptParts = slideAwayFrom(
        pivot,
        keptParts,
        this.stockType,
        random.sampleItem(AXES),
      );
    }
    this.setPlacedParts(keptParts);
  }

  removeParts(shouldRemove: (footprint: Footprint) => boolean): void {
    this.setPlacedParts(
      this.placedParts.filter((placedPart) => !shouldRemove(placedPart)),
    );
  }

  private setPlacedParts(placedParts: readonly PlacedPart[]): void {
    this.placedParts = placedParts;
    this.partArea = sumBy(placedParts, ({ partType }) => partType.area);
    this.slots = null;
  }
}
